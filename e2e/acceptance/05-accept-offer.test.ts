import { expect, test } from 'vitest';
import { addOnions, seeStatus, startingWith, startJourney } from '../steps/customer';
import { appForFile, carrier, LASALGAON, quote } from '../support';

const { server, openPhone } = await appForFile();

test('acceptance check 5: accepting one of three offers confirms it and rejects the others', async () => {
  const driver = (name: string) => carrier(server, { base: LASALGAON, profile: { name } });
  const [dear, cheap, preset] = await Promise.all([
    driver('Driver 1'),
    driver('Driver 2'),
    driver('Driver 3'),
  ]);
  const farmer = await server.signIn();
  const phone = await openPhone({ as: farmer });

  await startJourney(phone, 'fixed');
  await addOnions(phone, '8');
  await phone.see('No vehicle of this type is nearby now.');
  await phone.tap('Choose Tempo: 3 nearby');
  await phone.see('3 nearby vehicles will receive this request.');
  await phone.tap('Send request');
  await phone.see('Waiting for drivers.');
  await phone.see('3 asked, 0 declined');

  const [request] = (await farmer.get('/bookings')).items;
  await quote(dear, request, 1900);
  await quote(cheap, request, 1500);
  await preset.post(`/bookings/${request.id}/offers`, { kind: 'preset' });
  const offersIn = (kind: string) =>
    phone.byId(`offers-${kind}`).getByTestId('offer').allInnerTexts();
  const showing = (...patterns: RegExp[]) => patterns.map((each) => expect.stringMatching(each));
  await expect.poll(() => offersIn('preset')).toEqual(showing(/Driver 3.*New.*left/s));
  expect(await offersIn('custom')).toEqual(showing(/₹1,500/, /₹1,900/));

  await phone.tap(startingWith('Accept ₹1,900'));
  await phone.tap('Confirm');
  await seeStatus(phone, 'Confirmed');
  expect(await offersIn('custom')).toEqual(showing(/Driver 1.*Accepted/s, /Driver 2.*Rejected/s));
  expect(await offersIn('preset')).toEqual(showing(/Rejected/));
  expect(await farmer.get(`/bookings/${request.id}`)).toMatchObject({
    status: 'confirmed',
    driverId: dear.id,
    fareEstimate: 1900,
  });
});

import { expect, test } from 'vitest';
import { addOnions, itemBox, seeStatus, startJourney } from '../steps/customer';
import { appForFile, carrier, publishTrip } from '../support';

const { server, openPhone } = await appForFile();

test('acceptance check 3: 600 kg on a trip with 500 kg free is blocked with a capacity message', async () => {
  await publishTrip(server, await carrier(server));
  const farmer = await server.signIn();
  const phone = await openPhone({ as: farmer });
  await startJourney(phone, 'shared');
  await phone.byId('match').click();

  await addOnions(phone, '8');
  await phone.tap('Add another item');
  await phone.tap('Tomato');
  await phone.page.keyboard.type('10');
  await phone.see('Over capacity: only 500 kg is free. Take off 100 kg');
  expect(await phone.byId('load-total').innerText()).toContain('600 kg');
  expect(await phone.button('Submit booking').isDisabled()).toBe(true);

  await itemBox(phone, 'quantity', 2).fill('5');
  await phone.tap('Submit booking');
  await seeStatus(phone, 'Confirmed');
  expect((await farmer.get('/bookings')).items).toMatchObject([
    { weightKg: 500, fareEstimate: 1000 },
  ]);
});

import { expect, test } from 'vitest';
import { openHire, pickPlace, typePlace } from '../steps/customer';
import { appForFile, carrier, publishTrip } from '../support';

const { server, openPhone } = await appForFile();

test('acceptance check 11: with location denied, shared search works from a typed pickup', async () => {
  await publishTrip(server, await carrier(server));
  const phone = await openPhone({ as: await server.signIn() });
  await openHire(phone, 'shared');

  await phone.byId('pickup').click();
  await phone.tap('Use my location');
  await phone.see('Location is not allowed.');
  await typePlace(phone, 'Lasalgaon');
  await pickPlace(phone, 'drop', 'Nashik');

  // Nothing passes today, so the search offers the nearest date that has a vehicle.
  await phone.tap('Tomorrow');
  expect(await phone.byId('match').innerText()).toContain('500 kg free');
});

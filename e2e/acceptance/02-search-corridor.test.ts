import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '@rural-cargo/shared/geo';
import { expect, test } from 'vitest';
import { openHire, pickPlace } from '../steps/customer';
import { appForFile, carrier, NASHIK, publishTrip } from '../support';

const { server, openPhone } = await appForFile();

async function searchFrom(kmNorthOfRoute: number) {
  const lat = NASHIK.lat + kmNorthOfRoute / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const phone = await openPhone({ as: await server.signIn(), location: { lat, lng: 74.2 } });
  await openHire(phone, 'shared');
  await phone.choose('Tomorrow');
  await phone.byId('pickup').click();
  await phone.tap('Use my location');
  await pickPlace(phone, 'drop', 'Nashik');
  return phone;
}

test('acceptance check 2: a trip is listed from 8 km off its route, and not from 12 km', async () => {
  const origin = { label: 'Due east of Nashik', lat: NASHIK.lat, lng: 74.3 };
  await publishTrip(server, await carrier(server), { origin });

  const near = await searchFrom(8);
  const card = await near.byId('match').innerText();
  for (const fact of ['Tempo', 'Departs 6:00 am', '500 kg free', '₹2/kg', '8 km from its route']) {
    expect(card).toContain(fact);
  }

  const far = await searchFrom(12);
  await far.see('No vehicle passes on this date.');
  expect(await far.byId('match').count()).toBe(0);
});

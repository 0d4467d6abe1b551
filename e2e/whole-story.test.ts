import { expect, test } from 'vitest';
import { addOnions, seeStatus, startJourney } from './steps/customer';
import { deliver, pickUp } from './steps/driver';
import { addOwnVehicle, publishTripOnScreen } from './steps/owner';
import { appForFile, OZAR } from './support';

const { server, openPhone } = await appForFile();

test("an owner publishes, a farmer books in Marathi, and the driver's taps move her timeline", async () => {
  const owner = await server.signIn({ name: 'Test owner', roles: ['owner', 'driver'] });
  const cab = await openPhone({ as: owner, role: 'owner', location: OZAR });
  await addOwnVehicle(cab, 'mh-15 ab 1234');
  await cab.see('Vehicle saved.');
  await cab.open();
  await publishTripOnScreen(cab, { from: 'Lasalgaon', to: 'Nashik', ratePerKg: '2' });

  const farmer = await openPhone({ as: await server.signIn({ name: 'शेतकरी', language: 'mr' }) });
  await startJourney(farmer, 'shared', ['लासलगाव', 'नाशिक']);
  await farmer.byId('match').click();
  await addOnions(farmer, '१४');
  await farmer.tap('बुकिंग करा');
  await seeStatus(farmer, 'पक्के झाले');
  await farmer.see('MH 15 AB 1234');

  await cab.tap(/^Open run sheet/);
  await cab.byId('load').getByText('Onion').first().waitFor();
  const reached = (stage: string) =>
    expect.poll(() => farmer.byId(`stage-${stage}`).innerText()).toMatch(/\d:\d\d/);
  await pickUp(cab.page);
  await reached('picked_up');
  await expect.poll(() => farmer.byId('position').innerText()).toMatch(/जवळ.*शेवटची खबर/s);
  await cab.tap('Mark in transit');
  await reached('in_transit');
  await cab.tap('Mark arrived');
  await reached('arrived');
  await deliver(cab.page);
  await reached('delivered');

  await farmer.button('पक्के बिल PDF').waitFor();
  expect(await farmer.byId('bill').innerText()).toContain('₹1,400');
  expect([...farmer.errors, ...cab.errors]).toEqual([]);
});

import { expect, test } from 'vitest';
import { seeStatus, startingWith } from '../steps/customer';
import { askDirectly, bookButton, ownDistrict, seeChosen, upcoming } from '../steps/hire';
import { loseNetwork } from '../steps/offline';
import { appForFile, auditScreen, quote, READERS, type Carrier } from '../support';

const { server, openPhone } = await appForFile();

/** A fixed price, whatever the distance: 400 kg at this rate. */
const chargePerKg = (driver: Carrier, presetRatePerKg: number) =>
  driver.patch(`/vehicles/${driver.vehicle.id}`, { presetRatePerKm: 0, presetRatePerKg });

async function atNearbyVehicles(reader = {}) {
  const district = ownDistrict(server);
  const farmer = await server.signIn();
  const [first, second] = [await district.driver('Driver 1'), await district.driver('Driver 2')];
  await district.driver('Truck driver', 'truck');
  await chargePerKg(first, 2);
  const earlier = await district.request(farmer);
  await farmer.post(`/bookings/${earlier.id}/cancel`);

  const phone = await openPhone({ as: farmer, path: `bookings/${earlier.id}`, ...reader });
  await phone.tap(phone.t('customer.detail.bookAgain'));
  await phone.tap(phone.t('customer.request.chooseMyself'));
  await bookButton(phone, 'Driver 1, ₹800').waitFor();
  return { district, farmer, first, second, phone, pickupAt: earlier.pickupAt };
}

test.each(READERS)('a changed price is shown, and booked, in $language', async (reader) => {
  const { farmer, first, phone } = await atNearbyVehicles(reader);
  await seeChosen(phone, phone.t('common.vehicleType.tempo'));
  expect(await bookButton(phone, 'Truck driver').count()).toBe(0);

  await chargePerKg(first, 3);
  await askDirectly(phone, 'Driver 1, ₹800');
  await phone.see(phone.t('customer.nearby.notAsked', { name: 'Driver 1' }));
  await auditScreen(phone, `hire-price-changed-${reader.language}`);
  await askDirectly(phone, 'Driver 1, ₹1,200');
  await phone.byId('direct-request').waitFor();
  expect(await upcoming(farmer)).toMatchObject([{ request: { direct: { amount: 1200 } } }]);
});

test('a driver who was hired meanwhile leaves the list, and another is booked', async () => {
  const { district, first, phone } = await atNearbyVehicles();
  await district.hire(await server.signIn(), first);
  await askDirectly(phone, 'Driver 1');
  await phone.see(phone.t('errors.vehicle_busy'));
  await bookButton(phone, 'Driver 1').waitFor({ state: 'detached' });
  await askDirectly(phone, 'Driver 2');
  await phone.see('Waiting for Driver 2 to answer.');
});

test("a queued direct request that is refused reopens with its time, its driver and today's price", async () => {
  const { farmer, first, phone, pickupAt } = await atNearbyVehicles();
  await loseNetwork(phone);
  await askDirectly(phone, 'Driver 1, ₹800');
  await seeStatus(phone, 'Pending');
  await chargePerKg(first, 3);
  await phone.setOffline(false);

  await phone.tap(phone.t('offline.reopen'));
  await phone.button('Time, 6:00 am').waitFor();
  await phone.page
    .getByRole('alert')
    .getByText(/^The price has changed to ₹1,200/)
    .waitFor();
  await auditScreen(phone, 'hire-reopened');
  await phone.tap("See Driver 1's price");
  await askDirectly(phone, 'Driver 1, ₹1,200');
  await phone.see('Waiting for Driver 1 to answer.');
  expect(await upcoming(farmer)).toMatchObject([{ pickupAt, fareEstimate: 1200 }]);
});

test.each(READERS)('a refused acceptance leads to the next offer, in $language', async (reader) => {
  const district = ownDistrict(server);
  const farmer = await server.signIn();
  const [taken, free] = [await district.driver('Driver 1'), await district.driver('Driver 2')];
  const request = await district.request(farmer);
  await quote(taken, request, 1200);
  await quote(free, request, 1400);
  const phone = await openPhone({ as: farmer, path: `bookings/${request.id}/offers`, ...reader });
  const { t } = phone;
  const acceptButton = (name: string, amount: string) =>
    phone.button(startingWith(t('customer.offers.acceptWho', { name, amount })));

  await acceptButton('Driver 1', '₹1,200').waitFor();
  await loseNetwork(phone);
  await acceptButton('Driver 1', '₹1,200').click();
  await phone.tap(t('common.confirm'));
  await seeStatus(phone, t('common.pending'));
  await district.hire(await server.signIn(), taken);
  await phone.setOffline(false);

  await phone.see(t('errors.vehicle_busy'));
  await phone.see(t('customer.offers.ended.hours_taken'));
  expect(await acceptButton('Driver 1', '₹1,200').count()).toBe(0);
  expect(await phone.byId('booking-hero').innerText()).toContain('₹1,400');
  await auditScreen(phone, `hire-offer-gone-${reader.language}`);

  await acceptButton('Driver 2', '₹1,400').click();
  await phone.tap(t('common.confirm'));
  await seeStatus(phone, t('common.bookingStatus.confirmed'));
  await phone.gone(t('errors.vehicle_busy'));
});

import { FIXED_HIRE } from '@rural-cargo/shared';
import { expect, test } from 'vitest';
import { setBookingsUsed } from '../../apps/api/test/support/allowance';
import { pickTime, seeStatus } from '../steps/customer';
import { askDirectly, bookButton, ownDistrict, seeChosen, upcoming } from '../steps/hire';
import { loseNetwork } from '../steps/offline';
import { appForFile, auditScreen, daysFromNow, onions, READERS, type Carrier } from '../support';

const { server, openPhone } = await appForFile();

const SEND_TO_ALL = 'Send to all nearby vehicles';
const NOBODY = 'No other vehicle nearby can take this load at that time.';

const requestCount = async (driver: Carrier) => (await driver.get('/requests')).items.length;

/** A direct request to the district's only truck. */
async function askOnlyTruck(answer: 'declines' | 'is silent') {
  const district = ownDistrict(server);
  const [farmer, truck] = [await server.signIn(), await district.driver('Truck driver', 'truck')];
  const pickupAt = daysFromNow(server, 2, '16:00');
  const request = await district.ask(farmer, truck, { pickupAt, note: 'Second gate' });
  if (answer === 'declines') await truck.post(`/bookings/${request.id}/decline`);
  else server.clock.advance(FIXED_HIRE.directAnswerMs);
  const open = (reader = {}) =>
    openPhone({ as: farmer, path: `bookings/${request.id}/offers`, ...reader });
  return { district, farmer, truck, request, open };
}

test.each(READERS)('"Send to all" asks the types left on, in $language', async (reader) => {
  const { district, open } = await askOnlyTruck('declines');
  const tempo = await district.driver('Tempo driver');
  const mini = await district.driver('Mini driver', 'mini-truck');
  const phone = await open(reader);
  const { t } = phone;
  await phone.see(t('customer.others.otherTypes'));
  await phone.page.getByRole('switch', { name: t('common.vehicleType.tempo') }).click();
  await auditScreen(phone, `hire-other-types-${reader.language}`);

  await phone.tap(t('customer.direct.sendToAll'));
  await phone.see(t('customer.offers.asked'));
  await phone.see(t('customer.offers.tally', { asked: 2, declined: 1 }));
  expect([await requestCount(tempo), await requestCount(mini)]).toEqual([0, 1]);
});

test.each(READERS)('with nobody to ask, she changes the time, in $language', async (reader) => {
  const { district, farmer, request, open } = await askOnlyTruck('declines');
  const [spent, busy] = [await district.driver('Spent'), await district.driver('Busy')];
  await setBookingsUsed(server, spent, 100);
  await district.hire(await server.signIn(), busy, { pickupAt: request.pickupAt });
  const phone = await open(reader);
  const { t } = phone;
  await phone.see(t('customer.others.none'));
  expect(await phone.button(t('customer.direct.sendToAll')).count()).toBe(0);
  expect(await phone.button(t('customer.others.choose')).count()).toBe(0);
  await auditScreen(phone, `hire-nobody-${reader.language}`);

  await phone.tap(t('customer.others.change'));
  await phone.see(t('customer.request.nobodyElse'));
  await phone.choose(
    new RegExp(`^${t('common.vehicleType.tempo')}.*${t('customer.request.noneCanCome')}`),
  );
  await phone.see(t('customer.request.notFree'));
  await auditScreen(phone, `hire-not-free-${reader.language}`);
  await pickTime(phone);
  await phone.see(t('customer.request.able', { count: 1 }));
  await phone.tap(t('customer.request.send'));
  await phone.see(t('customer.offers.waiting'));
  expect(await upcoming(farmer)).toMatchObject([
    { pickupAt: daysFromNow(server, 2), note: 'Second gate', items: onions(400) },
  ]);
});

test('another driver is chosen with nothing retyped, and the first request ends', async () => {
  const { district, farmer, request, open } = await askOnlyTruck('declines');
  await district.driver('Tempo driver');
  const phone = await open();
  await phone.tap('Choose another driver');
  await seeChosen(phone, 'Truck');
  await phone.see(`Sending this withdraws your earlier request, ${request.ref}.`);
  await phone.tap('Show all types');
  await askDirectly(phone, 'Tempo driver');
  await phone.see('Waiting for Tempo driver to answer.');

  const [next, ...more] = await upcoming(farmer);
  expect(next).toMatchObject({ pickupAt: request.pickupAt, note: 'Second gate', weightKg: 400 });
  expect([next.request.vehicleTypes.sort(), more]).toEqual([['tempo', 'truck'], []]);
  await phone.tap('Back');
  await expect
    .poll(() => phone.byId('booking-card').allInnerTexts())
    .toEqual([expect.stringContaining('Waiting for Tempo driver')]);
});

test.each(READERS)(
  'a silent driver can accept until she withdraws, in $language',
  async (reader) => {
    const { truck, open } = await askOnlyTruck('is silent');
    const phone = await open(reader);
    const { t } = phone;
    await phone.see(t('customer.direct.unanswered', { name: 'Truck driver' }));
    await phone.see(reader.language === 'en' ? 'can still accept at ₹' : 'अजूनही ₹');
    await phone.see(t('customer.others.none'));
    await auditScreen(phone, `hire-unanswered-${reader.language}`);

    await phone.tap(t('customer.detail.withdraw'));
    await phone.tap(t('customer.detail.withdrawYes'));
    await seeStatus(phone, t('common.bookingStatus.cancelled'));
    expect(await requestCount(truck)).toBe(0);
  },
);

test('if he accepts while she is choosing another, no second vehicle is booked', async () => {
  const { district, farmer, truck, request, open } = await askOnlyTruck('is silent');
  await district.driver('Second driver', 'truck');
  const phone = await open();
  await phone.tap('Choose another driver');
  await bookButton(phone, 'Second driver').waitFor();
  await truck.post(`/bookings/${request.id}/offers`, { kind: 'preset' });

  await phone.see('A driver has accepted your earlier request');
  expect(await bookButton(phone, 'Second driver').isDisabled()).toBe(true);
  await auditScreen(phone, 'hire-taken');
  await phone.tap('Track this booking');
  await seeStatus(phone, 'Confirmed');
  expect(await upcoming(farmer)).toMatchObject([{ id: request.id }]);
});

test('if he accepts while her second choice waits to be sent, she is told that he is coming', async () => {
  const { district, farmer, truck, request, open } = await askOnlyTruck('is silent');
  await district.driver('Second driver', 'truck');
  const phone = await open();
  await phone.tap('Choose another driver');
  await bookButton(phone, 'Second driver').waitFor();
  await loseNetwork(phone);
  await askDirectly(phone, 'Second driver');
  await seeStatus(phone, 'Pending');
  await truck.post(`/bookings/${request.id}/offers`, { kind: 'preset' });

  await phone.setOffline(false);
  await phone.see('A driver has accepted your earlier request');
  await auditScreen(phone, 'hire-taken-queued');
  await phone.tap(phone.t('offline.reopen'));
  await phone.page.getByRole('heading', { name: 'Fixed hire' }).waitFor();
  expect(await phone.button(/^(Send|See) /).count()).toBe(0);
  await phone.tap('Track this booking');
  await seeStatus(phone, 'Confirmed');
  expect(await upcoming(farmer)).toMatchObject([{ id: request.id }]);
});

test('a queued "Send to all" that finds nobody says so, and not that drivers were asked', async () => {
  const { district, open } = await askOnlyTruck('declines');
  const tempo = await district.driver('Tempo driver');
  const phone = await open();
  await phone.button(SEND_TO_ALL).waitFor();
  await loseNetwork(phone);
  await phone.tap(SEND_TO_ALL);
  await seeStatus(phone, 'Pending');
  await tempo.patch('/me/driver', { available: false });

  await phone.setOffline(false);
  await phone.see(phone.t('errors.nobody_to_ask'));
  await phone.see(NOBODY);
  expect(await phone.text('Nearby drivers have been asked.').count()).toBe(0);
});

test('"Ask again" goes once the last driver declines, and comes back for a new type', async () => {
  const district = ownDistrict(server);
  const [farmer, tempo] = [await server.signIn(), await district.driver('Tempo driver')];
  const request = await district.request(farmer, { pickupAt: daysFromNow(server, 2) });
  server.clock.advance(FIXED_HIRE.askAgainAfterMs);
  const path = `bookings/${request.id}/offers`;
  const phone = await openPhone({ as: farmer, path });
  await phone.button('Ask again').waitFor();
  await phone.listening;

  await tempo.post(`/bookings/${request.id}/decline`);
  await phone.see('Every driver who was asked has declined.');
  await phone.see(NOBODY);
  expect(await phone.button('Ask again').count()).toBe(0);

  const truck = await district.driver('Truck driver', 'truck');
  await phone.open(path);
  await phone.tap('Ask again');
  await phone.see('2 asked, 1 declined');
  expect(await requestCount(truck)).toBe(1);
});

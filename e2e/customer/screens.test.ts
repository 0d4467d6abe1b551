import { test } from 'vitest';
import {
  addOnions,
  itemBox,
  openHire,
  seeStatus,
  startingWith,
  startJourney,
} from '../steps/customer';
import { chooseType } from '../steps/hire';
import {
  advance,
  appForFile,
  auditScreen,
  carrier,
  LASALGAON,
  publishTrip,
  quote,
  READERS,
  OZAR,
  type Phone,
} from '../support';

const { server, openPhone } = await appForFile();

const JOURNEYS: Record<string, [string, string]> = {
  en: ['Lasalgaon', 'Nashik'],
  mr: ['लासलगाव', 'नाशिक'],
};
const LONG_NAME = { name: 'A test driver with a rather long name' };

const auditor = (phone: Phone, language: string) => (name: string) =>
  auditScreen(phone, `customer-${name}-${language}`);

test.each(READERS)('the screens of shared hire read well in $language', async (reader) => {
  const driver = await carrier(server, { profile: LONG_NAME });
  await publishTrip(server, driver, { capacityKg: 1000, ratePerKg: 2.5 });
  const farmer = await server.signIn();
  const phone = await openPhone({ as: farmer, ...reader });
  const { t } = phone;
  const audit = auditor(phone, reader.language);
  await audit('home-empty');
  await openHire(phone, 'shared');
  await audit('search-start');
  await phone.tap(t('common.back'));

  await startJourney(phone, 'shared', JOURNEYS[reader.language]);
  await phone.choose(t('calendar.today'));
  await phone.byId('no-matches').waitFor();
  await audit('search-empty');
  await phone.tap(t('calendar.tomorrow'));
  await audit('search');
  await phone.byId('match').click();
  await phone.tap(t('load.items.submit'));
  await audit('items-wrong');
  await addOnions(phone, '140');
  await audit('items-too-heavy');
  await itemBox(phone, 'quantity').fill('14');
  await phone.tap(t('load.items.submit'));
  await seeStatus(phone, t('common.bookingStatus.confirmed'));
  await audit('booking-confirmed');

  const [booking] = (await farmer.get('/bookings')).items;
  await advance(driver, booking, 'in_transit');
  await driver.post('/me/position', { lat: OZAR.lat, lng: OZAR.lng });
  await phone.tap(t('customer.tracking.show'));
  await phone.see(t('customer.tracking.seen', { age: '' }));
  await audit('booking-moving');
  await driver.post(`/bookings/${booking.id}/stage`, { stage: 'arrived' });
  await driver.post(`/bookings/${booking.id}/stage`, { stage: 'delivered', finalAmount: 2400 });
  await phone.button(t('booking.bill.final')).waitFor();
  await audit('booking-delivered');
  await driver.post(`/trips/${booking.tripId}/close`);

  await phone.open('history');
  await audit('history-empty');
  await phone.page.getByRole('tab', { name: t('common.past') }).click();
  await phone.button(t('customer.detail.bookAgain')).waitFor();
  await audit('history');
  await phone.open(`bookings/${crypto.randomUUID()}`);
  await audit('booking-missing');
});

test.each(READERS)('the screens of fixed hire read well in $language', async (reader) => {
  const base = LASALGAON;
  const [chosen, other] = [
    await carrier(server, { base, profile: LONG_NAME }),
    await carrier(server, { base }),
  ];
  const farmer = await server.signIn();
  const phone = await openPhone({ as: farmer, ...reader });
  const { t } = phone;
  const audit = auditor(phone, reader.language);

  await startJourney(phone, 'fixed', JOURNEYS[reader.language]);
  await addOnions(phone, '8');
  await phone.byId('reach').waitFor();
  await audit('request');
  await chooseType(phone, 'tempo');
  await phone.tap(t('customer.request.chooseMyself'));
  await phone.byId('nearby-vehicle').first().waitFor();
  await audit('nearby');
  await phone.tap(startingWith(`${t('customer.nearby.book')}: ${LONG_NAME.name}`));
  await phone.tap(t('common.send'));
  await phone.byId('direct-request').waitFor();
  await audit('direct');

  const [request] = (await farmer.get('/bookings')).items;
  await chosen.post(`/bookings/${request.id}/decline`);
  await phone.tap(t('customer.direct.sendToAll'));
  await phone.see(t('customer.offers.waiting'));
  await audit('offers-waiting');
  await quote(other, request, 120_000.5);
  await phone.byId('offer').waitFor();
  await audit('offers');

  await phone.setOffline(true);
  await phone.tap(new RegExp('₹1,20,000.50'));
  await phone.tap(t('common.confirm'));
  await seeStatus(phone, t('common.pending'));
  await audit('offers-pending');
  await phone.tap(t('common.back'));
  await audit('home-offline');
  for (const driver of [chosen, other]) await driver.patch('/me/driver', { available: false });
});

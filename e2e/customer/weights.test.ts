import { expect, test } from 'vitest';
import {
  addOnions,
  itemBox,
  openHire,
  pickTime,
  startingWith,
  startJourney,
} from '../steps/customer';
import { atItemEntry, restartWith, searchFor, submitBooking } from '../steps/shared-hire';
import { appForFile, auditScreen, LASALGAON, NASHIK, READERS, type Phone } from '../support';

const app = await appForFile();
const { server, openPhone } = app;

const seeTotal = (phone: Phone, total: string) =>
  phone.byId('load-total').getByText(total, { exact: true }).waitFor();

async function addItem(phone: Phone, produce: string, quantity: string) {
  await phone.tap('Add another item');
  await phone.tap(produce);
  await phone.page.keyboard.type(quantity);
}

test('20 bags of 45 kg are booked as 900 kg, and an unused row is ignored', async () => {
  const { phone, trip, bookings } = await atItemEntry(app);
  await addOnions(phone, '20');
  await itemBox(phone, 'each').click();
  // The usual weight is selected a tick after the tap, so that her first key replaces it.
  await expect.poll(() => phone.page.evaluate(() => String(getSelection()))).toBe('50');
  await phone.page.keyboard.type('45');
  await seeTotal(phone, '900 kg');
  expect(await itemBox(phone, 'weight').inputValue()).toBe('900');
  await phone.tap('Add another item');
  await submitBooking(phone);
  expect(await bookings()).toMatchObject([
    { fareEstimate: 900 * trip.ratePerKg, items: [{ quantity: 20, weightKg: 900 }] },
  ]);
});

test('an unlikely bag is asked about, and not again when the load is repeated', async () => {
  const { phone, openTrip, bookings } = await atItemEntry(app);
  await addOnions(phone, '20');
  await itemBox(phone, 'weight').fill('45');
  await phone.tap('Submit booking');
  await phone.see('Onion: 20 bags of 2.25 kg each, 45 kg in all.');
  await phone.tap('Change it');
  expect(await bookings()).toEqual([]);

  await phone.tap('Submit booking');
  await phone.tap('Yes, it is right');
  await phone.byId('booking-hero').waitFor();
  await phone.tap('Back');
  await openHire(phone, 'shared');
  await openTrip();
  await phone.tap(startingWith('Same as last time'));
  await submitBooking(phone);
  expect(await bookings()).toMatchObject([{ weightKg: 45 }, { weightKg: 45 }]);
});

test('quantities win over the weight searched for, and quintals are exact', async () => {
  const { phone, openTrip, bookings } = await atItemEntry(app);
  await phone.tap('Back');
  await searchFor(phone, '730');
  await openTrip();
  await seeTotal(phone, '730 kg');
  await addOnions(phone, '6');
  await addItem(phone, 'Tomato', '4');
  await addItem(phone, 'Wheat', '1.5');
  await seeTotal(phone, '530 kg');
  expect(await phone.byId('item-row').last().getByRole('textbox').count()).toBe(2);
  await submitBooking(phone);
  expect(await bookings()).toMatchObject([
    { items: [{ weightKg: 300 }, { weightKg: 80 }, { weightKg: 150 }] },
  ]);
});

test('the load just searched for opens, and the one left half-written is on offer', async () => {
  const { phone, openTrip, bookings } = await atItemEntry(app);
  await addOnions(phone, '6');
  await itemBox(phone, 'each').fill('45');
  await seeTotal(phone, '270 kg');
  await phone.tap('Back');
  await openTrip();
  await phone.see('Your load from earlier is filled in.');

  await phone.tap('Back');
  await searchFor(phone, '2,000');
  await openTrip();
  await seeTotal(phone, '2,000 kg');
  await phone.tap('Use the load you began earlier, Onion · 270 kg');
  await submitBooking(phone);
  expect(await bookings()).toMatchObject([{ weightKg: 270 }]);
});

test('a fixed hire takes the weight searched for, offers the draft, and asks about an unlikely bag', async () => {
  const farmer = await server.signIn();
  const phone = await openPhone({ as: farmer });
  await startJourney(phone, 'fixed');
  await addOnions(phone, '6');
  await phone.tap('Back');

  await startJourney(phone, 'shared', ['Baramati', 'Pune']);
  await searchFor(phone, '2000');
  await phone.tap('Try Fixed hire');
  await phone.tap(phone.t('offline.replace'));
  await seeTotal(phone, '2,000 kg');
  await phone.button('Use the load you began earlier, Onion · 300 kg').waitFor();

  await addOnions(phone, '900');
  await seeTotal(phone, '45,000 kg');
  await phone.see('No vehicle carries more than 40,000 kg.');
  await itemBox(phone, 'quantity').fill('2');
  await itemBox(phone, 'each').fill('900');
  await pickTime(phone);
  await phone.tap(phone.t('customer.request.chooseMyself'));
  await phone.see('Onion: 2 bags of 900 kg each, 1,800 kg in all.');
});

test("the first release's draft and last booking open with their true weights", async () => {
  const { phone, farmer, openTrip, bookings } = await atItemEntry(app);
  const wheat = { name: 'Wheat', unit: 'quintal' };
  const items = [
    { ...wheat, quantity: 10, weightKg: 10 },
    { name: 'Onion', unit: 'bag', quantity: 20, weightKg: 45 },
  ];
  const rows = [
    { ...wheat, key: 1, quantity: '2', weightKg: '2', kgEach: 100 },
    { key: 2, name: 'Onion', unit: 'bag', quantity: '14', weightKg: '630', kgEach: 45 },
  ];
  const draft = { name: 'shared-load', values: { items: rows, note: '' }, savedAt: Date.now() };
  await restartWith(phone, `user:${farmer.id}:drafts`, { state: { drafts: [draft] }, version: 0 });
  await restartWith(phone, `user:${farmer.id}:last-booking`, {
    state: { last: { pickup: LASALGAON, drop: NASHIK, items } },
    version: 0,
  });
  await startJourney(phone, 'shared');
  await openTrip();
  await seeTotal(phone, '830 kg');

  await phone.tap('Start afresh');
  await phone.button('Use the load you began earlier, Wheat, Onion · 830 kg').waitFor();
  await phone.tap('Same as last time, Wheat, Onion · 1,045 kg');
  await phone.tap('Submit booking');
  await phone.tap('Change it');
  await itemBox(phone, 'each', 2).fill('45');
  await submitBooking(phone);
  expect(await bookings()).toMatchObject([{ items: [{ weightKg: 1000 }, { weightKg: 900 }] }]);
});

test.each(READERS)('500 bags show their weight and its limit in $language', async (reader) => {
  const { phone, openTrip } = await atItemEntry(app, reader);
  const { t } = phone;
  const audit = (name: string) => auditScreen(phone, `weights-${name}-${reader.language}`);
  await addOnions(phone, '500');
  await seeTotal(phone, t('common.kg', { value: '25,000' }));
  await phone.see(t('load.items.rowLimit', { most: '20,000' }));
  await audit('limit');

  await itemBox(phone, 'quantity').fill('20');
  await itemBox(phone, 'weight').fill('45');
  await phone.tap(t('load.items.add'));
  await phone.tap(t('produce.wheat'));
  await phone.page.keyboard.type('12.5');
  await phone.tap(t('load.items.submit'));
  await phone.see(t('load.weight.unlikely'));
  await audit('unlikely');
  await phone.tap(t('load.weight.change'));

  await phone.tap(t('common.back'));
  await openTrip();
  await phone.see(t('load.earlier.restored'));
  await audit('restored');
  await phone.tap(t('load.earlier.startAfresh'));
  await phone.see(t('load.earlier.use'));
  await audit('offered');
});

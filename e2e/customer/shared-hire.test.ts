import { expect, test } from 'vitest';
import {
  addOnions,
  fillRows,
  itemBox,
  openHire,
  seeStatus,
  startingWith,
  startJourney,
} from '../steps/customer';
import { atItemEntry, cardOf, submitBooking, tripOnSale } from '../steps/shared-hire';
import { appForFile, bookShared } from '../support';

const app = await appForFile();
const { server, openPhone } = app;

test('a returning farmer books in at most 7 taps', async () => {
  const { phone, openTrip, bookings } = await atItemEntry(app);
  await addOnions(phone, '14');
  await expect.poll(() => itemBox(phone, 'weight').inputValue()).toBe('700');
  await submitBooking(phone);

  await phone.open();
  await phone.page.evaluate(() =>
    addEventListener(
      'pointerdown',
      () => (document.body.dataset.taps = `${document.body.dataset.taps ?? ''}.`),
      true,
    ),
  );
  await openHire(phone, 'shared');
  await openTrip();
  await phone.tap(startingWith('Same as last time'));
  await submitBooking(phone);

  expect(await phone.page.evaluate(() => document.body.dataset.taps)).toHaveLength(4);
  expect(await bookings()).toMatchObject([{ weightKg: 700 }, { weightKg: 700 }]);
});

test('forty rows keep their own text through a removal, a mistake and the booking', async () => {
  const { phone, bookings } = await atItemEntry(app);
  await fillRows(phone, 40);
  await phone.tap('Remove, item 3');
  await itemBox(phone, 'each', 5).fill('12,5');
  await phone.tap('Submit booking');
  await phone.see('The comma is unclear.');
  const focused = () => phone.page.evaluate(() => document.activeElement?.ariaLabel);
  await expect.poll(focused).toBe('One bag weighs, item 5');
  await itemBox(phone, 'each', 5).fill('१६');
  await submitBooking(phone);

  const kept = Array.from({ length: 40 }, (_, index) => index + 1).filter((lot) => lot !== 3);
  const [{ items }] = await bookings();
  expect(items).toMatchObject(kept.map((lot) => ({ name: `Lot ${lot}`, weightKg: 10 + lot })));
});

test('a load booked offline from the last search is pending, and its refusal reopens the form', async () => {
  const { phone, trip, bookings } = await atItemEntry(app, { capacityKg: 1000 });
  await phone.setOffline(true);
  await addOnions(phone, '14');
  await phone.tap('Submit booking');
  await seeStatus(phone, 'Pending');

  await bookShared(await server.signIn(), trip, 400);
  await phone.setOffline(false);
  await phone.tap('Open the form again');
  await expect.poll(() => itemBox(phone, 'weight').inputValue()).toBe('700');
  await phone.see('Over capacity: only 600 kg is free.');
  await itemBox(phone, 'quantity').fill('12');
  await submitBooking(phone);
  expect(await bookings()).toMatchObject([{ status: 'confirmed', weightKg: 600 }]);
});

test('markup stays text, and a released load goes back to the search with its rows', async () => {
  const markup = '<b id="x">A&B</b> {{name}} $t(common.home)';
  const name = markup.slice(0, 26);
  const other = await tripOnSale(app);
  const { phone, driver, bookings } = await atItemEntry(app, { driverName: markup });
  await itemBox(phone, 'name').fill(name);
  await itemBox(phone, 'quantity').fill('2');
  await phone.field(/^Note/).fill(markup);
  await submitBooking(phone);
  expect(await phone.byId('item-list').innerText()).toContain(markup);
  await phone.button(`Call ${markup}`).waitFor();
  expect(await phone.page.locator('#x').count()).toBe(0);

  const [booking] = await bookings();
  await driver.post(`/bookings/${booking.id}/release`, { reason: 'breakdown' });
  await phone.see('The vehicle broke down');
  await phone.tap('Find another vehicle');
  await cardOf(phone, other.trip).click();
  await expect.poll(() => itemBox(phone, 'name').inputValue()).toBe(name);
});

test('an empty search carries over to a fixed request, which survives a restart', async () => {
  const phone = await openPhone({ as: await server.signIn() });
  await startJourney(phone, 'shared', ['Baramati', 'Pune']);
  await phone.field('Your load (optional)').fill('1,200');
  await phone.see('No vehicle passes on this date.');
  await phone.tap('Try Fixed hire');
  await expect.poll(() => itemBox(phone, 'weight').inputValue()).toBe('1200');
  await addOnions(phone, '20');
  await phone.page.waitForFunction(() => /quantity\W+20\W/.test(JSON.stringify(localStorage)));

  await phone.open('fixed-hire');
  await expect.poll(() => itemBox(phone, 'quantity').inputValue()).toBe('20');
  await expect.poll(() => itemBox(phone, 'weight').inputValue()).toBe('1000');
  expect(await phone.byId('pickup').innerText()).toContain('Baramati');
  expect(await phone.page.getByRole('radio', { name: 'Tomorrow' }).isChecked()).toBe(true);
});

import { expect, test } from 'vitest';
import { addOnions, itemBox, seeStatus } from '../steps/customer';
import { loseNetwork } from '../steps/offline';
import { atItemEntry, cardOf, restartWith, submitBooking, tripOnSale } from '../steps/shared-hire';
import {
  appForFile,
  auditScreen,
  bookShared,
  daysFromNow,
  journey,
  READERS,
  type Phone,
} from '../support';

const app = await appForFile();
const { server } = app;

type Entry = Awaited<ReturnType<typeof atItemEntry>>;

const changeTrip = ({ driver, trip }: Entry, change: object) =>
  driver.patch(`/trips/${trip.id}`, change);
const cancelTrip = ({ driver, trip }: Entry) => driver.post(`/trips/${trip.id}/cancel`);

async function queueBooking(phone: Phone) {
  await loseNetwork(phone);
  await phone.tap('Submit booking');
  await seeStatus(phone, 'Pending');
}

/** Each sends the form, with something happening to the trip before the server sees it. */
const WAYS = {
  async live({ phone }: Entry, meanwhile: () => Promise<unknown>) {
    await meanwhile();
    await phone.tap('Submit booking');
  },
  async queued({ phone }: Entry, meanwhile: () => Promise<unknown>) {
    await queueBooking(phone);
    await meanwhile();
    await phone.setOffline(false);
    await phone.tap('Open the form again');
  },
};

const ENDINGS = {
  filled: async ({ trip }: Entry) => bookShared(await server.signIn(), trip, trip.capacityKg),
  closed: ({ driver, trip }: Entry) => driver.post(`/trips/${trip.id}/close`),
  cancelled: cancelTrip,
};

test.each(['live', 'queued'] as const)(
  'a %s booking that meets a new rate shows it, and is then booked at it',
  async (way) => {
    const entry = await atItemEntry(app);
    const { phone, trip, bookings } = entry;
    const ratePerKg = trip.ratePerKg + 0.5;
    await addOnions(phone, '2');
    await WAYS[way](entry, () => changeTrip(entry, { ratePerKg, capacityKg: 800 }));
    await phone.see(`The rate has changed from ₹${trip.ratePerKg}/kg to ₹${ratePerKg}0/kg.`);
    await phone.see('800 kg free');
    await phone
      .byId('load-total')
      .getByText(`₹${100 * ratePerKg}`)
      .waitFor();
    await submitBooking(phone);
    expect(await bookings()).toMatchObject([{ fareEstimate: 100 * ratePerKg }]);
  },
);

test('a booking is not confirmed for a time that she has not seen', async () => {
  const entry = await atItemEntry(app);
  const { phone, bookings } = entry;
  const departAt = daysFromNow(server, 1, '15:00');
  await addOnions(phone, '2');
  await WAYS.live(entry, () => changeTrip(entry, { departAt }));
  await phone.see(/It was Tomorrow, 5:\d\d am, and is now Tomorrow, 3:0\d pm\./);
  expect(await bookings()).toEqual([]);
  await submitBooking(phone);
});

test("a refusal that is opened later shows today's facts, not those of its time", async () => {
  const entry = await atItemEntry(app, { capacityKg: 1000 });
  const { phone, trip } = entry;
  const rival = await server.signIn();
  await addOnions(phone, '14');
  await queueBooking(phone);
  const { id } = await bookShared(rival, trip, 1000);
  await phone.setOffline(false);
  await phone.button('Open the form again').waitFor();

  await rival.post(`/bookings/${id}/cancel`);
  await phone.tap('Open the form again');
  await phone.see('The vehicle could not take your booking then. It has 1,000 kg free now.');
  await submitBooking(phone);
});

test.each([
  ['filled', 'live'],
  ['filled', 'queued'],
  ['closed', 'live'],
  ['cancelled', 'queued'],
] as const)(
  'a trip that %s before a %s booking leads to others, load kept',
  async (ending, way) => {
    const other = await tripOnSale(app);
    const entry = await atItemEntry(app, { capacityKg: 500 });
    const { phone, trip, bookings } = entry;
    await addOnions(phone, '6');
    await itemBox(phone, 'each').fill('45');
    await phone.field(/^Note/).fill('At the temple');
    await WAYS[way](entry, () => ENDINGS[ending](entry));
    await phone.see('The space on this vehicle has gone');
    expect(await phone.text(/kg free|Take off|Submit booking/).count()).toBe(0);

    await phone.tap('See other vehicles');
    await cardOf(phone, other.trip).waitFor();
    expect(await cardOf(phone, trip).count()).toBe(0);
    await cardOf(phone, other.trip).click();
    await submitBooking(phone);
    expect(await bookings()).toMatchObject([
      { tripId: other.trip.id, weightKg: 270, note: 'At the temple' },
    ]);
  },
);

test('Back from a reopened form leads home, and the saved search no longer offers its trip', async () => {
  const other = await tripOnSale(app);
  const entry = await atItemEntry(app);
  const { phone, trip } = entry;
  await addOnions(phone, '2');
  await WAYS.queued(entry, () => cancelTrip(entry));
  await phone.see('The space on this vehicle has gone');
  await phone.setOffline(true);
  await phone.tap('Back');
  await phone.tap(/^Shared hire/);
  await cardOf(phone, other.trip).waitFor();
  expect(await cardOf(phone, trip).count()).toBe(0);
});

test("the first release's queued booking of inexact quintals reopens with why, and its true weight", async () => {
  const { phone, farmer, trip, bookings } = await atItemEntry(app);
  const { origin: pickup, destination: drop } = trip;
  const query = new URLSearchParams(
    Object.entries(journey(pickup, drop)).map(([name, value]) => [name, `${value}`]),
  );
  const { match } = await farmer.get(`/trips/${trip.id}/match?${query}`);
  const wheat = { name: 'Wheat', unit: 'quintal' };
  const row = { ...wheat, key: 1, quantity: '10', weightKg: '10', kgEach: 100 };
  const action = {
    type: 'bookShared',
    input: { match, pickup, drop, items: [{ ...wheat, quantity: 10, weightKg: 10 }], note: '' },
    id: crypto.randomUUID(),
    queuedAt: Date.now(),
    attempted: false,
    setAside: false,
    form: {
      route: 'ItemEntry',
      params: { match, pickup, drop, weightKg: 10 },
      draft: { name: 'shared-load', values: { items: [row], note: '' } },
    },
  };
  await restartWith(phone, `queue:${farmer.id}`, { format: 1, actions: [action], refusals: [] });
  await phone
    .byId('offline-banner')
    .filter({ hasText: phone.t('offline.banner.refused', { total: 1 }) })
    .click();
  await phone.tap('Open the form again');
  await phone.byId('load-total').getByText('1,000 kg').waitFor();
  await phone.see('Some details were not accepted.');
  await submitBooking(phone);
  expect(await bookings()).toMatchObject([{ weightKg: 1000 }]);
});

test('a farmer who has asked to be erased is told so, and is not offered Submit', async () => {
  const { phone, farmer, openTrip } = await atItemEntry(app);
  await farmer.post('/me/deletion');
  await addOnions(phone, '2');
  await phone.tap('Submit booking');
  await phone.see('You asked to delete your account');
  await phone.tap('Back');
  await openTrip();
  await phone.see('You asked to delete your account');
  expect(await phone.button('Submit booking').isDisabled()).toBe(true);
});

test.each(READERS)('a refused form reads well in $language', async (reader) => {
  const entry = await atItemEntry(app, { ...reader, capacityKg: 1000 });
  const { phone, trip } = entry;
  const { t } = phone;
  const audit = (name: string) => auditScreen(phone, `refused-${name}-${reader.language}`);
  await addOnions(phone, '14');
  await changeTrip(entry, { ratePerKg: trip.ratePerKg + 0.25, capacityKg: 600 });
  await phone.tap(t('load.items.submit'));
  await phone.button(t('load.items.submit')).waitFor({ state: 'detached' });
  await audit('changed');

  await itemBox(phone, 'quantity').fill('12');
  await cancelTrip(entry);
  await phone.tap(t('load.items.submit'));
  await phone.see(t('load.gone.title'));
  await audit('gone');
});

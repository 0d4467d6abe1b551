import { carrier, daysFromNow, publishTrip, type appForFile, type Phone } from '../support';
import type { PhoneOptions } from '../support/phone';
import { seeStatus, startJourney } from './customer';

type App = Awaited<ReturnType<typeof appForFile>>;

interface Options extends Pick<PhoneOptions, 'language' | 'textScale'> {
  capacityKg?: number;
  driverName?: string;
}

let lastRate = 1;

/**
 * The tests of a file share a road, so each trip is told from the rest by its rate. It also leaves
 * before them, because a long list draws only its first cards.
 */
export async function tripOnSale({ server }: App, options: Options = {}) {
  const { capacityKg = 5000, driverName: name = 'Test driver' } = options;
  const driver = await carrier(server, { vehicle: { capacityKg }, profile: { name } });
  const ratePerKg = ++lastRate;
  const departAt = daysFromNow(server, 1, `05:${60 - ratePerKg}`);
  const trip = await publishTrip(server, driver, { capacityKg, ratePerKg, departAt });
  return { driver, trip };
}

export const cardOf = (phone: Phone, { ratePerKg }: { ratePerKg: number }) =>
  phone.byId('match').filter({ hasText: phone.t('common.perKg', { amount: `₹${ratePerKg}` }) });

/** A new farmer in the form of a new trip. */
export async function atItemEntry(app: App, options: Options = {}) {
  const { driver, trip } = await tripOnSale(app, options);
  const farmer = await app.server.signIn();
  const phone = await app.openPhone({ as: farmer, ...options });
  const openTrip = () => cardOf(phone, trip).click();
  await startJourney(phone, 'shared', options.language === 'mr' ? ['लासलगाव', 'नाशिक'] : undefined);
  await openTrip();
  const bookings = async () => (await farmer.get('/bookings')).items;
  return { phone, farmer, trip, driver, openTrip, bookings };
}

export const searchFor = (phone: Phone, kg: string) =>
  phone.field(phone.t('load.search.weight')).fill(kg);

export async function submitBooking(phone: Phone) {
  await phone.tap(phone.t('load.items.submit'));
  await seeStatus(phone, phone.t('common.bookingStatus.confirmed'));
}

/** Restarts the app with something stored as an older version wrote it. */
export async function restartWith(phone: Phone, key: string, stored: object) {
  await phone.page.evaluate(([name, text]) => localStorage.setItem(name, text), [
    key,
    JSON.stringify(stored),
  ] as const);
  await phone.open();
}

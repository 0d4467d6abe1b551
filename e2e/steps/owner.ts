import type { Place } from '@rural-cargo/shared/wire';
import type { Person } from '../../apps/api/test/support/client';
import { addVehicle, type appForFile, type Carrier } from '../support';
import type { Phone } from '../support/phone';
import { typePlace } from './customer';

/** From a screen with an "Add a vehicle" button: a tempo of 1,000 kg that the owner drives. */
export async function addOwnVehicle(phone: Phone, regNo: string) {
  await phone.tap('Add a vehicle');
  await phone.field('Registration number').fill(regNo);
  await phone.choose('Tempo');
  await phone.choose('1,000');
  await phone.page.getByRole('switch', { name: 'I drive this' }).click();
  await phone.tap('Save vehicle');
}

interface Offering {
  from: string;
  to: string;
  via?: string[];
  ratePerKg: string;
}

/** The route, a 6 am departure and the rate, for an owner with one vehicle that is ready. */
async function fillOffering(phone: Phone, { from, to, via = [], ratePerKg }: Offering) {
  const stops = [
    [/^From:/, from],
    [/^To:/, to],
    ...via.map((place) => [/^Add a via-place/, place] as const),
  ] as const;
  for (const [field, place] of stops) {
    await phone.tap(field);
    await typePlace(phone, place);
  }
  await phone.tap(/^Departure time/);
  await phone.page
    .getByRole('radiogroup', { name: 'Morning' })
    .getByRole('radio', { name: '6:00' })
    .click();
  await phone.tap(/^Done/);
  await phone.field('Rate per kg').fill(ratePerKg);
}

/** From the owner's home to the screen of a new trip, which leaves tomorrow at 6 am. */
export async function publishTripOnScreen(phone: Phone, offering: Offering) {
  await phone.tap('Publish a trip');
  await fillOffering(phone, offering);
  await phone.tap('Publish trip');
  await phone.see('Trip published.');
}

/** From the list of weekly schedules to the screen of a new one. Days are Mon, Tue and so on. */
export async function createScheduleOnScreen(phone: Phone, offering: Offering, days: string[]) {
  await phone.tap('New weekly schedule');
  await fillOffering(phone, offering);
  for (const name of days) await phone.page.getByRole('checkbox', { name }).click();
  await phone.tap('Save schedule');
  await phone.see('Schedule saved.');
}

export async function swapDriver(owner: Carrier, driver: Person) {
  await owner.post(`/vehicles/${owner.vehicle.id}/driver`, { phone: driver.phone });
  await driver.post(`/vehicles/${owner.vehicle.id}/invitation`, { accept: true });
}

type Server = Awaited<ReturnType<typeof appForFile>>['server'];

/** An owner who does not drive, and the driver of his tempo, who takes hires round a `base`. */
export async function hiredCrew(server: Server, base?: Place) {
  const person = await server.signIn({ name: 'Test owner', roles: ['owner'] });
  const owner = { ...person, vehicle: await addVehicle(person, { driverId: null }) };
  const driver = await server.signIn({ name: 'Hired driver', roles: ['driver'] });
  await swapDriver(owner, driver);
  if (base) {
    await driver.patch('/me/driver', { available: true, baseLat: base.lat, baseLng: base.lng });
  }
  return { owner, driver };
}

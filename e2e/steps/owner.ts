import type { Page } from 'playwright-core';

const tap = (page: Page, name: string | RegExp, role: 'button' | 'radio' | 'switch' = 'button') =>
  page.getByRole(role, { name, exact: true }).click();

const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

async function pickPlace(page: Page, field: string | RegExp, place: string) {
  await tap(page, field);
  await fill(page, 'Village, market or PIN', place);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${place},`) })
    .first()
    .click();
}

/** From a screen with an "Add a vehicle" button: a tempo of 1,000 kg that the owner drives. */
export async function addOwnVehicle(page: Page, regNo: string) {
  await tap(page, 'Add a vehicle');
  await fill(page, 'Registration number', regNo);
  await tap(page, 'Tempo', 'radio');
  await tap(page, '1,000', 'radio');
  await tap(page, 'I drive this', 'switch');
  await tap(page, 'Save vehicle');
}

interface Offering {
  from: string;
  to: string;
  via?: string[];
  ratePerKg: string;
}

/** The route, a 6 am departure and the rate, for an owner with one vehicle that is ready. */
async function fillOffering(page: Page, { from, to, via = [], ratePerKg }: Offering) {
  await pickPlace(page, /^From:/, from);
  await pickPlace(page, /^To:/, to);
  for (const place of via) await pickPlace(page, 'Add a via-place', place);
  await tap(page, /^Departure time/);
  await page
    .getByRole('radiogroup', { name: 'Morning' })
    .getByRole('radio', { name: '6:00' })
    .click();
  await tap(page, /^Done/);
  await fill(page, 'Rate per kg', ratePerKg);
}

/** From the owner's home to the screen of a new trip, which leaves tomorrow at 6 am. */
export async function publishTripOnScreen(page: Page, offering: Offering) {
  await tap(page, 'Publish a trip');
  await fillOffering(page, offering);
  await tap(page, 'Publish trip');
  await page.getByText('Trip published.').waitFor();
}

/** From the list of weekly schedules to the screen of a new one. Days are Mon, Tue and so on. */
export async function createScheduleOnScreen(page: Page, offering: Offering, days: string[]) {
  await tap(page, 'New weekly schedule');
  await fillOffering(page, offering);
  for (const name of days) await page.getByRole('checkbox', { name }).click();
  await tap(page, 'Save schedule');
  await page.getByText('Schedule saved.').waitFor();
}

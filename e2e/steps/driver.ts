import type { Locator, Page } from 'playwright-core';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const loadOf = (page: Page, farmer: string) =>
  page.getByTestId('load').filter({ hasText: farmer });

/** On a job's screen, or on one load of a run sheet. */
export async function pickUp(page: Page, within: Page | Locator = page) {
  await button(within, 'Mark picked up').click();
  await button(page, 'Yes, loaded').click();
}

/** With no amount, the agreed one stands. */
export async function deliver(page: Page, within: Page | Locator = page, amount?: string) {
  await button(within, 'Complete delivery').click();
  const field = page.getByRole('textbox', { name: 'Final amount' });
  await field.waitFor();
  if (amount) await field.fill(amount);
  await button(page, 'Complete delivery').click();
  if (amount) await button(page, 'Yes, complete').click();
  await field.waitFor({ state: 'detached' });
}

/** From a request's screen. */
export async function sendQuote(page: Page, amount: string) {
  await button(page, 'Send quote').click();
  await page.getByRole('textbox', { name: 'Your price' }).fill(amount);
  await button(page, 'Send quote').click();
}

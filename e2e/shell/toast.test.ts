import type { Locator } from 'playwright-core';
import { describe, expect, test } from 'vitest';
import {
  appForFile,
  auditScreen,
  bookShared,
  confirmedLoad,
  READERS,
  type Phone,
} from '../support';

const { server, openPhone } = await appForFile();

async function edgesOf(element: Locator) {
  const { y, height } = (await element.boundingBox())!;
  return { top: Math.round(y), bottom: Math.round(y + height) };
}

/** The toast comes to rest between the two, and leaves both free to tap. */
async function expectToastBetween(phone: Phone, above: Locator, below: Locator) {
  const toast = phone.byId('toast');
  await expect
    .poll(async () => {
      const [first, middle, last] = await Promise.all([above, toast, below].map(edgesOf));
      return first!.bottom <= middle!.top && middle!.bottom <= last!.top;
    })
    .toBe(true);
  for (const control of [above, below]) await control.click({ trial: true });
  expect(await toast.count()).toBe(1);
}

describe.each(READERS)('in $language at $textScale', (reader) => {
  test('a toast covers neither the title, nor the content, nor the main button', async () => {
    const { driver, trip, booking } = await confirmedLoad(server);
    const phone = await openPhone({
      as: driver,
      role: 'driver',
      path: `jobs/${booking.id}`,
      ...reader,
    });
    await phone.byId('booking-hero').waitFor();
    await phone.listening;
    await bookShared(await server.signIn(), trip);

    const title = phone.page.getByRole('heading', { level: 1 });
    const content = phone.page.locator('div', { has: title }).filter({ visible: true });
    const scroller = await content.evaluateAll((boxes) =>
      boxes.findIndex((box) => getComputedStyle(box).overflowY === 'auto'),
    );
    const main = phone.byId('page-footer').getByRole('button');
    await expectToastBetween(phone, content.nth(scroller), main);
    await auditScreen(phone, `toast-${reader.language}`);
  });
});

test("a toast in a sheet lies below the sheet's title and button", async () => {
  const { farmer, trip } = await confirmedLoad(server);
  const phone = await openPhone({ as: farmer, path: 'settings' });
  await phone.listening;
  await phone.tap('Change name');
  await bookShared(farmer, trip);
  const [toast, save] = [phone.byId('toast'), phone.button('Save')];
  await expect
    .poll(async () => (await edgesOf(toast)).top - (await edgesOf(save)).bottom)
    .toBeGreaterThanOrEqual(0);
  await expect.poll(async () => (await edgesOf(toast)).bottom).toBeLessThanOrEqual(740);
  await auditScreen(phone, 'toast-in-sheet');
});

import { ERASURE_DELAY_MS, HEADERS } from '@rural-cargo/shared';
import { describe, expect, test } from 'vitest';
import type { Person } from '../../apps/api/test/support/client';
import { advance, appForFile, auditScreen, confirmedLoad, READERS } from '../support';

const { server, openPhone } = await appForFile();

async function erase(person: Person) {
  await person.post('/me/deletion');
  server.clock.advance(ERASURE_DELAY_MS);
  await server.runChore('erase-accounts');
}

describe.each(READERS)('in $language at $textScale', (reader) => {
  test('a list and a record show that they load, say that they failed, and recover', async () => {
    const { farmer, booking } = await confirmedLoad(server);

    for (const [path, shown] of [
      [`bookings/${booking.id}`, 'booking-hero'],
      ['history', 'booking-card'],
    ] as const) {
      const phone = await openPhone({ as: farmer, path: 'settings', ...reader });
      let fail = () => {};
      const failing = new Promise<void>((resolve) => (fail = resolve));
      await phone.page.route(
        ({ pathname }) => pathname.startsWith('/bookings'),
        async (route) => {
          await failing;
          await route.fulfill({
            status: 429,
            headers: { [HEADERS.serverTime]: String(server.clock.now().getTime()) },
            json: { code: 'rate_limited' },
          });
        },
      );
      await phone.open(path);
      await phone.byId('skeleton').waitFor();
      fail();
      await phone.see(phone.t('common.notLoaded'));
      await auditScreen(phone, `not-loaded-${shown}-${reader.language}`);

      await phone.page.unrouteAll({ behavior: 'wait' });
      await phone.tap(phone.t('common.retry'));
      await phone.byId(shown).waitFor();
    }
  });

  test('a delivered booking outlives the account of either party', async () => {
    const [one, other] = [await confirmedLoad(server), await confirmedLoad(server)];
    for (const { driver, booking } of [one, other]) await advance(driver, booking, 'delivered');
    await erase(one.driver);
    await erase(other.farmer);

    const phones = {
      customer: await openPhone({ as: one.farmer, path: `bookings/${one.booking.id}`, ...reader }),
      driver: await openPhone({
        as: other.driver,
        role: 'driver',
        path: `jobs/${other.booking.id}`,
        ...reader,
      }),
    };
    for (const [role, phone] of Object.entries(phones)) {
      await phone.see(phone.t('booking.noName'));
      await phone.button(phone.t('booking.bill.final')).waitFor();
      for (const words of [phone.t('common.call'), phone.t('booking.unrated')])
        expect(await phone.text(words).count()).toBe(0);
      await auditScreen(phone, `erased-${role}-${reader.language}`);
    }
  });
});

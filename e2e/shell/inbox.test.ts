import { describe, expect, test } from 'vitest';
import { advance, appForFile, auditScreen, confirmedLoad, READERS } from '../support';

const { server, openPhone } = await appForFile();

test('a new message shows a toast and a count, and opening the inbox reads it', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  await expect.poll(async () => (await farmer.get('/notifications')).unread).toBe(1);
  const phone = await openPhone({ as: farmer });
  await phone.button('Notifications, 1 new').waitFor();

  await phone.listening;
  await advance(driver, booking, 'picked_up');
  await phone.byId('toast').click();
  await phone.byId('booking-hero').waitFor();
  await phone.tap('Notifications, 2 new');
  await expect.poll(async () => (await farmer.get('/notifications')).unread).toBe(0);
  await phone.button(/picked up.*Onion · \d+ kg\sLasalgaon to Nashik/s).waitFor();
  await phone.tap('Back');
  await phone.button('Notifications').waitFor();
});

test("a message about a driver's load opens the job, also from his customer role", async () => {
  const { driver, booking } = await confirmedLoad(server);
  await driver.patch('/me', { roles: ['customer', 'driver', 'owner'] });
  const phone = await openPhone({ as: driver, role: 'customer', path: 'inbox' });
  await phone.tap(/Today, /);
  await expect.poll(() => phone.page.url()).toContain(`jobs/${booking.id}`);
});

describe.each(READERS)('in $language at $textScale', (reader) => {
  test('the inbox passes the audit, empty and full', async () => {
    const empty = await openPhone({ as: await server.signIn(), path: 'inbox', ...reader });
    await empty.see(empty.t('account.inbox.empty'));
    await auditScreen(empty, `inbox-empty-${reader.language}`);

    const { farmer, driver, booking } = await confirmedLoad(server, { language: reader.language });
    await advance(driver, booking, 'in_transit');
    await expect
      .poll(async () => (await farmer.get('/notifications', { channel: 'sms' })).items)
      .toHaveLength(3);
    const phone = await openPhone({ as: farmer, path: 'inbox', ...reader });
    await auditScreen(phone, `inbox-${reader.language}`);

    await phone.page.getByRole('tab', { name: 'SMS' }).click();
    await phone.see(booking.ref);
    await auditScreen(phone, `inbox-sms-${reader.language}`);
  });
});

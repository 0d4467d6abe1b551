import { ERASURE_DELAY_MS } from '@rural-cargo/shared';
import { describe, expect, test } from 'vitest';
import { eraseDueAccounts } from '../../apps/api/src/erasure/erasure.service';
import { cancelOpenBooking, loseNetwork, savedOnPhone } from '../steps/offline';
import { signInOnScreen } from '../steps/sign-in';
import { appForFile, auditScreen, confirmedLoad, READERS, type Phone } from '../support';

const { server, openPhone } = await appForFile();

const dialogOf = ({ page }: Phone) => page.getByRole('dialog');
const storedOn = ({ page }: Phone) => page.evaluate(() => JSON.stringify(localStorage));

async function switchOffOfferSms(phone: Phone) {
  await phone.page.getByRole('switch', { name: phone.t('account.preference.offerSms') }).click();
}

describe.each(READERS)('in $language at $textScale', (reader) => {
  const named = (screen: string) => `${screen}-${reader.language}`;

  test('signing out names what is unsent, settings included, and only then', async () => {
    const { farmer, booking } = await confirmedLoad(server);
    const phone = await openPhone({ as: farmer, path: `bookings/${booking.id}`, ...reader });
    const { t } = phone;
    await phone.byId('booking-hero').waitFor();
    await loseNetwork(phone);
    await cancelOpenBooking(phone);
    await phone.tap(t('common.back'));
    await phone.menu(t('account.settings.title'));
    await switchOffOfferSms(phone);

    await phone.tap(t('account.signOut.label'));
    const words = await dialogOf(phone).innerText();
    expect(words).toContain(t('offline.action.cancelBooking'));
    expect(words).toContain(t('account.preference.offerSms'));
    expect(words).toContain(t('account.signOut.unsentNext'));
    await auditScreen(phone, named('sign-out-unsent'));

    await phone.tap(t('common.goBack'));
    await phone.setOffline(false);
    await phone.byId('offline-banner').waitFor({ state: 'detached' });
    await phone.tap(t('account.signOut.label'));
    expect(await dialogOf(phone).innerText()).not.toContain(t('account.signOut.unsent'));
  });

  test('a deletion with no network is given no date, and is not sent later', async () => {
    const farmer = await server.signIn();
    const phone = await openPhone({ as: farmer, path: 'settings', ...reader });
    const { t } = phone;
    await loseNetwork(phone);
    await phone.tap(t('account.deletion.request'));
    await phone.tap(t('account.deletion.confirm'));
    await phone.see(t('account.deletion.unanswered'));
    expect(await phone.text(t('account.deletion.requested')).count()).toBe(0);
    await auditScreen(phone, named('deletion-unanswered'));

    await phone.setOffline(false);
    await phone.byId('offline-banner').waitFor({ state: 'detached' });
    expect((await farmer.get('/me')).deletionRequestedAt).toBeNull();
  });

  test('a 401 is explained, also after a restart, and what was unsent goes on return', async () => {
    const farmer = await server.signIn();
    const phone = await openPhone({ as: farmer, path: 'settings', ...reader });
    const { t } = phone;
    await loseNetwork(phone);
    await switchOffOfferSms(phone);
    await farmer.post('/auth/sign-out');
    await phone.setOffline(false);
    await phone.see(t('account.ended.expired'));

    await phone.page.reload();
    await phone.see(new RegExp(`\\(1\\).*${farmer.phone.slice(-5)}`));
    await auditScreen(phone, named('signed-out'));
    await signInOnScreen(phone, farmer.phone);
    await phone.button(t('common.menu')).waitFor();
    await expect.poll(async () => (await farmer.get('/me')).preferences.offerSms).toBe(false);
  });

  test('nothing of an erased person stays on the phone', async () => {
    const { farmer, booking } = await confirmedLoad(server, { name: 'Leaving farmer' });
    const phone = await openPhone({ as: farmer, ...reader });
    await savedOnPhone(phone, booking.id);
    await loseNetwork(phone);
    await phone.menu(phone.t('account.settings.title'));
    await switchOffOfferSms(phone);
    expect(await storedOn(phone)).toContain(`queue:${farmer.id}`);

    await farmer.post(`/bookings/${booking.id}/cancel`);
    await farmer.post('/me/deletion');
    server.clock.advance(ERASURE_DELAY_MS);
    await eraseDueAccounts(server.ctx);
    await phone.setOffline(false);
    await phone.see(phone.t('account.ended.erased'));
    const traces = [farmer.id, farmer.phone.slice(-10), 'Leaving farmer', booking.id];
    expect(await storedOn(phone)).not.toMatch(new RegExp(traces.join('|')));
    expect(await phone.field(phone.t('account.signIn.phone')).inputValue()).toBe('');
    await auditScreen(phone, named('erased'));
  });
});

test('an unsent "Keep my account" leaves the date of erasure standing', async () => {
  const farmer = await server.signIn();
  await farmer.post('/me/deletion');
  const phone = await openPhone({ as: farmer, path: 'settings' });
  await loseNetwork(phone);
  await phone.tap('Keep my account');
  await phone.byId('pending-notice').waitFor();
  await phone.see('Your account will be erased on');

  await phone.setOffline(false);
  await phone.gone('Your account will be erased on');
  expect((await farmer.get('/me')).deletionRequestedAt).toBeNull();
});

test('a role added in Settings while offline keeps one added elsewhere', async () => {
  const person = await server.signIn();
  const phone = await openPhone({ as: person, path: 'settings' });
  await loseNetwork(phone);
  await phone.tap(/^Add role: Vehicle owner/);
  await phone.tap('Add');
  await person.patch('/me', { roles: ['customer', 'driver'] });

  await phone.setOffline(false);
  await expect
    .poll(async () => (await person.get('/me')).roles)
    .toEqual(['customer', 'driver', 'owner']);
});

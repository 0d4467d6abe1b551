import { describe, expect, test } from 'vitest';
import { button, pickUp } from '../steps/driver';
import { hiredCrew } from '../steps/owner';
import {
  advance,
  appForFile,
  auditScreen,
  bookShared,
  carrier,
  confirmedLoad,
  LASALGAON,
  publishTrip,
  quote,
  READERS,
  requestFixed,
} from '../support';

const { server, openPhone } = await appForFile();

describe.each(READERS)('in $language', (reader) => {
  const named = (screen: string) => `${screen}-${reader.language}`;

  test('a breakdown pauses the trip until its owner resumes it', async () => {
    const { owner, driver } = await hiredCrew(server);
    const trip = await publishTrip(server, owner);
    await bookShared(await server.signIn(), trip);
    const atWheel = await openPhone({ as: driver, path: `run-sheets/${trip.id}`, ...reader });
    const { t } = atWheel;
    await atWheel.tap(t('driver.runSheet.release'));
    await atWheel.choose(t('common.endReason.breakdown'));
    await atWheel.see(t('driver.job.afterBreakdown.shared'));
    await auditScreen(atWheel, named('driver-release-breakdown'));
    await button(atWheel.page.getByRole('dialog'), t('driver.job.release')).click();
    await atWheel.see(t('owner.trip.pausedUntil.breakdown'));
    expect(await atWheel.button(t('owner.trip.resume')).count()).toBe(0);
    expect(await atWheel.text(t('driver.runSheet.noneNext')).count()).toBe(0);

    const phone = await openPhone({ as: owner, path: 'trips', ...reader });
    await phone.see(t('owner.trip.pausedBy.breakdown'));
    await auditScreen(phone, named('owner-trips-breakdown'));
    await phone.byId('trip-card').click();
    await phone.see(t('owner.trip.resumeHint'));
    await auditScreen(phone, named('owner-trip-breakdown'));
    await phone.tap(t('owner.trip.resume'));
    await atWheel.see(t('driver.runSheet.noneNext'));
    expect((await bookShared(await server.signIn(), trip)).status).toBe('confirmed');
  });

  test('a trip that stops taking loads before it leaves stays ahead, and can take them again', async () => {
    const { driver: owner, trip } = await confirmedLoad(server);
    const phone = await openPhone({
      as: owner,
      role: 'owner',
      path: `trips/${trip.id}`,
      ...reader,
    });
    const { t } = phone;
    await phone.button(t('owner.trip.cancel')).waitFor();
    await phone.setOffline(true);
    await phone.tap(t('driver.runSheet.close'));
    await phone.see(t('driver.runSheet.closeEarlyDetail'));
    await button(phone.page.getByRole('dialog'), t('driver.runSheet.close')).click();
    await phone.see(t('owner.trip.stopUnsent'));
    await auditScreen(phone, named('owner-trip-stop-unsent'));

    await phone.setOffline(false);
    await phone.see(t('owner.trip.pausedUntil.loads_stopped'));
    expect(await phone.text(t('common.tripStatus.departed')).count()).toBe(0);
    expect(await phone.text(t('owner.trip.editSpace')).count()).toBe(0);
    await auditScreen(phone, named('owner-trip-stopped'));
    await phone.open(`trip-form?tripId=${trip.id}`);
    await phone.see(t('owner.trip.notEditable'));
    await phone.tap(t('owner.trip.open'));

    await phone.tap(t('owner.trip.takeLoads'));
    await phone.see(new RegExp(`^${t('common.tripStatus.open')}$`));
    expect((await bookShared(await server.signIn(), trip)).status).toBe('confirmed');
  });

  test('an owner who does not drive opens a hire from its message, and sees who has it', async () => {
    const { owner, driver } = await hiredCrew(server, LASALGAON);
    const farmer = await server.signIn({ name: 'Test farmer' });
    const hire = await requestFixed(server, farmer);
    await farmer.post(`/offers/${(await quote(driver, hire)).id}/accept`, {});
    const phone = await openPhone({ as: owner, path: 'inbox', ...reader });
    const { t } = phone;
    await phone.text(hire.ref).first().click();
    expect(await phone.byId('crew').innerText()).toContain('Hired driver');
    expect(await phone.button(t('driver.job.advance.picked_up')).count()).toBe(0);
    await auditScreen(phone, named('owner-job'));

    await farmer.post(`/bookings/${hire.id}/cancel`);
    await phone.see(t('booking.ended.customer'));
    expect(await phone.button(t('driver.job.release')).count()).toBe(0);
  });
});

test('a trip whose hours a fixed hire has taken says so, until the hire is cancelled', async () => {
  const owner = await carrier(server, { base: LASALGAON });
  const trip = await publishTrip(server, owner);
  const farmer = await server.signIn();
  const hire = await requestFixed(server, farmer);
  await farmer.post(`/offers/${(await quote(owner, hire)).id}/accept`, {});
  const phone = await openPhone({ as: owner, role: 'owner', path: `trips/${trip.id}` });
  await phone.see('Blocked by other work');
  expect(await phone.text(/^Open$/).count()).toBe(0);
  await phone.listening;
  await farmer.post(`/bookings/${hire.id}/cancel`);
  await phone.see(/^Open$/);
});

test('a trip that has carried a load cannot be cancelled, and changes only its space', async () => {
  const { driver: owner, trip, booking } = await confirmedLoad(server);
  const phone = await openPhone({ as: owner, role: 'owner', path: `trips/${trip.id}` });
  await phone.button('Cancel trip').waitFor();
  await phone.listening;
  await advance(owner, booking, 'delivered');
  await phone.see('A load has been picked up, so the trip cannot be cancelled.');
  await phone.gone(/^1 load$/);
  expect(await phone.button('Cancel trip').count()).toBe(0);
  await phone.tap(/^Change the space/);
  await phone.see('its route, time and rate are fixed');
  expect(await phone.page.getByRole('textbox').count()).toBe(1);
});

test('with no network, a cancelled trip offers no pickup, and a pickup ends Cancel trip', async () => {
  async function openedOffline() {
    const { driver: owner, trip } = await confirmedLoad(server);
    const phone = await openPhone({ as: owner, role: 'owner', path: `trips/${trip.id}` });
    await phone.button('Cancel trip').waitFor();
    await phone.setOffline(true);
    return phone;
  }
  const cancelling = await openedOffline();
  await cancelling.tap('Cancel trip');
  await button(cancelling.page.getByRole('dialog'), 'Cancel trip').click();
  await cancelling.tap('Open run sheet');
  await cancelling.byId('load').waitFor();
  expect(await cancelling.button(/^(Mark picked up|Release)$/).count()).toBe(0);

  const loading = await openedOffline();
  await loading.tap('Open run sheet');
  await pickUp(loading.page);
  await loading.see('Not sent yet: Picked up');
  await loading.tap('Back');
  await loading.see('A load has been picked up, so the trip cannot be cancelled.');
});

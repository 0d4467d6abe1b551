import { expect, test } from 'vitest';
import { addOnions, openHire, seeStatus } from '../steps/customer';
import { cancelOpenBooking, loseNetwork } from '../steps/offline';
import { atItemEntry, cardOf, searchFor, submitBooking } from '../steps/shared-hire';
import { appForFile, auditScreen, bookShared, confirmedLoad, READERS } from '../support';

const app = await appForFile();
const { server, openPhone } = app;

test('with no network she cancels 400 kg of a 500 kg trip, and books 450 kg in its place', async () => {
  const { phone, trip, bookings } = await atItemEntry(app, { capacityKg: 500 });
  await addOnions(phone, '8');
  await submitBooking(phone);
  await phone.tap('Back');
  await openHire(phone, 'shared');
  await phone.see('100 kg free');
  await phone.tap('Back');

  await loseNetwork(phone);
  await phone.byId('booking-card').click();
  await cancelOpenBooking(phone);
  await phone.see('Your cancellation waits to be sent');
  await phone.tap('Back');
  expect(await phone.byId('booking-card').innerText()).toContain('Your cancellation waits');
  await openHire(phone, 'shared');
  await searchFor(phone, '450');
  await cardOf(phone, trip).filter({ hasText: '450 kg' }).click();
  await addOnions(phone, '9');
  await phone.tap('Submit booking');
  await seeStatus(phone, 'Pending');

  await phone.setOffline(false);
  await seeStatus(phone, 'Confirmed');
  const outcomes = (await bookings()).map(
    ({ weightKg, status }: { weightKg: number; status: string }) => `${weightKg} ${status}`,
  );
  expect(outcomes.sort()).toEqual(['400 cancelled', '450 confirmed']);
});

test.each(READERS)(
  "another load's breakdown shows on hers until the trip resumes, in $language",
  async (reader) => {
    const { driver, trip, farmer } = await confirmedLoad(server);
    const other = await bookShared(await server.signIn(), trip);
    const phone = await openPhone({ as: farmer, ...reader });
    await phone.listening;
    await driver.post(`/bookings/${other.id}/release`, { reason: 'breakdown' });
    await phone
      .byId('booking-card')
      .filter({ hasText: phone.t('booking.brokenDown') })
      .click();
    await phone.see(phone.t('booking.brokenDownNext'));
    await auditScreen(phone, `broken-down-${reader.language}`);
    await driver.post(`/trips/${trip.id}/resume`);
    await phone.gone(phone.t('booking.brokenDownNext'));
  },
);

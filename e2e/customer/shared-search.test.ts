import { DAY_MS } from '@rural-cargo/shared';
import { expect, test } from 'vitest';
import { pickPlace, startJourney } from '../steps/customer';
import { searchFor } from '../steps/shared-hire';
import { appForFile, auditScreen, bookShared, carrier, publishTrip, READERS } from '../support';

const { server, openPhone } = await appForFile();

const JOURNEYS: Record<string, [string, string]> = {
  en: ['Lasalgaon', 'Nashik'],
  mr: ['लासलगाव', 'नाशिक'],
};

test.each(READERS)('an empty search names its true cause in $language', async (reader) => {
  const phone = await openPhone({ as: await server.signIn(), ...reader });
  const { t } = phone;
  const kg = (value: number) => t('common.kg', { value });
  await startJourney(phone, 'shared', JOURNEYS[reader.language]);
  await searchFor(phone, '900');
  await phone.see(t('load.search.none'));

  const driver = await carrier(server);
  const trip = await publishTrip(server, driver);
  await searchFor(phone, '800');
  await phone.see(t('load.search.noRoom', { weight: kg(800), most: kg(500) }));
  await auditScreen(phone, `search-no-room-${reader.language}`);
  await phone.tap(t('load.search.sendLess', { weight: kg(500) }));
  await phone.byId('match').waitFor();

  await bookShared(await server.signIn(), trip, 500);
  await searchFor(phone, '100');
  await phone.see(t('load.search.full'));
  await driver.post(`/trips/${trip.id}/cancel`);
});

test('a village and its own market lead to a fixed hire', async () => {
  const phone = await openPhone({ as: await server.signIn(), path: 'shared-hire' });
  await pickPlace(phone, 'pickup', 'Lasalgaon Market');
  await pickPlace(phone, 'drop', 'Lasalgaon Market');
  await phone.see('This is the same as the pickup.');

  await phone.byId('pickup').click();
  await phone.field(phone.t('places.search')).fill('Lasalgaon');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Lasalgaon(?! Market)/ })
    .first()
    .click();
  await phone.see('These two places are too close for a passing vehicle.');
  await phone.tap('Try Fixed hire');
  await expect.poll(() => phone.byId('drop').innerText()).toContain('Lasalgaon Market');
});

// Last, because it moves the clock.
test('a search whose date has passed says that it is now for today', async () => {
  const farmer = await server.signIn();
  const booking = await bookShared(farmer, await publishTrip(server, await carrier(server)));
  await farmer.post(`/bookings/${booking.id}/cancel`);
  const phone = await openPhone({ as: farmer });
  const bookAgain = async () => {
    await phone.open(`bookings/${booking.id}`);
    await phone.tap('Book again');
    await phone.byId('pickup').waitFor();
  };
  const isChosen = (name: string) => phone.page.getByRole('radio', { name }).isChecked();
  await bookAgain();
  expect([await isChosen('Tomorrow'), await phone.text('has passed').count()]).toEqual([true, 0]);

  server.clock.advance(3 * DAY_MS);
  await bookAgain();
  await phone.see(/^\d+ \w+( \d+)? has passed, so this search is for today\.$/);
  expect(await isChosen('Today')).toBe(true);
  await auditScreen(phone, 'search-date-passed');
  await phone.choose('Tomorrow');
  await phone.gone('has passed');
});

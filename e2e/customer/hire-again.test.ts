import { DAY_MS } from '@rural-cargo/shared';
import { expect, test } from 'vitest';
import { createFormats } from '../../apps/mobile/src/i18n/format';
import { addOnions, itemBox, openHire, pickTime, startJourney } from '../steps/customer';
import { askDirectly, ownDistrict, seeChosen, upcoming } from '../steps/hire';
import {
  advance,
  appForFile,
  auditScreen,
  daysFromNow,
  onions,
  READERS,
  type Phone,
} from '../support';

const { server, openPhone } = await appForFile();

const seeNoTime = (phone: Phone) =>
  phone.button(`${phone.t('customer.journey.time')}, ${phone.t('form.chooseTime')}`).waitFor();

test.each([
  ['Find another vehicle', 'release', { reason: 'other' }],
  ['Book again', 'cancel', undefined],
])('"%s" keeps tomorrow 16:00, the load, the note and the type', async (label, end, body) => {
  const district = ownDistrict(server);
  const [farmer, driver] = [await server.signIn(), await district.driver('Driver 1', 'truck')];
  const pickupAt = daysFromNow(server, 1, '16:00');
  const hire = await district.hire(farmer, driver, { pickupAt, note: 'Second gate' });
  await (body ? driver : farmer).post(`/bookings/${hire.id}/${end}`, body);

  const phone = await openPhone({ as: farmer, path: `bookings/${hire.id}/offers` });
  expect(await phone.byId('offer').innerText()).toMatch(
    body ? /Cancelled.*booking was released/s : /Cancelled.*booking was cancelled/s,
  );
  await phone.tap(label);
  await phone.button('Time, 4:00 pm').waitFor();
  await phone.tap('Send request');
  await phone.see('Waiting for drivers.');
  expect(await upcoming(farmer)).toMatchObject([
    {
      pickup: hire.pickup,
      drop: hire.drop,
      pickupAt,
      note: 'Second gate',
      items: onions(400),
      request: { vehicleType: 'truck' },
    },
  ]);
});

test.each(READERS)('a time that has passed is asked for again, in $language', async (reader) => {
  const district = ownDistrict(server);
  const [farmer, driver] = [await server.signIn(), await district.driver('Driver 2')];
  const hire = await district.hire(farmer, driver);
  await advance(driver, hire, 'delivered');
  server.clock.advance(2 * DAY_MS);

  const phone = await openPhone({ as: farmer, path: `bookings/${hire.id}`, ...reader });
  const { t } = phone;
  const format = createFormats(reader.language, () => +server.clock.now());
  const seePrice = t('customer.request.seePrice', { name: 'Driver 2' });
  await phone.tap(t('customer.detail.driverAgain'));
  await phone.see(t('customer.journey.passed', { when: format.dayTime(hire.pickupAt) }));
  await seeNoTime(phone);
  await phone.tap(seePrice);
  await phone.see(t('form.checkFields'));
  await auditScreen(phone, `hire-time-passed-${reader.language}`);

  await phone.choose(t('calendar.tomorrow'));
  await pickTime(phone, 'evening', '5:00');
  await phone.tap(seePrice);
  await askDirectly(phone, 'Driver 2');
  await phone.byId('direct-request').waitFor();
  expect(await upcoming(farmer)).toMatchObject([{ pickupAt: daysFromNow(server, 1, '17:00') }]);
});

test('a draft keeps its time while that is ahead, and then only its load', async () => {
  const phone = await openPhone({ as: await server.signIn() });
  await startJourney(phone, 'fixed');
  await addOnions(phone, '8');
  await phone.page.waitForFunction(() => /quantity\W+8\W/.test(JSON.stringify(localStorage)));
  await phone.open('fixed-hire');
  await phone.button('Time, 6:00 am').waitFor();
  await seeChosen(phone, 'Tomorrow');

  server.clock.advance(2 * DAY_MS);
  await phone.open();
  await phone.see('No trips yet.');
  await openHire(phone, 'fixed');
  await phone.see('The earlier time has passed (Yesterday, 6:00 am).');
  await seeNoTime(phone);
  expect(await itemBox(phone, 'quantity').inputValue()).toBe('8');
});

test('a new form, and one filled from an empty search, have no time until it is chosen', async () => {
  const phone = await openPhone({ as: await server.signIn() });
  await openHire(phone, 'fixed');
  await seeNoTime(phone);
  await phone.tap('Back');

  await startJourney(phone, 'shared', ['Baramati', 'Pune']);
  await phone.tap('Try Fixed hire');
  await seeNoTime(phone);
  await seeChosen(phone, 'Tomorrow');
});

test('a load goes from a village to its own market, but not to the same village', async () => {
  const farmer = await server.signIn();
  const phone = await openPhone({ as: farmer });
  const pickLasalgaon = async (field: 'pickup' | 'drop', row: RegExp) => {
    await phone.byId(field).click();
    await phone.field(phone.t('places.search')).fill('Lasalgaon');
    await phone.page.getByRole('dialog').getByRole('button', { name: row }).first().click();
  };
  const village = /^Lasalgaon, /;
  await startJourney(phone, 'fixed');
  await pickLasalgaon('pickup', village);
  await pickLasalgaon('drop', village);
  await addOnions(phone, '8');
  await phone.tap('Send request');
  await phone.see('This is the same as the pickup.');

  await pickLasalgaon('drop', /^Lasalgaon Market/);
  await phone.tap('Send request');
  await phone.see('Waiting for drivers.');
  const [{ pickup, drop, request }] = await upcoming(farmer);
  expect([drop.lat, drop.lng, request.roadKm]).toEqual([pickup.lat, pickup.lng, 2]);
});

import { expect, test } from 'vitest';
import { addOwnVehicle, publishTripOnScreen } from '../steps/owner';
import {
  appForFile,
  auditScreen,
  bookShared,
  carrier,
  confirmedLoad,
  daysFromNow,
  LASALGAON,
  NASHIK,
  publishTrip,
  READERS,
} from '../support';

const { server, openPhone } = await appForFile();

test('a new owner goes from nothing to a published trip', async () => {
  const owner = await server.signIn({ roles: ['owner'] });
  const phone = await openPhone({ as: owner });
  await phone.see('Three steps to your first load');
  await addOwnVehicle(phone, 'mh-15 ab १२३४');
  const route = { from: 'Lasalgaon', to: 'Pune', via: ['Sangamner', 'Niphad'] };
  await publishTripOnScreen(phone, { ...route, ratePerKg: '1.5 ' });
  await phone.see('0 of 1,000 kg booked');

  expect((await owner.get('/trips')).items).toMatchObject([
    {
      vehicle: { regNo: 'MH15AB1234' },
      driverId: owner.id,
      via: [{ label: 'Niphad' }, { label: 'Sangamner' }],
      departAt: daysFromNow(server, 1, '06:00'),
      ratePerKg: 1.5,
    },
  ]);
});

test('a booked trip changes only its space, and cancelling it releases the booking', async () => {
  const { driver: owner, trip, farmer, booking } = await confirmedLoad(server);
  const phone = await openPhone({ as: owner, role: 'owner', path: `trips/${trip.id}` });
  await phone.tap(/^Change the space/);
  await phone.see('its route, time and rate are fixed');
  expect(await phone.page.getByRole('textbox').count()).toBe(1);
  await phone.field('Space to offer').fill('800');
  await phone.tap('Save changes');
  await phone.see('Trip saved.');
  await phone.see('100 of 800 kg booked');

  await phone.tap('Cancel trip');
  await phone.see('1 booking will be released');
  await phone.page.getByRole('button', { name: 'Cancel trip' }).last().click();
  await phone.see(/^Cancelled$/);
  expect((await farmer.get(`/bookings/${booking.id}`)).status).toBe('cancelled');
});

test('a trip written across a restart and refused after a spell offline opens again, filled', async () => {
  const owner = await carrier(server);
  const trip = await publishTrip(server, owner);
  const path = `trip-form?tripId=${trip.id}&reuse=same`;
  const phone = await openPhone({ as: owner, role: 'owner', path });
  await phone.tap('Reverse');
  await phone.choose('Tomorrow');
  await phone.field('Rate per kg').fill('2.25');
  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).toMatch('2.25');
  await phone.page.reload();
  await phone.button('From: Nashik').waitFor();

  await phone.setOffline(true);
  await phone.tap('Publish trip');
  await phone.byId('pending-notice').waitFor();
  await phone.setOffline(false);
  await phone.see('The vehicle has another trip in those hours.');
  await phone.tap('Open the form again');
  await phone.button('From: Nashik').waitFor();
  expect(await phone.field('Rate per kg').inputValue()).toBe('2.25');
});

/** Two Mondays, of which the first is booked. */
async function bookedSchedule() {
  const owner = await carrier(server);
  const { id } = await owner.post('/schedules', {
    vehicleId: owner.vehicle.id,
    origin: LASALGAON,
    destination: NASHIK,
    weekdays: [1],
    departTime: '04:00',
    capacityKg: 500,
    ratePerKg: 2,
  });
  await bookShared(await server.signIn(), (await owner.get('/trips')).items[0]);
  return { owner, id };
}

test('a paused schedule keeps its booked trip, and resumes at a new rate', async () => {
  const { owner, id } = await bookedSchedule();
  const phone = await openPhone({ as: owner, role: 'owner', path: `schedules/${id}` });
  const rates = async () =>
    (await phone.byId('trip-card').allInnerTexts()).map((card) => /₹\d/.exec(card)?.[0]).sort();
  await expect.poll(rates).toEqual(['₹2', '₹2']);

  await phone.tap('Pause');
  await phone.page.getByRole('button', { name: 'Pause' }).last().click();
  await expect.poll(rates).toEqual(['₹2']);

  await phone.tap('Edit');
  await phone.choose('₹3');
  await phone.tap('Save schedule');
  await phone.tap('Resume');
  await expect.poll(rates).toEqual(['₹2', '₹3']);
});

test.for(READERS)(
  'a schedule deleted offline leaves only its booked trip, in $language',
  async (reader) => {
    const { owner } = await bookedSchedule();
    const phone = await openPhone({ as: owner, role: 'owner', path: 'schedules', ...reader });
    const { t } = phone;
    await phone.byId('schedule-card').click();
    await phone.byId('trip-card').first().waitFor();
    await phone.setOffline(true);
    await phone.tap(t('owner.schedule.delete'));
    await phone.see(t('owner.schedule.deleteEffect'));
    await auditScreen(phone, `owner-delete-schedule-${reader.language}`);
    await phone.tap(t('common.delete'));
    await phone
      .byId('schedule-card')
      .filter({ hasText: t('common.pending') })
      .click();
    await phone.byId('pending-notice').waitFor();
    expect(await phone.button(t('owner.schedule.pause')).count()).toBe(0);

    await phone.setOffline(false);
    await phone.see(t('owner.schedule.gone'));
    await phone.tap(t('owner.schedules.title'));
    await phone.see(t('owner.schedules.empty'));
    await phone.open('trips');
    await expect.poll(() => phone.byId('trip-card').count()).toBe(1);
    await phone.byId('trip-card').click();
    await phone.see(t('owner.trip.again'));
    expect(await phone.text(t('owner.trip.weeklyHint')).count()).toBe(0);
  },
);

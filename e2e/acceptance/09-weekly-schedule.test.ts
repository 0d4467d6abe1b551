import { expect, test } from 'vitest';
import { createScheduleOnScreen } from '../steps/owner';
import { appForFile, carrier } from '../support';

const { server, openPhone } = await appForFile();

test('acceptance check 9: a schedule for Monday and Thursday makes 4 trips in the next 14 days', async () => {
  // A Wednesday.
  server.clock.set('2031-03-05T12:00:00+05:30');
  const phone = await openPhone({ as: await carrier(server), role: 'owner' });
  const days = async () =>
    (await phone.byId('trip-card').allInnerTexts()).map((card) => card.split('\n')[0]);
  const fourTrips = ['Tomorrow', 'Mon, 10 Mar', 'Thu, 13 Mar', 'Mon, 17 Mar'].map(
    (day) => `${day}, 6:00 am`,
  );

  await phone.menu('Weekly schedules');
  const offering = { from: 'Lasalgaon', to: 'Nashik', ratePerKg: '2' };
  await createScheduleOnScreen(phone, offering, ['Thu', 'Mon']);
  // Tall enough for the list to draw every card.
  await phone.page.setViewportSize({ width: 360, height: 1600 });
  await expect.poll(days).toEqual(fourTrips);

  await phone.tap('Back');
  await phone.menu('Trips');
  await expect.poll(days).toEqual(fourTrips);
});

import { indiaTime } from '@rural-cargo/shared';
import { expect, it } from 'vitest';
import { pickUp } from '../steps/driver';
import { appForFile, confirmedLoad } from '../support';

const { server, openPhone } = await appForFile();

it('acceptance check 6: a pickup sends a push and an SMS, and shows on the timeline', async () => {
  const { driver, farmer, booking } = await confirmedLoad(server);
  const [atWheel, atFarm] = await Promise.all([
    openPhone({ as: driver, role: 'driver', path: `jobs/${booking.id}` }),
    openPhone({ as: farmer, path: `bookings/${booking.id}` }),
  ]);
  const step = atFarm.byId('stage-picked_up');
  expect(await step.getAttribute('aria-label')).toBe('Picked up, Not yet');

  await atFarm.listening;
  await pickUp(atWheel.page);
  const message = `Booking ${booking.ref}: your goods have been picked up.`;
  await atFarm.see(message);
  await expect
    .poll(() => server.sentSms)
    .toContainEqual(
      expect.objectContaining({ to: farmer.phone, text: expect.stringContaining(message) }),
    );

  const { events } = await farmer.get(`/bookings/${booking.id}`);
  const [hour, minute] = indiaTime(Date.parse(events.at(-1).at)).split(':');
  await expect.poll(() => step.innerText()).toContain(`${Number(hour) % 12 || 12}:${minute}`);
  await atWheel.button('Mark in transit').waitFor();
});

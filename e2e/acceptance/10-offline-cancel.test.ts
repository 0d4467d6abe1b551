import { expect, test } from 'vitest';
import { cancelOpenBooking, loseNetwork, savedOnPhone } from '../steps/offline';
import { appForFile, confirmedLoad } from '../support';

const { server, openPhone } = await appForFile();

test.each([
  ['', false],
  [', also after a reload while offline', true],
])(
  'acceptance check 10: a cancellation made offline is pending, then frees the kg%s',
  async (_, reloads) => {
    const { farmer, driver, trip, booking } = await confirmedLoad(server);
    const freeKg = async () => (await driver.get(`/trips/${trip.id}`)).freeKg;
    const phone = await openPhone({ as: farmer, serviceWorker: reloads });
    await savedOnPhone(phone, booking.id);
    if (reloads) await phone.keptForOffline();
    await loseNetwork(phone);

    await phone.byId('booking-card').click();
    await cancelOpenBooking(phone);
    await phone.see('1 waiting to send');
    if (reloads) await phone.page.reload();

    const hero = phone.byId('booking-hero');
    await hero.getByText('Pending').waitFor();
    await phone.see('You are offline');
    await phone.see(/^Last updated/);
    expect(await hero.innerText()).not.toMatch(/Confirmed|Cancelled/);
    expect(await freeKg()).toBe(400);

    await phone.setOffline(false);
    await hero.getByText('Cancelled').waitFor();
    await phone.byId('offline-banner').waitFor({ state: 'detached' });
    expect(await freeKg()).toBe(500);
    expect(phone.errors).toEqual([]);
  },
);

import type { Person } from '../../../../api/test/support/client';
import { prepareEmbedded } from '../../../../api/test/support/engines';
import * as make from '../../../../api/test/support/fixtures';
import { startServer } from '../../../../api/test/support/server';

const { engine, stop } = await prepareEmbedded();
const server = await startServer(engine);
process.once('disconnect', () => void server.close().finally(stop));

const farmer = await server.signIn({ name: 'Test farmer' });
const driver = await make.carrier(server, {
  base: make.LASALGAON,
  vehicle: { regNo: 'MH15AB1234' },
});
const trip = await make.publishTrip(server, driver);
const load = await make.bookShared(farmer, trip);
const request = await make.requestFixed(server, farmer, { pickupAt: make.daysFromNow(server, 2) });
await make.quote(driver, request, 1750);
await driver.post('/schedules', {
  vehicleId: driver.vehicle.id,
  weekdays: [1, 4],
  departTime: '18:00',
  origin: make.OZAR,
  destination: make.PIMPALGAON,
  capacityKg: 800,
  ratePerKg: 3,
});

const marathiFarmer = await server.signIn({ language: 'mr' });
const southward = await make.publishTrip(server, await make.carrier(server), {
  origin: make.PUNE,
  departAt: make.daysFromNow(server, 9),
});
await make.bookShared(marathiFarmer, southward);

const sessionOf = async (person: Person) => ({
  token: person.token,
  user: await person.get('/me'),
});

process.send?.(
  JSON.stringify({
    url: server.url,
    farmer: await sessionOf(farmer),
    marathiFarmer: await sessionOf(marathiFarmer),
    driver: await sessionOf(driver),
    tripId: trip.id,
    loadId: load.id,
    requestId: request.id,
    search: { pickup: make.LASALGAON, drop: make.NASHIK, departAt: trip.departAt },
  }),
);

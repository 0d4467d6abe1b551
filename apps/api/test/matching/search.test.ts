import { expect, test } from 'vitest';
import { serverForFile } from '../support/file-server';
import { journey, LASALGAON, NASHIK } from '../support/fixtures';
import { addTrip } from './rows';

const server = await serverForFile();
server.clock.set('2027-03-01T05:00:00+05:30');
const farmer = await server.signIn();

test('finds a trip', async () => {
  const trip = await addTrip(server.ctx, [LASALGAON, NASHIK], '2027-03-02T06:00:00+05:30');
  const search = (date: string) =>
    farmer.get('/trips/search', { ...journey(LASALGAON, NASHIK), date });
  expect((await search('2027-03-02')).items).toMatchObject([{ id: trip.id, freeKg: 500 }]);
  expect((await search('2027-03-01')).nearestDates).toEqual(['2027-03-02']);
});

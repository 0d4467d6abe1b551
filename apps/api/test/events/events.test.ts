import { ROLES } from '@rural-cargo/shared';
import { expect, test } from 'vitest';
import { EVENTS } from '../../src/notifications/events';
import { connect } from '../support/client';
import { serverForFile } from '../support/file-server';
import { confirmedLoad } from '../support/fixtures';
import { DOCUMENTED } from './documented-table';
import { newCast, SCENES, type Scene, type Who } from './scenes';

const server = await serverForFile();
const EVERYONE: Who[] = ['customer', 'driver', 'owner', 'other'];

/** What the documented table says of a scene. */
function promised({ events, by }: Scene) {
  return events.flatMap((entry) => {
    const [event, standIns] = typeof entry === 'string' ? [entry] : entry;
    return ROLES.flatMap((party) => {
      const cell = DOCUMENTED.get(event)![party]!;
      const who = standIns?.[party] === undefined ? party : standIns[party];
      if (!cell || !who || (who === by && !cell.endsWith('*'))) return [];
      const channels = cell.startsWith('SMS') ? ['push', 'sms'] : ['push'];
      return channels.map((channel) => ({
        event,
        party,
        who,
        channel,
        kind: EVENTS[event][party],
      }));
    });
  });
}

test('the documented table is the one in the code, and the scenes reach every cell of it', () => {
  const cells = (has: (event: string, party: string) => unknown, events: Iterable<string>) =>
    [...events]
      .flatMap((event) =>
        ROLES.filter((party) => has(event, party)).map((party) => `${event} ${party}`),
      )
      .sort();
  const documented = cells((event, party) => DOCUMENTED.get(event)![party], DOCUMENTED.keys());
  expect(
    cells((event, party) => party in EVENTS[event as keyof typeof EVENTS], Object.keys(EVENTS)),
  ).toEqual(documented);
  const reached = SCENES.flatMap(promised).map(({ event, party }) => `${event} ${party}`);
  expect([...new Set(reached)].sort()).toEqual(documented);
});

test.each(SCENES)('$name tells those whom the table names, and nobody else', async (scene) => {
  const cast = await newCast(server);
  const made = await scene.before?.(cast);
  const whoIs = new Map(EVERYONE.map((who) => [cast[who].id, who]));
  const stored = () =>
    server.ctx.db
      .selectFrom('notifications')
      .selectAll()
      .where('userId', 'in', [...whoIs.keys()])
      .execute();
  const earlier = new Set((await stored()).map(({ id }) => id));
  await scene.act(cast, made);

  const sent = (await stored()).filter(({ id }) => !earlier.has(id));
  expect(
    sent
      .map(
        ({ userId, role, kind, channel }) => `${whoIs.get(userId!)} as ${role}: ${kind} ${channel}`,
      )
      .sort(),
  ).toEqual(
    promised(scene)
      .map(({ who, party, kind, channel }) => `${who} as ${party}: ${kind} ${channel}`)
      .sort(),
  );
  for (const { text } of sent) expect(text).not.toMatch(/{}|  |undefined/);
});

test("a push names its trip and the reader's part, and his open screens are told to follow", async () => {
  const { driver, publish } = await newCast(server);
  const { socket, events } = await connect(driver);
  const { id } = await publish();
  await expect
    .poll(() => events('notification:new'))
    .toContainEqual(expect.objectContaining({ topic: 'trip', tripId: id, role: 'driver' }));
  await expect.poll(() => events('fleet:update')).not.toEqual([]);
  socket.close();
});

test('an owner who drives hears once, and not of his own acts', async () => {
  const { driver } = await confirmedLoad(server);
  expect((await driver.get('/notifications', { channel: 'push' })).items).toMatchObject([
    { role: 'driver', text: expect.stringContaining('a new load') },
  ]);
});

test.each([{ regNo: 'MTV 4522' }, { type: 'truck' }])(
  'a vehicle changed to %o gets a new proforma',
  async (change) => {
    const { customer, owner, path, load } = await newCast(server);
    const before = await load();
    await owner.patch(path, { presetRatePerKm: 30 });
    expect(await customer.get(`/bookings/${before.id}`)).toEqual(before);
    await owner.patch(path, change);
    const after = await customer.get(`/bookings/${before.id}`);
    expect(after.version).toBeGreaterThan(before.version);
    expect(after.invoices.at(-1).number).not.toBe(before.invoices[0].number);
  },
);

import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { tell, type EventOf } from '../src/notifications/telling.service';
import { transact } from '../src/platform/context';
import { SmsRefused, type Sms } from '../src/platform/sms/gateway';
import { connect, type Person } from './support/client';
import { serverForFile } from './support/file-server';

let answer: () => Promise<void>;
const taken: Sms[] = [];
const server = await serverForFile({
  env: { LOG_LEVEL: 'silent' },
  sms: {
    async send(sms) {
      if (sms.urgent) return;
      await answer();
      taken.push(sms);
    },
  },
});
beforeEach(() => void (answer = async () => undefined));

const about = { bookingId: randomUUID(), subject: '100042' };
const queue = (event: EventOf<'booking'>, to: string[], smsTo?: string[]) =>
  transact(server.ctx, async (tx) =>
    tell(tx, event, { customer: to, driver: to }, { ...about, smsTo }),
  );
const textsTo = (person: Person) =>
  taken.filter(({ to }) => to === person.phone).map(({ text }) => text);
const inbox = async (person: Person, channel?: string) =>
  (await person.get('/notifications', { channel })).items;
const soon = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000 });
const smsIs = (person: Person, status: string) =>
  soon(async () => expect(await inbox(person, 'sms')).toMatchObject([{ status }]));

test("a stage goes by push and SMS in the reader's language", async () => {
  const farmer = await server.signIn({ language: 'mr' });
  const { events, socket } = await connect(farmer);
  await queue('picked_up', [farmer.id, farmer.id]);
  await smsIs(farmer, 'sent');
  const text = 'बुकिंग 100042: माल गाडीत भरला.';
  expect(taken).toContainEqual({
    to: farmer.phone,
    template: 'picked_up.mr',
    text: `${text} -Rural Cargo`,
  });
  const pushes = await inbox(farmer, 'push');
  expect(pushes).toMatchObject([{ text, bookingId: about.bookingId, status: 'sent', read: false }]);
  await soon(() => expect(events('notification:new')).toEqual(pushes));
  socket.close();
});

test("one write's messages reach a person in the order that they were queued", async () => {
  const farmer = await server.signIn();
  const refs = [100005, 100001, 100004, 100002, 100003];
  await transact(server.ctx, async (tx) => {
    for (const ref of refs)
      tell(tx, 'arrived', { customer: farmer.id }, { ...about, subject: String(ref) });
  });
  const inOrder = refs.map((ref) => expect.stringContaining(String(ref)));
  await soon(() => expect(textsTo(farmer)).toEqual(inOrder));
  const pushes: { text: string }[] = await inbox(farmer, 'push');
  expect(pushes.map(({ text }) => text).reverse()).toEqual(inOrder);
});

test('a change that is rolled back sends nothing', async () => {
  const farmer = await server.signIn();
  const failing = transact(server.ctx, async (tx) => {
    tell(tx, 'load_booked', { customer: farmer.id }, about);
    throw new Error('rolled back');
  });
  await expect(failing).rejects.toThrow('rolled back');
  await queue('cancelled', [farmer.id]);
  await smsIs(farmer, 'sent');
  expect(textsTo(farmer)).toEqual(['Booking 100042 is cancelled. -Rural Cargo']);
  expect(await inbox(farmer, 'push')).toHaveLength(1);
});

test('preferences and smsTo hold back extra SMS, but never a push or a stage', async () => {
  const [near, far, muted] = [await server.signIn(), await server.signIn(), await server.signIn()];
  await muted.patch('/me', {
    preferences: { requestSms: false, bookingSms: false, offerSms: false },
  });
  await queue('request_broadcast', [near.id, far.id, muted.id], [near.id, muted.id]);
  await queue('offer_lost', [near.id]);
  await queue('arrived', [muted.id]);
  await smsIs(near, 'sent');
  await smsIs(muted, 'sent');
  expect(textsTo(near)).toEqual([expect.stringContaining('New request')]);
  expect(textsTo(muted)).toEqual([expect.stringContaining('arrived')]);
  expect(await inbox(far)).toMatchObject([{ channel: 'push' }]);
  expect(await inbox(muted, 'push')).toHaveLength(2);
});

test('a gateway that hangs holds up no push', async () => {
  const farmer = await server.signIn();
  const { events, socket } = await connect(farmer);
  let release!: () => void;
  const hang = new Promise<void>((resolve) => (release = resolve));
  answer = vi.fn(() => hang);
  await queue('load_booked', [farmer.id]);
  await soon(() => expect(answer).toHaveBeenCalled());
  await queue('picked_up', [farmer.id]);
  await soon(() => expect(events('notification:new')).toHaveLength(2));
  expect(await inbox(farmer, 'sms')).toEqual([]);
  release();
  await soon(() => expect(textsTo(farmer)).toHaveLength(2));
  socket.close();
});

test('an SMS that fails is marked so, and only it is sent again, after a restart too', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  let calls = 0;
  answer = async () => void (calls++ > 0 && (await Promise.reject(new Error('No signal'))));
  await queue('request_broadcast', [first.id, second.id]);
  const statuses = async () =>
    [...(await inbox(first, 'sms')), ...(await inbox(second, 'sms'))].map((row) => row.status);
  await soon(async () => expect((await statuses()).sort()).toEqual(['failed', 'sent']));
  await server.restart(async () => void (answer = async () => undefined));
  await soon(async () => expect(await statuses()).toEqual(['sent', 'sent']));
  for (const person of [first, second]) {
    expect(textsTo(person)).toHaveLength(1);
    expect(await inbox(person)).toHaveLength(2);
  }
});

test('an SMS that the gateway refuses for good is not tried again', async () => {
  const farmer = await server.signIn();
  answer = () => Promise.reject(new SmsRefused('Barred number'));
  await queue('delivered', [farmer.id]);
  await smsIs(farmer, 'failed');
  const [{ id }] = await inbox(farmer, 'sms');
  const jobs = () => server.ctx.jobs.findJobs('send-sms', { data: { ids: [id] } });
  await soon(async () => expect(await jobs()).toMatchObject([{ state: 'completed' }]));
  expect(await inbox(farmer, 'push')).toMatchObject([{ status: 'sent' }]);
});

test('messages keep their order when the clock stands still or steps back', async () => {
  const farmer = await server.signIn();
  server.clock.set(new Date());
  for (const event of ['load_booked', 'picked_up', 'in_transit', 'arrived'] as const) {
    await queue(event, [farmer.id]);
  }
  server.clock.advance(-5000);
  await queue('delivered', [farmer.id]);
  const order = ['confirmed', 'picked up', 'on the way', 'arrived', 'delivered'].map((words) =>
    expect.stringContaining(words),
  );
  const pushes = (await inbox(farmer, 'push')).map(({ text }: Sms) => text);
  expect(pushes.reverse()).toEqual(order);
  await soon(() => expect(textsTo(farmer)).toEqual(order));
});

test('the inbox pages, and marks as read only what its reader has seen', async () => {
  const [driver, other] = [await server.signIn(), await server.signIn()];
  for (let n = 0; n < 23; n++) await queue('offer_lost', [driver.id, other.id]);
  const first = await driver.get('/notifications');
  expect(first.unread).toBe(23);
  const second = await driver.get('/notifications', { cursor: first.nextCursor });
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([20, 3, null]);
  await queue('offer_lost', [driver.id]);
  await driver.post('/notifications/read', { upTo: first.items[0].sentAt });
  expect((await driver.get('/notifications')).unread).toBe(1);
  expect((await other.get('/notifications')).unread).toBe(23);
});

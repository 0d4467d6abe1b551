import { DAY_MS, HOUR_MS, indiaDate, MINUTE_MS } from '@rural-cargo/shared';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { bestGuess, msSince } from '../../src/offline/queue/clock-reading';
import { device, resetDevice } from './stand-ins/device';

const START = Date.parse('2027-01-06T06:00:00+05:30');
const YEARS_MS = 17 * 365 * DAY_MS;
afterEach(() => void vi.restoreAllMocks());

/** The real clock store, on a phone whose clock is `errorMs` ahead of the truth. */
async function phoneWith(errorMs: number, stored?: object) {
  resetDevice('');
  if (stored) device.storage.set('clock', JSON.stringify({ state: stored, version: 0 }));
  let runMs = 0;
  vi.spyOn(Date, 'now').mockImplementation(() => phone.truth + errorMs);
  vi.spyOn(performance, 'now').mockImplementation(() => runMs);
  const phone = {
    truth: START,
    clock: null as unknown as typeof import('../../src/store/clock.store'),
    async restart() {
      vi.resetModules();
      runMs = 0;
      phone.clock = await import('../../src/store/clock.store');
      await phone.clock.useClock.persist.rehydrate();
    },
    hear: () => phone.clock.noteServerTime(phone.truth),
    sleep: (ms: number) => void (phone.truth += ms),
    run(ms: number) {
      phone.truth += ms;
      runMs += ms;
    },
    setError: (ms: number) => void (errorMs = ms),
    guess: () => bestGuess(phone.clock.readClock()),
  };
  await phone.restart();
  return phone;
}

type Phone = Awaited<ReturnType<typeof phoneWith>>;
type Step = (phone: Phone) => unknown;

const run =
  (hours: number): Step =>
  (phone) =>
    phone.run(hours * HOUR_MS);
const sleep =
  (hours: number): Step =>
  (phone) =>
    phone.sleep(hours * HOUR_MS);
const setError =
  (ms: number): Step =>
  (phone) =>
    phone.setError(ms);
const restart: Step = (phone) => phone.restart();
const corrected = setError(0);
const [SLOW, FAST] = [-5 * HOUR_MS, 5 * HOUR_MS];

/** How much later than the truth the server dates a tap. */
async function lateness(errorMs: number, before: Step[], after: Step[]) {
  const phone = await phoneWith(errorMs);
  phone.hear();
  for (const step of before) await step(phone);
  const [tap, tapped] = [phone.clock.readClock(), phone.truth];
  for (const step of after) await step(phone);
  phone.hear();
  return phone.truth - msSince(tap, phone.clock.readClock()) - tapped;
}

describe('a tap made offline', () => {
  test.each<[string, number, Step[], Step[]]>([
    ['is slow throughout', SLOW, [sleep(9), restart], [sleep(30), restart]],
    ['is slow, and corrected after it', SLOW, [run(1)], [run(1), corrected]],
    ['is slow, and corrected after a restart', SLOW, [sleep(9)], [restart, corrected, sleep(9)]],
    ['is slow, and corrected before it', SLOW, [sleep(1), corrected], [sleep(2), restart]],
    ['is fast, and corrected after it', FAST, [sleep(1)], [sleep(2), corrected, restart]],
    ['is fast, and corrected long after it', FAST, [run(1)], [sleep(9), corrected, restart]],
    ['is fast, and corrected before it', FAST, [sleep(9), corrected, restart], [sleep(9)]],
    ['is reset by years after it', 0, [sleep(1)], [setError(-YEARS_MS), restart, sleep(2)]],
    ['is reset by years before it', 0, [setError(-YEARS_MS), restart, sleep(1)], [sleep(2)]],
    ['is reset before it, and corrected', 0, [setError(-YEARS_MS), restart], [run(2), corrected]],
  ])('keeps its time when the clock %s', async (_, errorMs, before, after) => {
    expect(await lateness(errorMs, before, after)).toBe(0);
  });

  test('is dated when it arrives if nothing tells its time', async () => {
    const after = [sleep(2), corrected, restart];
    expect(await lateness(0, [setError(-YEARS_MS), restart], after)).toBe(2 * HOUR_MS);
  });

  test('is never dated early, wherever the one change of the clock falls', async () => {
    for (const errorMs of [SLOW, FAST, -YEARS_MS, YEARS_MS]) {
      for (const hours of [1, 9]) {
        const gap = [sleep(hours), restart];
        expect(await lateness(errorMs, [...gap, corrected], gap)).toBeGreaterThanOrEqual(0);
        expect(await lateness(errorMs, gap, [corrected, ...gap])).toBeGreaterThanOrEqual(0);
      }
    }
  });
});

describe('the time with no network', () => {
  test('does not go back with a clock that is reset, and is doubted until that is corrected', async () => {
    const phone = await phoneWith(0);
    phone.hear();
    phone.setError(-YEARS_MS);
    await phone.restart();
    phone.run(HOUR_MS);
    expect(phone.guess()).toEqual({ at: START + HOUR_MS, doubtful: true });
    expect(indiaDate(phone.clock.serverNow())).toBe('2027-01-06');

    phone.setError(0);
    expect(phone.guess()).toEqual({ at: phone.truth, doubtful: false });
  });

  test('follows a clock that was years out and is corrected', async () => {
    const phone = await phoneWith(-YEARS_MS);
    phone.hear();
    phone.sleep(DAY_MS);
    phone.setError(0);
    expect(phone.guess()).toEqual({ at: phone.truth, doubtful: false });
  });

  test('is doubted when the clock leaps years ahead, but not after three weeks away', async () => {
    const phone = await phoneWith(0);
    phone.hear();
    phone.sleep(21 * DAY_MS);
    expect(phone.guess()).toEqual({ at: phone.truth, doubtful: false });
    phone.setError(YEARS_MS);
    expect(phone.guess().doubtful).toBe(true);
    phone.hear();
    expect(phone.guess()).toEqual({ at: phone.truth, doubtful: false });
  });

  test('uses an offset that was stored with no server time', async () => {
    const phone = await phoneWith(SLOW, { offsetMs: -SLOW });
    expect(phone.guess()).toEqual({ at: START, doubtful: false });
  });
});

test.each<[string, Step]>([
  ['a restart', restart],
  ['sleep', sleep(1)],
  ['a change of the clock', setError(-MINUTE_MS)],
])('a reply is no longer recent after %s', async (_, step) => {
  const phone = await phoneWith(0);
  phone.hear();
  phone.run(HOUR_MS);
  expect(phone.clock.hasRecentReply()).toBe(true);
  await step(phone);
  expect(phone.clock.hasRecentReply()).toBe(false);
});

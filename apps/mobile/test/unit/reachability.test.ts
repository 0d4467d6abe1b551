import { afterEach, expect, test, vi } from 'vitest';
import { watchReachability } from '../../src/offline/reachability';
import { setOnline } from '../../src/store/connection.store';

const send = vi.hoisted(() => vi.fn());
vi.mock('../../src/services/client', () => ({ send }));
afterEach(() => void vi.useRealTimers());

test('a probe that fails after the watch has stopped starts no other', async () => {
  vi.useFakeTimers();
  const TIME_OUT_MS = 20_000;
  send.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, TIME_OUT_MS, { kind: 'unreachable' })),
  );
  const stop = watchReachability();
  setOnline(false);
  await vi.advanceTimersByTimeAsync(TIME_OUT_MS / 2);
  stop();
  await vi.advanceTimersByTimeAsync(10 * TIME_OUT_MS);
  expect(send).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});

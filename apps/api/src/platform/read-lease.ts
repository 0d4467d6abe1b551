import { setTimeout as sleep } from 'node:timers/promises';

/**
 * A server may answer from memory for this long after it last asked the database what had changed.
 * Every writer waits as long between its commit and its reply, so no acknowledged write is missed.
 */
export const READ_LEASE_MS = 2;

export async function outwaitReadLeases(): Promise<void> {
  const until = performance.now() + READ_LEASE_MS;
  // A timer can fire up to a millisecond early.
  while (performance.now() <= until) await sleep(1);
}

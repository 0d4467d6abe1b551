const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** Doubles with each failure in a row. The jitter keeps phones from returning all at once. */
export function backoffMs(failures: number): number {
  return Math.min(FIRST_MS * 2 ** failures, LONGEST_MS) * (0.75 + Math.random() / 4);
}

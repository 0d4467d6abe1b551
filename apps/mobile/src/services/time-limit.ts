import pTimeout from 'p-timeout';

/** The result, or null if it fails or is late. */
export function within<Result>(ms: number, work: Promise<Result>): Promise<Result | null> {
  return pTimeout(work, { milliseconds: ms }).catch(() => null);
}

export const HEADERS = {
  idempotencyKey: 'idempotency-key',
  /** How long a write waited on the phone. It dates the tap without trusting the phone's clock. */
  waitedMs: 'waited-ms',
  /** Epoch milliseconds, on every reply. A reply without it is not ours, whatever its status. */
  serverTime: 'server-time',
  /** On a read that `GET /changes` repeats. */
  polled: 'polled',
} as const;

import { expect, test } from 'vitest';
import { crashDrill } from '../support/crash-drill';

test('killed servers and a crashed database lose no acknowledged write and double none', async () => {
  const result = await crashDrill({ kills: 4, restarts: 1 });
  expect(result).toMatchObject({ lost: 0, doubled: 0, unsentMessages: 0, findings: [] });
  expect(result.bookings).toBeGreaterThan(0);
}, 600_000);

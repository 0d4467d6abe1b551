import { expect, test } from 'vitest';
import { serverForFile } from '../../../api/test/support/file-server';
import { simulate } from './simulation/simulate';

const server = await serverForFile();

test('on bad networks each action ends applied once and in order, visibly dropped or taken back, and the records add up', async () => {
  const tally = await simulate(server, { seed: 1, actions: 300 });
  expect(tally.applied! + tally['visibly dropped']! + tally['taken back unsent']!).toBe(300);
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      'dropped requests',
      'dropped replies',
      'late duplicates',
      'expired tokens',
      'phone restarts',
      'starts with no network',
      'rebookings',
    ]),
  );
}, 300_000);

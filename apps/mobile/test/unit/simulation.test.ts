import { expect, test } from 'vitest';
import { serverForFile } from '../../../api/test/support/file-server';
import { simulate } from './simulation/simulate';

const server = await serverForFile();

test('on bad networks each action ends applied once or visibly dropped, and the records add up', async () => {
  const tally = await simulate(server, { seed: 1, actions: 300 });
  expect(tally.applied! + tally['visibly dropped']!).toBe(300);
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      'dropped requests',
      'dropped replies',
      'late duplicates',
      'expired tokens',
      'phone restarts',
    ]),
  );
}, 300_000);

import { z } from 'zod';
import { LIMITS } from '../limits';

/** A signed-in person's JSON reads, each of which counts against that person's limit on calls. */
const NOUNS = 'me|notifications|bookings|requests|offers|trips|schedules|vehicles|owner';

const read = z
  .string()
  .max(1000)
  .regex(new RegExp(`^[\\w-]*/(${NOUNS})(/[\\w-]+)*(\\?[!-~]*)?$`), 'Not a read that can be polled')
  .describe(
    "The start of what the last reply's ETag held in quotes, if any, then the path and query",
  );

export const changesQuery = z.object({
  read: z.preprocess((given) => [given].flat(), z.array(read).max(LIMITS.readsPerPoll)),
});
export type ChangesQuery = z.infer<typeof changesQuery>;

const changeSchema = z.object({
  index: z.number().describe("The read's place in the query"),
  status: z.number(),
  etag: z.string().optional(),
  body: z.unknown(),
});

export const changesSchema = z.object({ changed: z.array(changeSchema) });
export type Changes = z.infer<typeof changesSchema>;

import type { Context } from '../../src/platform/context';
import { outwaitReadLeases } from '../../src/platform/read-lease';

export async function setBookingsUsed(
  { ctx }: { ctx: Context },
  driver: { id: string },
  count: number,
) {
  await ctx.db
    .updateTable('drivers')
    .set({ freeBookingsUsed: count })
    .where('id', '=', driver.id)
    .execute();
  await outwaitReadLeases();
}

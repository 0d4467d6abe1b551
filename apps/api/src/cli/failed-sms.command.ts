import { DAY_MS } from '@rural-cargo/shared';
import { Command, InvalidArgumentError } from 'commander';
import { usersById } from '../auth/users.service';
import { failedSms } from '../notifications/notifications.service';
import { shifted } from '../platform/clock';
import { follow, present } from '../platform/rows';
import { indiaDateTime, printLines } from './output';
import { describePerson } from './people';
import { withContext } from './with-context';

function parseDays(typed: string): number {
  if (!/^[1-9]\d{0,3}$/.test(typed))
    throw new InvalidArgumentError('Give a number from 1 to 9999.');
  return Number(typed);
}

export const failedSmsCommand = new Command('failed-sms')
  .description('List the SMS that the gateway has not taken, and why')
  .option('--days <days>', 'how far back to look', parseDays, 7)
  .action(({ days }: { days: number }) =>
    withContext(async (ctx) => {
      const rows = await failedSms(ctx, shifted(ctx.clock.now(), -days * DAY_MS));
      const readers = await usersById(ctx, present(rows.map(({ userId }) => userId)));
      const lines = rows.map(({ sentAt, userId, phone, failure, text }) =>
        [
          indiaDateTime(sentAt),
          describePerson(userId ? follow(readers, userId) : { name: '', phone }),
          failure,
          text,
        ].join(' | '),
      );
      printLines(lines, 'No SMS failed in that time.');
    }),
  );

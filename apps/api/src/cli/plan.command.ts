import { Command } from 'commander';
import { activatePlan } from '../fleet/allowance.service';
import { lockDriver } from '../fleet/drivers.service';
import { transact, type Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import { selectPlanRequests } from './lookups.sql';
import { printLines } from './output';
import { accountOf, describePerson, phoneArgument } from './people';
import { withContext } from './with-context';

async function listRequests(ctx: Context): Promise<void> {
  const lines = (await selectPlanRequests(ctx.db)).map(
    (row) =>
      `${describePerson(row)} asks for ${row.requestedPlanId}; ${row.freeBookingsUsed} bookings used`,
  );
  printLines(lines, 'No driver is waiting for a plan.');
}

async function activate(ctx: Context, phone: string, named: string | undefined): Promise<void> {
  const user = await accountOf(ctx, phone);
  const who = describePerson(user);
  if (!user.roles.includes('driver')) throw new OperatorError(`${who} is not a driver.`);
  const until = await transact(ctx, async (tx) => {
    const planId = named ?? (await lockDriver(tx, user.id)).requestedPlanId;
    if (planId) return activatePlan(tx, user.id, planId);
    const plans = ctx.config.PLANS.map(({ id }) => id).join(', ');
    throw new OperatorError(`${who} has not asked for a plan. Name one of: ${plans}.`);
  });
  console.log(`${who} has a plan until ${until}.`);
}

export const planCommand = new Command('plan').description("List and activate drivers' plans");

planCommand
  .command('requests')
  .description('List the drivers who have asked for a plan')
  .action(() => withContext(listRequests));

planCommand
  .command('activate')
  .description('Start a plan today, or when the running one ends')
  .addArgument(phoneArgument())
  .argument('[plan]', 'an id from PLANS; by default the one that the driver asked for')
  .action((phone: string, plan?: string) => withContext((ctx) => activate(ctx, phone, plan)));

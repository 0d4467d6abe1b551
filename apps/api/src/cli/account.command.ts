import { Command } from 'commander';
import { liveJobRefs } from '../erasure/erasure.service';
import { restoreAccount, suspendAccount } from '../erasure/standing.service';
import { transact, type Context } from '../platform/context';
import { accountOf, describePerson, phoneArgument } from './people';
import { withContext } from './with-context';

async function suspend(ctx: Context, phone: string): Promise<void> {
  const user = await accountOf(ctx, phone);
  await transact(ctx, (tx) => suspendAccount(tx, user.id));
  console.log(`${describePerson(user)} is suspended.`);
  const refs = await liveJobRefs(ctx, user.id);
  if (refs.length === 0) return;
  console.log(`Still live: ${refs.join(', ')}. To end one: rural-cargo booking close <ref>`);
}

async function restore(ctx: Context, phone: string): Promise<void> {
  const user = await accountOf(ctx, phone);
  await transact(ctx, (tx) => restoreAccount(tx, user.id));
  console.log(
    `${describePerson(user)} ${user.suspendedAt ? 'can sign in again' : 'was not suspended'}.`,
  );
}

export const accountCommand = new Command('account').description('Suspend or restore an account');

accountCommand
  .command('suspend')
  .description('Sign the person out and keep them out; their open requests and offers end')
  .addArgument(phoneArgument())
  .action((phone: string) => withContext((ctx) => suspend(ctx, phone)));

accountCommand
  .command('restore')
  .description('Lift a suspension')
  .addArgument(phoneArgument())
  .action((phone: string) => withContext((ctx) => restore(ctx, phone)));

import { formatPhone, parsePhone } from '@rural-cargo/shared';
import { Argument, InvalidArgumentError } from 'commander';
import { findUserByPhone, type UserRow } from '../auth/users.service';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import { printable } from './output';

export function phoneArgument(): Argument {
  return new Argument('<phone>', "the account's mobile number").argParser((typed) => {
    const phone = parsePhone(typed);
    if (!phone)
      throw new InvalidArgumentError('Give an Indian mobile number, in quotes if it has spaces.');
    return phone;
  });
}

export async function accountOf(ctx: Context, phone: string): Promise<UserRow> {
  const user = await findUserByPhone(ctx, phone);
  if (!user) throw new OperatorError(`No account has the number ${formatPhone(phone)}.`);
  return user;
}

export function describePerson({ name, phone }: Pick<UserRow, 'name' | 'phone'>): string {
  return phone ? `${printable(name) || 'No name'} (${formatPhone(phone)})` : 'Deleted account';
}

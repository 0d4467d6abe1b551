import { Command, CommanderError } from 'commander';
import { OperatorError, Refusal } from '../platform/errors';
import { accountCommand } from './account.command';
import { auditCommand } from './audit.command';
import { bookingCommand } from './booking.command';
import { exportInvoicesCommand } from './export-invoices.command';
import { failedSmsCommand } from './failed-sms.command';
import { importCommand } from './import.command';
import { planCommand } from './plan.command';
import { serverCommands } from './serve.command';
import { smsTemplatesCommand } from './sms-templates.command';

const COMMANDS = [
  ...serverCommands,
  planCommand,
  accountCommand,
  bookingCommand,
  failedSmsCommand,
  smsTemplatesCommand,
  exportInvoicesCommand,
  importCommand,
  auditCommand,
];

const FAILED = 1;
const WRONG_USE = 2;

/** No server at the address, or PostgreSQL's classes for a connection, a password and a name. */
const CANNOT_CONNECT = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|(08|28|3D)...)$/;

const codeOf = (error: unknown): string => (error as NodeJS.ErrnoException | null)?.code ?? '';

function explain(error: unknown): unknown {
  if (error instanceof OperatorError || error instanceof Refusal) return error.message;
  const code = codeOf(error);
  if (!CANNOT_CONNECT.test(code)) return error;
  return `The database at DATABASE_URL cannot be opened: ${(error as Error).message || code}`;
}

const program = new Command('rural-cargo')
  .description('The Rural Cargo server, and the commands of its operator')
  .showHelpAfterError('Add --help to see how it is used.')
  .exitOverride();
for (const command of COMMANDS) {
  for (const one of [command, ...command.commands]) one.copyInheritedSettings(program);
  program.addCommand(command);
}

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode === 0 ? 0 : WRONG_USE;
    // A reader such as `head` that has seen enough is no failure.
  } else if (codeOf(error) !== 'EPIPE') {
    console.error(explain(error));
    process.exitCode = FAILED;
  }
});

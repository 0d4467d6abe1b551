import { loadConfig } from '../platform/config';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import type { SmsGateway } from '../platform/sms/gateway';
import { openContext } from '../server';

/** A command only queues messages. A running server sends them. */
const noGateway: SmsGateway = {
  send: () => Promise.reject(new Error('A command does not send SMS')),
};

/** Opens the server's database for one command, and closes it after. */
export async function withContext(work: (ctx: Context) => Promise<void>): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = process.env;
  if (!DATABASE_URL && !DATA_DIR) {
    throw new OperatorError(
      "Set DATABASE_URL to the server's database, or DATA_DIR to the folder of a stopped demo.",
    );
  }
  const config = loadConfig(DATABASE_URL ? 'production' : 'api', process.env);
  const { ctx, close } = await openContext({ config, sms: noGateway, logTo: process.stderr });
  try {
    await work(ctx);
  } finally {
    await close();
  }
}

import { formatPhone } from '@rural-cargo/shared';
import { Command } from 'commander';
import type { AddressInfo } from 'node:net';
import { STAND_IN_CODE } from '../auth/sign-in.service';
import { DEMO_ACCOUNTS } from '../demo/demo.routes';
import { assetPath } from '../platform/assets';
import { loadConfig, type Config, type Mode } from '../platform/config';
import { OperatorError } from '../platform/errors';
import type { SmsGateway } from '../platform/sms/gateway';
import { smsGatewayFor } from '../platform/sms/gateway-for';
import { buildServer, type Server } from '../server';

const SHUTDOWN_LIMIT_MS = 20_000;

/** Names everything that is missing in one go. */
function readSetUp(mode: Mode): { config: Config; sms: SmsGateway } {
  const faults: string[] = [];
  function attempt<Value>(read: () => Value): Value | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      faults.push(error.message);
      return undefined;
    }
  }
  const config = attempt(() => loadConfig(mode, process.env));
  const sms = attempt(() => smsGatewayFor({ standIns: mode !== 'production' }, process.env));
  if (!config || !sms) throw new OperatorError(faults.join('\n'));
  return { config, sms };
}

function stopOnSignal(server: Server): void {
  let stopping = false;
  const stop = (): void => {
    if (stopping) return;
    stopping = true;
    server.ctx.log.info('shutting down');
    setTimeout(() => server.api.server.closeAllConnections(), SHUTDOWN_LIMIT_MS).unref();
    void server.close().then(() => process.exit());
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

function welcome(mode: Mode, address: string): string {
  const code = `Any mobile number signs in with the code ${STAND_IN_CODE}.`;
  if (mode === 'api') return `Rural Cargo API: ${address}\n${code}`;
  const accounts = DEMO_ACCOUNTS.map(
    ({ role, phone }) => `  ${role.padEnd(9)}${formatPhone(phone)}`,
  );
  return [
    `\nRural Cargo demo: ${address}/app/\n`,
    `${code} These are ready to use:`,
    ...accounts,
    '',
  ].join('\n');
}

async function serve(mode: Mode, lan = false): Promise<void> {
  const { config, sms } = readSetUp(mode);
  const webApp = mode === 'api' ? undefined : assetPath('../mobile/dist/web');
  const server = await buildServer({ config, sms, webApp, chores: true });
  // The stand-in's code opens any account, so HOST cannot widen it by accident.
  const standInHost = lan ? '0.0.0.0' : '127.0.0.1';
  const host = config.standIns ? standInHost : config.HOST;
  await server.api.listen({ host, port: config.PORT }).catch(async (error: unknown) => {
    await server.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${config.PORT} is in use. Set PORT to another.`);
  });
  stopOnSignal(server);
  const { port } = server.api.server.address() as AddressInfo;
  if (config.standIns) console.log(welcome(mode, `http://127.0.0.1:${port}`));
}

export const serverCommands = [
  new Command('serve')
    .description('Run the production server, on PostgreSQL and an SMS gateway')
    .action(() => serve('production')),
  new Command('demo')
    .description('Run the demo, with sample data and no SMS')
    .option('--lan', 'open it to the local network, for a phone')
    .action(({ lan }: { lan?: boolean }) => serve('demo', lan)),
  new Command('api')
    .description('Run the API alone, with no sample data and no SMS')
    .action(() => serve('api')),
];

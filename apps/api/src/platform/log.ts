import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

/** Anything as long as a phone number keeps its last two digits. */
function masked(text: string | undefined): string | undefined {
  return text?.replace(/\d{8,}(\d\d)/g, '…$1');
}

export function createLog(config: Config, destination?: DestinationStream): Logger {
  return pino(
    {
      level: config.LOG_LEVEL ?? (config.standIns ? 'warn' : 'info'),
      serializers: {
        // A database error also carries the values of its row, so only these fields are kept.
        err: (error: Error & { code?: string }) => ({
          code: error.code,
          message: masked(error.message),
          stack: masked(error.stack),
        }),
      },
    },
    destination,
  );
}

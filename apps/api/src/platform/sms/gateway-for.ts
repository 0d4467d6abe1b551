import { z } from 'zod';
import { readSettings, type Config, type Environment } from '../config';
import { OperatorError } from '../errors';
import { readDltIds } from './dlt-templates';
import { standInGateway, type SmsGateway } from './gateway';
import { kannelGateway } from './kannel';

const kannelSchema = z.object({
  KANNEL_URL: z.url({
    protocol: /^https?$/,
    error: "Give smsbox's address, as in http://127.0.0.1:13013/cgi-bin/sendsms",
  }),
  KANNEL_USER: z.string("Give the username of Kannel's sendsms-user"),
  KANNEL_PASSWORD: z.string("Give the password of Kannel's sendsms-user"),
  SMS_SENDER: z.string('Give the sender name that the carrier registered'),
  KANNEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(30_000).default(5000),
  DLT_ENTITY_ID: z.string().trim().regex(/^\d+$/, 'Use digits only').optional(),
  DLT_TEMPLATES_FILE: z.string().optional(),
});

export function smsGatewayFor(
  config: Pick<Config, 'standIns'>,
  environment: Environment,
): SmsGateway {
  if (config.standIns) return standInGateway;
  const settings = readSettings(kannelSchema, environment);
  const { DLT_ENTITY_ID: entityId, DLT_TEMPLATES_FILE: file } = settings;
  if (!entityId !== !file) {
    throw new OperatorError('Set both DLT_ENTITY_ID and DLT_TEMPLATES_FILE, or neither.');
  }
  return kannelGateway({
    url: settings.KANNEL_URL,
    user: settings.KANNEL_USER,
    password: settings.KANNEL_PASSWORD,
    sender: settings.SMS_SENDER,
    timeoutMs: settings.KANNEL_TIMEOUT_MS,
    dlt: entityId && file ? { entityId, templateIds: readDltIds(file) } : undefined,
  });
}

import retry from 'p-retry';
import { SmsRefused, type Sms, type SmsGateway } from './gateway';

interface KannelSettings {
  /** Of smsbox's sendsms call. */
  url: string;
  user: string;
  password: string;
  sender: string;
  timeoutMs: number;
  dlt?: { entityId: string; templateIds: Map<string, string> };
}

function requestUrl(settings: KannelSettings, sms: Sms): URL {
  const { dlt } = settings;
  const url = new URL(settings.url);
  const fields = {
    username: settings.user,
    password: settings.password,
    from: settings.sender,
    to: sms.to,
    text: sms.text,
    charset: 'UTF-8',
    coding: /^[ -~]*$/.test(sms.text) ? '0' : '2',
    priority: sms.urgent ? '3' : '0',
    ...(dlt && {
      'meta-data': `?smpp?PE_ID=${dlt.entityId}&TEMPLATE_ID=${dlt.templateIds.get(sms.template)}`,
    }),
  };
  for (const [name, value] of Object.entries(fields)) url.searchParams.set(name, value);
  return url;
}

/** Kannel did not take the message, so another try cannot double it. */
class NotTaken extends Error {}

/** No error holds the address or Kannel's own words, since both can hold the number. */
async function submit(url: URL, timeoutMs: number): Promise<void> {
  const signal = AbortSignal.timeout(timeoutMs);
  const reply = await fetch(url, { signal, redirect: 'manual' }).catch((error: Error) => {
    if (signal.aborted) throw new Error(`Kannel did not answer in ${timeoutMs} ms.`);
    const { code = 'no connection' } = (error.cause ?? {}) as NodeJS.ErrnoException;
    throw new NotTaken(`Kannel cannot be reached (${code}).`);
  });
  await reply.body?.cancel();
  const { status } = reply;
  if (status === 202) return;
  if (status >= 500 || status === 429) throw new NotTaken(`Kannel is busy (HTTP ${status}).`);
  const hint = status === 403 ? ' Check KANNEL_USER and KANNEL_PASSWORD.' : " See smsbox's log.";
  throw new SmsRefused(`Kannel refused the message (HTTP ${status}).${hint}`);
}

/** Rides out a brief fault itself, since a sign-in code has no outbox to try it again. */
export function kannelGateway(settings: KannelSettings): SmsGateway {
  return {
    send: (sms) =>
      retry(() => submit(requestUrl(settings, sms), settings.timeoutMs), {
        retries: 2,
        minTimeout: 200,
        factor: 3,
        shouldRetry: ({ error }) => error instanceof NotTaken,
      }),
  };
}

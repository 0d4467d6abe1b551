import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { dltTemplates } from '../src/platform/sms/dlt-templates';
import { SmsRefused } from '../src/platform/sms/gateway';
import { smsGatewayFor } from '../src/platform/sms/gateway-for';

let script: (number | 'hang')[] = [];
let calls: Record<string, string>[] = [];
const smsbox = createServer((request, response) => {
  calls.push(Object.fromEntries(new URLSearchParams(request.url?.split('?')[1])));
  const status = script.shift() ?? 202;
  if (status !== 'hang') response.writeHead(status).end();
});
await new Promise<void>((resolve) => smsbox.listen(0, '127.0.0.1', resolve));
const folder = mkdtempSync(join(tmpdir(), 'rural-cargo-dlt-'));
afterAll(() => {
  smsbox.close().closeAllConnections();
  rmSync(folder, { recursive: true });
});

function gateway(answers: typeof script, env = {}) {
  [script, calls] = [answers, []];
  const KANNEL_URL = `http://127.0.0.1:${(smsbox.address() as AddressInfo).port}/cgi-bin/sendsms`;
  const account = { KANNEL_USER: 'cargo', KANNEL_PASSWORD: 'secret', SMS_SENDER: 'RCARGO' };
  return smsGatewayFor({ standIns: false }, { KANNEL_URL, ...account, ...env });
}
const sms = { to: '+919876543210', template: 'sign_in_code.hi', text: 'कोड' };

function dltSettings(idOf: (index: number) => string) {
  const rows = dltTemplates().map(({ template }, index) => `${idOf(index)};${template}`);
  const DLT_TEMPLATES_FILE = join(folder, 'templates.csv');
  writeFileSync(DLT_TEMPLATES_FILE, ['\ufeffDLT_ID;Template', ...rows, ';'].join('\r\n'));
  return { DLT_ENTITY_ID: '1101', DLT_TEMPLATES_FILE };
}

/** These name a plate or a departure, which is longer than a reference, a code or a date. */
const LONG_VARIABLE =
  /^(vehicle_invitation|invitation_declined|driver_left|trip_awaits_resuming)\./;

test.each(dltTemplates())('$template fits one part', ({ template, text }) => {
  expect(text.split('{#var#}')).toHaveLength(2);
  const filled = text.replace(
    '{#var#}',
    LONG_VARIABLE.test(template) ? 'MH 15 ABC 1234' : '12345678',
  );
  if (template.endsWith('.en')) expect(filled).toMatch(/^[\w .:,-]{1,160}$/);
  else expect(filled.length).toBeLessThanOrEqual(70);
});

test('a message carries its DLT ids, and a sign-in code goes first', async () => {
  const kannel = gateway(
    [],
    dltSettings((index) => `110716000000000000${index}`),
  );
  await kannel.send({ ...sms, urgent: true });
  await kannel.send({ ...sms, template: 'confirmed.en', text: 'Hello' });
  expect(calls).toMatchObject([
    { coding: '2', priority: '3', 'meta-data': '?smpp?PE_ID=1101&TEMPLATE_ID=1107160000000000001' },
    { coding: '0', priority: '0', 'meta-data': '?smpp?PE_ID=1101&TEMPLATE_ID=1107160000000000003' },
  ]);
});

test('a busy gateway is tried three times, and a refusal once', async () => {
  await gateway([503, 503, 202]).send(sms);
  expect(calls).toHaveLength(3);
  await expect(gateway([503, 503, 503]).send(sms)).rejects.toThrow('Kannel is busy (HTTP 503).');
  await expect(gateway([400]).send(sms)).rejects.toThrow(SmsRefused);
  expect(calls).toHaveLength(1);
});

test('a page that is not Kannel does not count as sent', async () => {
  await expect(gateway([200]).send(sms)).rejects.toThrow('HTTP 200');
});

test('a gateway that hangs is given up on', async () => {
  const sending = gateway(['hang'], { KANNEL_TIMEOUT_MS: '50' }).send(sms);
  await expect(sending).rejects.toThrow('Kannel did not answer in 50 ms.');
});

test('every missing setting is named', () => {
  expect(() => smsGatewayFor({ standIns: false }, {})).toThrow(
    /KANNEL_URL[^]*KANNEL_USER[^]*KANNEL_PASSWORD[^]*SMS_SENDER/,
  );
  expect(() => gateway([], { DLT_ENTITY_ID: '1101' })).toThrow('DLT_TEMPLATES_FILE');
  const rounded = dltSettings((index) => (index === 2 ? '1.10716E+18' : '1107'));
  expect(() => gateway([], rounded)).toThrow('no dlt_id of digits for: sign_in_code.mr.');
});

import { readFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { expect, test } from 'vitest';
import { kannelGateway } from '../../src/platform/sms/kannel';
import { hasKannel, startKannel } from '../support/kannel';

const EXAMPLE = new URL('../../../../infra/kannel/smsc.example.conf', import.meta.url);
const SUBMIT_SM = 4;
const RESPONSE = 0x8000_0000;

/** An SMPP centre that says yes to everything, and keeps each submit_sm. */
async function startCarrier() {
  const submitted: Buffer[] = [];
  const server = createServer((socket) => {
    let unread = Buffer.alloc(0);
    socket.on('error', () => socket.destroy());
    socket.on('data', (bytes) => {
      unread = Buffer.concat([unread, bytes]);
      while (unread.length >= 16 && unread.length >= unread.readUInt32BE(0)) {
        const packet = unread.subarray(0, unread.readUInt32BE(0));
        unread = unread.subarray(packet.length);
        if (packet.readUInt32BE(4) === SUBMIT_SM) submitted.push(packet);
        const answer = Buffer.concat([packet.subarray(0, 16), Buffer.from('1\0')]);
        answer.writeUInt32BE(answer.length, 0);
        answer.writeUInt32BE(packet.readUInt32BE(4) + RESPONSE, 4);
        socket.write(answer);
      }
    });
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { submitted, server, port: (server.address() as AddressInfo).port };
}

const tagged = (tag: number, value: string) =>
  Buffer.concat([Buffer.from([tag >> 8, tag & 0xff, 0, value.length]), Buffer.from(value)]);

test.runIf(hasKannel)('the DLT ids reach a carrier over the example SMPP link', async (context) => {
  const carrier = await startCarrier();
  context.onTestFinished(() => void carrier.server.close());
  const link = readFileSync(EXAMPLE, 'utf8')
    .replace(/^host =/m, '$& 127.0.0.1')
    .replace(/^port =/m, `$& ${carrier.port}`)
    .replace(/^smsc-(username|password) =/gm, '$& tests');
  const { env, stop } = await startKannel(link);
  context.onTestFinished(stop);

  const [entityId, templateId] = ['1101000000000000001', '1107000000000000002'];
  const sms = { to: '+919876543210', template: 'picked_up.mr', text: 'माल गाडीत भरला.' };
  await kannelGateway({
    url: env.KANNEL_URL,
    user: env.KANNEL_USER,
    password: env.KANNEL_PASSWORD,
    sender: env.SMS_SENDER,
    timeoutMs: 30_000,
    dlt: { entityId, templateIds: new Map([[sms.template, templateId]]) },
  }).send(sms);

  await expect.poll(() => carrier.submitted, { timeout: 30_000 }).toHaveLength(1);
  const text = Buffer.from(sms.text, 'utf16le').swap16();
  for (const part of [tagged(0x1400, entityId), tagged(0x1401, templateId), text]) {
    expect(carrier.submitted[0]?.toString('hex')).toContain(part.toString('hex'));
  }
});

import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, inject, test, vi } from 'vitest';
import { tell } from '../../src/notifications/telling.service';
import { transact } from '../../src/platform/context';
import { SmsRefused } from '../../src/platform/sms/gateway';
import { smsGatewayFor } from '../../src/platform/sms/gateway-for';
import { createClient, newPhone } from '../support/client';
import { hasKannel, startKannel } from '../support/kannel';
import { startServer } from '../support/server';

describe.runIf(hasKannel)('through real Kannel', () => {
  let kannel: Awaited<ReturnType<typeof startKannel>>;
  beforeAll(async () => void (kannel = await startKannel()));
  afterAll(() => kannel.stop());

  const gateway = (env = {}) => smsGatewayFor({ standIns: false }, { ...kannel.env, ...env });
  const arrived = (phone: string, count: number) =>
    vi.waitFor(
      () => {
        const messages = kannel.received().filter(({ to }) => to === phone);
        expect(messages).toHaveLength(count);
        return messages.at(-1)!;
      },
      { timeout: 30_000 },
    );

  test('a sign-in code and a Marathi stage message arrive intact', async ({ onTestFinished }) => {
    const server = await startServer(inject('engine'), {
      mode: 'production',
      sms: gateway(),
      env: { LOG_LEVEL: 'warn' },
    });
    onTestFinished(() => server.close());
    const phone = newPhone();
    await server.anonymous.post('/auth/otp', { phone, language: 'mr' });
    const { from, text } = await arrived(phone, 1);
    expect(from).toBe('RCARGO');
    const code = /\d{6}/.exec(text)?.[0];
    expect(text).toBe(`तुमचा कोड ${code} आहे. तो कोणालाही सांगू नका. -Rural Cargo`);

    const { token, user } = await server.anonymous.post('/auth/verify', { phone, code });
    await createClient(server.url, token).patch('/me', { language: 'mr' });
    const about = { bookingId: randomUUID(), subject: '100042' };
    await transact(server.ctx, async (tx) => tell(tx, 'delivered', { customer: user.id }, about));
    expect((await arrived(phone, 2)).text).toBe(
      'बुकिंग 100042: माल पोहोच झाला. बिल तयार आहे. -Rural Cargo',
    );
  });

  test('signs that mean something in a URL stay text', async () => {
    const sms = { to: newPhone(), template: 'any', text: '50% & to=1 + <b>#?' };
    await gateway().send(sms);
    expect((await arrived(sms.to, 1)).text).toBe(sms.text);
  });

  test('a wrong password is refused for good, and the error says so', async () => {
    const sms = { to: newPhone(), template: 'any', text: 'Hello' };
    const sending = gateway({ KANNEL_PASSWORD: 'wrong' }).send(sms);
    await expect(sending).rejects.toThrow(SmsRefused);
    await expect(sending).rejects.toThrow('KANNEL_PASSWORD');
  });
});

import { join } from 'node:path';
import { afterAll, afterEach } from 'vitest';
import { serverForFile } from '../../apps/api/test/support/file-server';
import type { ServerOptions } from '../../apps/api/test/support/server';
import { launchChromium } from './chromium';
import { openPhone, type Phone, type PhoneOptions } from './phone';
import { builtWebApp } from './web-app';

export * from '../../apps/api/test/support/fixtures';
export { auditScreen } from './audit';
export type { Phone } from './phone';

/** Each screen is audited in both: the plainest reading, and the one most likely to overflow. */
export const READERS = [
  { language: 'en', textScale: 1 },
  { language: 'mr', textScale: 1.3 },
] as const;

/** The real API and a browser for one test file. Phones are closed after each test. */
export async function appForFile(options: ServerOptions = {}) {
  const [server, browser] = await Promise.all([
    serverForFile({ webApp: builtWebApp(), ...options }),
    launchChromium(),
  ]);
  const phones: Phone[] = [];

  afterEach(async ({ task }) => {
    const folder = task.result?.state === 'fail' ? process.env.SCREENSHOTS : undefined;
    for (const [index, phone] of phones.splice(0).entries()) {
      if (folder && !phone.page.isClosed())
        await phone.screenshot(
          join(folder, `failed-${task.name.replace(/\W+/g, '-').slice(0, 40)}-${index}.png`),
        );
      await phone.close();
    }
  });
  afterAll(() => browser.close());

  return {
    server,
    async openPhone(phoneOptions?: PhoneOptions) {
      const phone = await openPhone(browser, server.url, phoneOptions);
      phones.push(phone);
      return phone;
    },
  };
}

import { afterEach, beforeEach, expect } from 'vitest';
import type { TestServer } from '../../../../api/test/support/server';
import { resetDevice } from '../stand-ins/device';
import { launchApp, type App } from './app';
import { badLink } from './bad-link';

/** Gives each test a new phone, behind a link of its own. */
export function phoneUnderTest(server: TestServer) {
  const phone = {
    app: null as unknown as App,
    link: null as unknown as Awaited<ReturnType<typeof badLink>>,
    async signIn(person: { phone: string }) {
      await phone.app.signIn(person);
      await expect.poll(() => phone.app.connection().socketUp).toBe(true);
    },
    async restart() {
      await phone.app.quit();
      phone.app = await launchApp();
    },
    async goOffline() {
      phone.link.cut();
      await expect.poll(() => phone.app.connection().online).toBe(false);
    },
    async reconnectAndSend() {
      phone.link.up = true;
      await expect.poll(() => phone.app.waiting()).toEqual([]);
    },
  };
  beforeEach(async () => {
    phone.link = await badLink(server.url);
    resetDevice(phone.link.url);
    phone.app = await launchApp();
  });
  afterEach(async () => {
    await phone.app.quit();
    phone.link.close();
  });
  return phone;
}

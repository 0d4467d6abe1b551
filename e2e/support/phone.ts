import type { Language, Role } from '@rural-cargo/shared';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Browser, Page, Request } from 'playwright-core';
import type { Person } from '../../apps/api/test/support/client';
import { createTexts } from './texts';

export interface PhoneOptions {
  /** Starts signed in as this person. */
  as?: Person;
  role?: Role;
  language?: Language;
  /** 1.3 is the browser's text size at 130%. */
  textScale?: number;
  /** The address under /app/ to start at. */
  path?: string;
  /** Grants the location permission, with this fix. It is denied otherwise. */
  location?: { lat: number; lng: number };
  /** Lets the app keep its files for offline use. Needed to reload with no network. */
  serviceWorker?: boolean;
  timezone?: string;
  /** Blocks WebSockets, as some networks do. `nextPoll` then skips the wait for a poll. */
  noSocket?: boolean;
}

const SCREEN = { width: 360, height: 740 };
/** How Socket.IO's first reply to a signed-in client starts. */
const SOCKET_ACCEPTED = '40';
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

async function storageFor({ as, role, language }: PhoneOptions) {
  const user = await as?.get('/me');
  const state = { language: language ?? user?.language ?? 'en', role: role ?? null };
  if (as && state.language !== user.language)
    Object.assign(user, await as.patch('/me', { language }));
  const items = {
    settings: { state, version: 0 },
    ...(as && { session: { token: as.token, user } }),
  };
  const localStorage = Object.entries(items).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return { localStorage, language: state.language as Language };
}

/** Grows the window until nothing scrolls, so that a whole screen is seen at once. */
export async function withWholeScreen<Result>(page: Page, look: () => Promise<Result>) {
  const hidden = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((box) => getComputedStyle(box).overflowY === 'auto')
        .map((box) => box.scrollHeight - box.clientHeight),
    ),
  );
  await page.setViewportSize({ ...SCREEN, height: SCREEN.height + Math.min(hidden, 3000) });
  try {
    return await look();
  } finally {
    await page.setViewportSize(SCREEN);
  }
}

export async function openPhone(browser: Browser, url: string, options: PhoneOptions = {}) {
  const { location, textScale = 1 } = options;
  const { localStorage, language } = await storageFor(options);
  const context = await browser.newContext({
    viewport: SCREEN,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    hasTouch: true,
    reducedMotion: 'reduce',
    // Not India's, so that a time shown in the phone's zone fails a test.
    timezoneId: options.timezone ?? 'America/Chicago',
    serviceWorkers: options.serviceWorker ? 'allow' : 'block',
    permissions: location ? ['geolocation'] : [],
    geolocation: location && { latitude: location.lat, longitude: location.lng },
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
      errors.push(message.text());
  });
  const listening = new Promise<void>((resolve) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        if (String(payload).startsWith(SOCKET_ACCEPTED)) resolve();
      }),
    ),
  );
  const underWay = new Set<Request>();
  page.on('request', (request) => underWay.add(request));
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));
  if (options.noSocket) {
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await page.clock.install();
  }
  if (textScale !== 1) {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Page.setFontSizes', {
      fontSizes: { standard: Math.round(16 * textScale) },
    });
  }

  const t = createTexts(language);
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  // Screens lower in the stack stay in the page, hidden.
  const text = (words: string | RegExp) => page.getByText(words).filter({ visible: true });
  const phone = {
    page,
    context,
    errors,
    t,
    button,
    text,
    tap: (name: string | RegExp) => button(name).click(),
    choose: (name: string | RegExp) => page.getByRole('radio', { name, exact: true }).click(),
    field: (name: string | RegExp) => page.getByRole('textbox', { name, exact: true }),
    byId: (testId: string) => page.getByTestId(testId).filter({ visible: true }),
    see: (words: string | RegExp) => text(words).first().waitFor(),
    gone: (words: string | RegExp) => text(words).first().waitFor({ state: 'detached' }),
    async open(path = '') {
      await page.goto(`${url}/app/${path}`);
      await page.getByRole('heading').first().waitFor();
    },
    /** Opens the drawer and taps a row. */
    async menu(row: string) {
      await phone.tap(t('common.menu'));
      await page.getByRole('navigation').getByRole('button', { name: row, exact: true }).click();
      await page.getByRole('navigation').waitFor({ state: 'hidden' });
    },
    /** Resolves once a pushed message would reach the app. */
    listening,
    async nextPoll() {
      // The jump would time out a call that is under way.
      while (underWay.size > 0) await sleep(20);
      await page.clock.fastForward(30_000);
    },
    setOffline: (offline: boolean) => context.setOffline(offline),
    /** Resolves once a reload would work with no network. */
    keptForOffline: () => expectWorker(page),
    screenshot: (path: string) => page.screenshot({ path }),
    close: () => context.close(),
  };
  await phone.open(options.path);
  return phone;
}

function expectWorker(page: Page) {
  return page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    while (!navigator.serviceWorker.controller)
      await new Promise((resolve) => setTimeout(resolve, 50));
  });
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

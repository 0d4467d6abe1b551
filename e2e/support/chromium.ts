import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

export const INSTALL_CHROMIUM =
  'apt-get install chromium, or set CHROMIUM to the path of a Chromium or Chrome program';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const { CHROMIUM, PATH = '' } = process.env;
  const candidates = CHROMIUM
    ? [CHROMIUM]
    : PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  return candidates.find((path) => existsSync(path));
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      // A build machine has no GPU, and imitating one costs more than drawing without it.
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      // No name but the loopback's resolves, so neither the app nor the browser can call out.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}

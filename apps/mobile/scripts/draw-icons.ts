import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { launchChromium } from '../../../e2e/support/chromium';
import { LOGO_PATHS } from '../src/components/shell/logo-paths';
import { colors } from '../src/theme/colors';
import { APP_FOLDER } from './expo-export';

const PIXELS = 1024;

const MARK = LOGO_PATHS.map(
  (d) => `<path d="${d}" fill="${colors.onAccent}" fill-rule="evenodd"/>`,
).join('');
const ground = (corner: number): string =>
  `<rect width="48" height="48" rx="${corner}" fill="${colors.accent}"/>`;
const svg = (viewBox: string, shapes: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${shapes}</svg>\n`;

const PICTURES = {
  'assets/icon.png': svg('0 0 48 48', ground(0) + MARK),
  // Android crops an adaptive icon to its middle two thirds.
  'assets/adaptive-icon.png': svg('-14 -14 76 76', MARK),
};

async function main(): Promise<void> {
  await writeFile(path.join(APP_FOLDER, 'public/icon.svg'), svg('0 0 48 48', ground(13) + MARK));
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: PIXELS, height: PIXELS } });
  for (const [file, picture] of Object.entries(PICTURES)) {
    await page.setContent(`<body style="margin: 0">${picture}</body>`);
    await page.screenshot({ path: path.join(APP_FOLDER, file), omitBackground: true });
  }
  await browser.close();
}

void main();

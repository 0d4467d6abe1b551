import axe from 'axe-core';
import { join } from 'node:path';
import { expect } from 'vitest';
import { withWholeScreen, type Phone } from './phone';
import { RAW_TEXT } from './texts';

/** Runs in the page: words that are cut off, or that spill out of a box or off the screen. */
function findClipped() {
  const top = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  const found = new Set<string>();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const owner = node.parentElement;
    if (
      !owner?.checkVisibility({ visibilityProperty: true }) ||
      owner.closest('[aria-hidden="true"], svg, textarea')
    )
      continue;
    const range = document.createRange();
    range.selectNodeContents(node);
    const words = range.getBoundingClientRect();
    if (!node.textContent?.trim() || words.width === 0) continue;

    for (let box: HTMLElement | null = owner; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.overflowX === 'auto') break;
      const edge = box.getBoundingClientRect();
      const drawn = style.overflowX === 'hidden' || style.borderLeftWidth !== '0px';
      const wide = words.left < edge.left - 1 || words.right > edge.right + 1;
      const tall = words.top < edge.top - 4 || words.bottom > edge.bottom + 4;
      if (drawn && (wide || (tall && style.overflowY !== 'auto'))) found.add(node.textContent);
      if (style.overflowY === 'auto') break;
    }
  }
  return [...found];
}

async function findAccessFaults({ page }: Phone) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
}

/** With SCREENSHOTS set to a folder, it also saves a picture there. */
export async function findFaults(phone: Phone, name: string) {
  const { page } = phone;
  await phone.byId('skeleton').first().waitFor({ state: 'detached' });
  const faults = await withWholeScreen(page, async () => {
    const access = await findAccessFaults(phone);
    if (process.env.SCREENSHOTS)
      await phone.screenshot(join(process.env.SCREENSHOTS, `${name}.png`));
    const lines = (await page.locator('body').innerText()).split('\n');
    return {
      access,
      clipped: await page.evaluate(findClipped),
      raw: lines.filter((line) => RAW_TEXT.test(line)),
    };
  });
  return { ...faults, errors: phone.errors };
}

/** What every screen must pass. */
export async function auditScreen(phone: Phone, name: string) {
  expect
    .soft(await findFaults(phone, name), name)
    .toEqual({ access: [], clipped: [], raw: [], errors: [] });
}

import { readFileSync } from 'node:fs';

const RULES = readFileSync(new URL('../../../../docs/rules.md', import.meta.url), 'utf8');
const SECTION = /## Who is told\n([^]*?)\n## /.exec(RULES)![1]!;
const COLUMNS = ['customer', 'driver', 'owner'];

/** The cells of "Who is told" in docs/rules.md, by event and party: `push`, `SMS`, either with `*`, or empty. */
export const DOCUMENTED = new Map(
  SECTION.split('\n')
    .filter((line) => line.startsWith('|'))
    .flatMap((line) => {
      const [, , names, ...cells] = line.split('|').map((cell) => cell.trim().replace('\\', ''));
      const byParty = Object.fromEntries(COLUMNS.map((party, index) => [party, cells[index]!]));
      return [...names!.matchAll(/`(\w+)`/g)].map(([, event]) => [event!, byParty] as const);
    }),
);

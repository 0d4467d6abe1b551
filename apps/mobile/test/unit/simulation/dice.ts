import { createHash } from 'node:crypto';

export function createDice(seed: number) {
  let throws = 0;
  const next = () => createHash('sha256').update(`${seed}:${throws++}`).digest().readUInt32BE();
  const between = (least: number, most: number) => least + (next() % (most - least + 1));
  return {
    between,
    chance: (percent: number) => between(1, 10_000) <= percent * 100,
    pick: <Item>(items: readonly Item[]): Item | undefined =>
      items[between(0, Math.max(0, items.length - 1))],
  };
}

export type Dice = ReturnType<typeof createDice>;

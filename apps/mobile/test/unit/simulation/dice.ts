import { seeded } from '../../../../../bench/support/random';

export function createDice(seed: number) {
  const random = seeded(`simulation ${seed}`);
  const between = (least: number, most: number) =>
    least + Math.floor(random() * (most - least + 1));
  return {
    between,
    chance: (percent: number) => between(1, 10_000) <= percent * 100,
    pick: <Item>(items: readonly Item[]): Item | undefined =>
      items[between(0, Math.max(0, items.length - 1))],
  };
}

export type Dice = ReturnType<typeof createDice>;

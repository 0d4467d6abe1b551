import { LANGUAGES, type Unit } from '@rural-cargo/shared';
import { i18n } from '../../i18n';
import type { en } from '../../i18n/locales/produce/en';
import type { IconName } from '../ui';

export type Produce = keyof typeof en;

/** Commonest first, each with the unit in which it usually travels. */
export const PRODUCE: Record<Produce, { unit: Unit; icon: IconName }> = {
  onion: { unit: 'bag', icon: 'sprout' },
  tomato: { unit: 'crate', icon: 'fruit' },
  potato: { unit: 'bag', icon: 'bag' },
  grapes: { unit: 'crate', icon: 'grapes' },
  wheat: { unit: 'quintal', icon: 'grain' },
  vegetables: { unit: 'crate', icon: 'carrot' },
  soybean: { unit: 'quintal', icon: 'seed' },
  pomegranate: { unit: 'crate', icon: 'fruit' },
  rice: { unit: 'bag', icon: 'grain' },
  maize: { unit: 'quintal', icon: 'corn' },
  cotton: { unit: 'quintal', icon: 'flower' },
  banana: { unit: 'crate', icon: 'basket' },
  chilli: { unit: 'bag', icon: 'chilli' },
  garlic: { unit: 'bag', icon: 'sprout' },
  gram: { unit: 'quintal', icon: 'seed' },
  mango: { unit: 'crate', icon: 'fruit' },
  flowers: { unit: 'kg', icon: 'flower' },
  fertiliser: { unit: 'bag', icon: 'bag' },
};

export const PRODUCE_KINDS = Object.keys(PRODUCE) as Produce[];

const KIND_BY_NAME = new Map(
  PRODUCE_KINDS.flatMap((kind) =>
    LANGUAGES.map((lng) => [i18n.t(`produce.${kind}`, { lng }) as string, kind] as const),
  ),
);

/** A farmer's कांदा reads as प्याज़ to a Hindi driver. Any other name stays as it was typed. */
export function produceName(name: string): string {
  const kind = KIND_BY_NAME.get(name);
  return kind ? i18n.t(`produce.${kind}`) : name;
}

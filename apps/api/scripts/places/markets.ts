import { nameKey } from '@rural-cargo/shared/places';
import { hasDevanagari, marketLabel, namesAYard } from '../../src/places/market-names';
import { groupBy } from '../../src/platform/rows';
import type { CompiledMarket, Spellings } from './compiled';
import { rename, type Entry } from './entry';

interface LocatedMarket extends CompiledMarket {
  town: Entry;
}

function townOf(market: CompiledMarket, namesakes: Entry[]): Entry {
  const rank = (entry: Entry): number =>
    (nameKey(entry.district) === nameKey(market.district) ? 1e9 : 0) +
    (entry.isTown ? 1e8 : 0) +
    entry.population;
  // GeoNames puts a few border towns, which it gives no district, in the wrong state.
  const [town] = namesakes
    .filter((entry) => entry.state === market.state || entry.district === '')
    .sort((a, b) => rank(b) - rank(a));
  if (!town) throw new Error(`${market.place} (${market.state}) is not in the place list`);
  return town;
}

/** Finds each market's town, which takes the market's present-day spelling in both scripts. */
export function locateMarkets(
  markets: CompiledMarket[],
  entries: Entry[],
  spellings: Spellings,
): LocatedMarket[] {
  const names = entries.flatMap((entry) =>
    [entry.name, ...entry.aliases].map((name) => ({ key: nameKey(name), entry })),
  );
  const byKey = groupBy(names, ({ key }) => key);
  return markets.map((market) => {
    const namesakes = (byKey.get(nameKey(market.place)) ?? []).map(({ entry }) => entry);
    const town = townOf(market, namesakes);
    town.state = market.state;
    town.district ||= market.district;
    town.isTown = true;
    const isYard = namesAYard(market.name);
    rename(town, isYard ? market.place : market.name);
    if (market.name.startsWith(town.name)) {
      const words = isYard ? town.name.split(' ').length : undefined;
      spellings.add(town.state, town.name, market.devanagari.split(' ', words).join(' '));
    }
    return { ...market, town };
  });
}

/** A market's names as the app shows them: "Lasalgaon Market", unless the yard has its own. */
export function marketNames({ name, devanagari, aliases, town }: LocatedMarket): {
  name: string;
  devanagari: string;
  aliases: string[];
} {
  const townNames = [town.name, ...town.aliases.filter((alias) => !hasDevanagari(alias))];
  return {
    name: marketLabel(name),
    devanagari: marketLabel(devanagari),
    aliases: [...aliases, ...townNames],
  };
}

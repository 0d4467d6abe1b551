// Rebuilds the bundled place list and markets: npx tsx apps/api/scripts/build-places.ts
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { nameKey } from '@rural-cargo/shared/places';
import { marketId } from '../src/places/market-names';
import { readCompiled } from './places/compiled';
import type { Entry } from './places/entry';
import { locateMarkets, marketNames } from './places/markets';
import { settlementsOf } from './places/settlements';
import { fetchSources } from './places/sources';

const PLACES_FILE = new URL('../data/places.tsv.gz', import.meta.url);
const MARKETS_FILE = new URL('../../../packages/shared/src/places/markets.json', import.meta.url);

/** A short key is shared by names that differ, such as Pal and Pala. */
const SHORTEST_SURE_KEY = 5;

const entries = settlementsOf(fetchSources());
const { markets, spellings } = readCompiled();
for (const { state, name, devanagari } of entries) {
  if (devanagari && !spellings.of(state, name)) spellings.add(state, name, devanagari);
}
const located = locateMarkets(markets, entries, spellings);
for (const entry of entries) {
  const isSure = entry.isTown || nameKey(entry.name).length >= SHORTEST_SURE_KEY;
  if (isSure) entry.devanagari = spellings.of(entry.state, entry.name) ?? entry.devanagari;
}

const inDevanagari = (state: string, parts: string[]): string =>
  parts.map((part) => spellings.of(state, part) ?? part).join(', ');
const degrees = (value: number): number => Number(value.toFixed(4));

function placeRow(entry: Entry): string {
  const { name, taluka, district, state } = entry;
  const talukaHelps =
    taluka && ![name, district].some((other) => nameKey(taluka).startsWith(nameKey(other)));
  const area = [...new Set(talukaHelps ? [taluka, district] : [district, state])].filter(Boolean);
  const areaDevanagari = inDevanagari(state, area);
  return [
    area.join(', '),
    areaDevanagari === area.join(', ') ? '' : areaDevanagari,
    entry.pin,
    name,
    entry.devanagari,
    entry.aliases.join('|'),
    degrees(entry.lat),
    degrees(entry.lng),
    entry.isTown ? Math.max(Math.round(entry.population / 1000), 1) : '',
  ].join('\t');
}

const marketRows = located.map((market) => ({
  id: marketId(market.name, market.district),
  ...marketNames(market),
  district: market.district,
  state: market.state,
  areaDevanagari: inDevanagari(market.state, [market.district, market.state]),
  lat: degrees(market.town.lat),
  lng: degrees(market.town.lng),
}));

writeFileSync(PLACES_FILE, gzipSync(entries.map(placeRow).sort().join('\n'), { level: 9 }));
writeFileSync(MARKETS_FILE, `[\n${marketRows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
console.log(`${entries.length} towns and villages, ${marketRows.length} markets`);

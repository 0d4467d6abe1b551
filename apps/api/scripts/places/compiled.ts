import { readFileSync } from 'node:fs';
import { nameKey } from '@rural-cargo/shared/places';

export interface CompiledMarket {
  state: string;
  district: string;
  place: string;
  name: string;
  devanagari: string;
  aliases: string[];
}

function linesOf(file: string): string[] {
  return readFileSync(new URL(file, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'));
}

/** Devanagari spellings, by state and folded name. */
export class Spellings {
  private readonly known = new Map<string, string>();

  add(state: string, name: string, devanagari: string): void {
    this.known.set(`${state}|${nameKey(name)}`, devanagari);
  }

  of(state: string, name: string): string | undefined {
    return this.known.get(`${state}|${nameKey(name)}`);
  }
}

export function readCompiled(): { markets: CompiledMarket[]; spellings: Spellings } {
  const spellings = new Spellings();
  for (const pair of linesOf('marathi-names.txt').flatMap((line) => line.split('; '))) {
    const [name = '', devanagari = name] = pair.split('=');
    spellings.add('Maharashtra', name, devanagari);
  }
  const markets: CompiledMarket[] = [];
  let state = '';
  for (const line of linesOf('markets.txt')) {
    const [, heading, headingDevanagari] = /^\[(.+)=(.+)\]$/.exec(line) ?? [];
    if (heading && headingDevanagari) {
      state = heading;
      spellings.add(state, state, headingDevanagari);
      continue;
    }
    const [district = '', list = ''] = line.split(': ');
    for (const market of list.split('; ')) {
      const [place = '', devanagari = '', name = place, aliases] = market.split('=');
      markets.push({
        state,
        district,
        place,
        name,
        devanagari,
        aliases: aliases?.split('/') ?? [],
      });
    }
  }
  return { markets, spellings };
}

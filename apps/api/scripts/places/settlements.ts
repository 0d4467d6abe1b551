import { distanceKm } from '@rural-cargo/shared/geo';
import { looseKey, nameKey, withoutAccents } from '@rural-cargo/shared/places';
import { hasDevanagari } from '../../src/places/market-names';
import { groupBy } from '../../src/platform/rows';
import { addAlias, answersTo, neighbourFinder, within, type Entry } from './entry';
import type { PostOffice, Sources, SourceTown, TownDetails } from './sources';

const TOWN_POPULATION = 10_000;
const SAME_PLACE_KM = 5;
const STRAY_KM = 25;

/** GeoNames also lists airport codes, phrases and machine romanisations (in small letters). */
const LOOKS_LIKE_A_NAME = /^[A-Z][a-z]+( [A-Z][a-z]+)?$/;
const MARATHI_SPELLING = /ळ|पूर|गाव/;

const blank = (): Pick<
  Entry,
  'devanagari' | 'aliases' | 'taluka' | 'pin' | 'population' | 'isTown'
> => ({
  devanagari: '',
  aliases: [],
  taluka: '',
  pin: '',
  population: 0,
  isTown: false,
});

function townEntry(town: SourceTown, details: TownDetails[]): Entry {
  const entry: Entry = { ...blank(), ...town };
  const isNamed = ({ names }: TownDetails): boolean => names.some((name) => answersTo(entry, name));
  const match = details.find(isNamed) ?? within(details, town, 0.05)[0];
  if (!match) return entry;
  entry.population = match.population;
  entry.isTown = match.population >= TOWN_POPULATION;
  const devanagari = match.names.filter((name) => hasDevanagari(name) && !/[a-z]/i.test(name));
  // Only a spelling that reads like the Latin name is trusted as the label.
  const trusted = devanagari.filter((name) => answersTo(entry, name));
  const local = trusted.find(
    (name) => MARATHI_SPELLING.test(name) === (town.state === 'Maharashtra'),
  );
  entry.devanagari = local ?? trusted[0] ?? '';
  for (const name of match.names.map(withoutAccents)) {
    // Other languages add endings: Nasikas, Puneo.
    const isDeclined = name.length > 4 && /(as|is|us|o)$/.test(name);
    if (LOOKS_LIKE_A_NAME.test(name) && !isDeclined) addAlias(entry, name);
  }
  for (const name of devanagari) addAlias(entry, name);
  return entry;
}

/** Most post offices carry a point that was guessed from their neighbours. These do not. */
function surveyed(offices: PostOffice[]): PostOffice[] {
  const byPoint = groupBy(offices, ({ lat, lng }) => `${lat},${lng}`);
  return [...byPoint.values()].flatMap((sharing) =>
    sharing.length === 1 && sharing[0]?.accuracy === '4' ? sharing : [],
  );
}

/** Some offices were given the point of a namesake, far from every other office of their PIN. */
function withoutStrays(offices: PostOffice[]): PostOffice[] {
  const byPin = groupBy(offices, ({ pin }) => pin);
  return offices.filter((office) => {
    const others = (byPin.get(office.pin) ?? []).filter((other) => other !== office);
    const agree = (one: PostOffice): boolean => within(others, one, STRAY_KM).length > 1;
    return others.some((other) => distanceKm(other, office) <= STRAY_KM) || !others.some(agree);
  });
}

/** An office named after a town of its district gives the town a PIN and taluka, never a point. */
function addPostalDetails(towns: Entry[], offices: PostOffice[]): void {
  const inDistrict = (name: string, { district, state }: SourceTown): string =>
    `${nameKey(name)}|${district}|${state}`;
  const byName = groupBy(offices, (office) => inDistrict(office.name, office));
  const talukas = new Set(offices.map((office) => inDistrict(office.taluka, office)));
  for (const town of towns) {
    const keys = [town.name, ...town.aliases].map((name) => inDistrict(name, town));
    const namesakes = keys.flatMap((key) => byName.get(key) ?? []);
    const headsTaluka = keys.some((key) => talukas.has(key));
    const own = namesakes.filter(
      ({ taluka }) => !headsTaluka || !taluka || answersTo(town, taluka),
    );
    const [office] = own.length > 1 ? within(own, town, SAME_PLACE_KM) : own;
    if (office) Object.assign(town, { pin: office.pin, taluka: office.taluka });
    town.isTown ||= headsTaluka;
  }
}

export function settlementsOf({ towns, details, offices }: Sources): Entry[] {
  const detailsNear = neighbourFinder(details);
  const entries = towns.map((town) => townEntry(town, detailsNear(town, SAME_PLACE_KM)));
  const townsNear = neighbourFinder(entries);
  addPostalDetails(entries, offices);
  const villages = withoutStrays(surveyed(offices)).flatMap(({ accuracy: _, ...office }) => {
    const loose = looseKey(nameKey(office.name));
    const town = townsNear(office, SAME_PLACE_KM).find(
      (entry) =>
        answersTo(entry, office.name) ||
        looseKey(nameKey(entry.name)) === loose ||
        distanceKm(entry, office) < 0.05,
    );
    if (!town) return [{ ...blank(), ...office }];
    addAlias(town, office.name);
    if (!town.isTown && !town.pin) Object.assign(town, { pin: office.pin, taluka: office.taluka });
    return [];
  });
  return [...entries, ...villages];
}

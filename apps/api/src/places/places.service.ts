import { nearestFirst, type LatLng } from '@rural-cargo/shared/geo';
import {
  areTwins,
  indexPlaces,
  parsePlaceQuery,
  searchPlaces,
  toPlace,
} from '@rural-cargo/shared/places';
import type { ListedPlace, Page, Place, PlaceSearchQuery } from '@rural-cargo/shared/wire';
import type { Context } from '../platform/context';
import { pageOfList } from '../platform/paging';
import { bundledPlaces } from './bundled';
import { marketId, marketLabel } from './market-names';
import {
  MOST_BY_NAME,
  MOST_BY_PIN,
  selectByPin,
  selectCandidates,
  selectNearestVillages,
  type ImportedPlace,
} from './places.sql';

const NEAR_KM = 30;
const AROUND = { villages: 250, villageKm: 30, towns: 40, townKm: 80 };

function toListed({ kind, name, devanagari, area, pin, lat, lng }: ImportedPlace): ListedPlace {
  const place = {
    kind,
    label: name,
    devanagari: devanagari ?? undefined,
    area,
    lat,
    lng,
    pin: pin ?? undefined,
  };
  if (place.kind === 'village') return place;
  return {
    ...place,
    label: marketLabel(name),
    devanagari: place.devanagari && marketLabel(place.devanagari),
    marketId: marketId(name, place.area),
    aliases: [name],
  };
}

function withNearTown(place: ListedPlace): ListedPlace {
  if (place.kind !== 'village') return place;
  const town = bundledPlaces()
    .towns.within(place, NEAR_KM)
    .find((candidate) => !areTwins(candidate, place));
  return { nearTown: town && { label: town.label, devanagari: town.devanagari }, ...place };
}

export async function findPlaces(
  ctx: Context,
  { q, lat, lng, cursor }: PlaceSearchQuery,
): Promise<Page<ListedPlace>> {
  const query = parsePlaceQuery(q);
  const near = lat === undefined || lng === undefined ? null : { lat, lng };
  const found = await Promise.all([
    ...query.readings.map((reading) => selectCandidates(ctx.database, reading, near)),
    query.pin ? selectByPin(ctx.db, query.pin) : [],
  ]);
  const distinct = new Map(found.flat().map((row) => [Object.values(row).join(), row]));
  const lists = [bundledPlaces().names, indexPlaces(Array.from(distinct.values(), toListed))];
  const limit = query.pin ? MOST_BY_PIN : MOST_BY_NAME;
  const page = pageOfList(searchPlaces(lists, query, { near, limit }), cursor);
  return { ...page, items: page.items.map(withNearTown) };
}

async function settlementsWithin(
  ctx: Context,
  centre: LatLng,
  km: number,
  most: number,
): Promise<ListedPlace[]> {
  const bundled = bundledPlaces().settlements.within(centre, km).slice(0, most);
  const imported = (await selectNearestVillages(ctx.db, centre, most))
    .map(toListed)
    .filter((place) => !bundled.some((known) => areTwins(known, place)));
  return nearestFirst([...bundled, ...imported], centre, km).slice(0, most);
}

/** What a phone keeps for searching with no network: the nearest villages, and towns farther out. */
export async function placesAround(ctx: Context, centre: LatLng): Promise<ListedPlace[]> {
  const villages = await settlementsWithin(ctx, centre, AROUND.villageKm, AROUND.villages);
  const towns = bundledPlaces().towns.within(centre, AROUND.townKm).slice(0, AROUND.towns);
  return Array.from(new Set([...villages, ...towns]), withNearTown);
}

/** The nearest town or village, or null if there is none within 30 km. */
export async function nearestPlace(ctx: Context, point: LatLng): Promise<Place | null> {
  const [nearest] = await settlementsWithin(ctx, point, NEAR_KM, 1);
  return nearest ? toPlace(nearest) : null;
}

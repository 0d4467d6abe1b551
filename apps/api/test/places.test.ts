import { encodePolyline } from '@rural-cargo/shared/geo';
import { MARKETS } from '@rural-cargo/shared/places';
import type { ListedPlace, ViaSuggestions } from '@rural-cargo/shared/wire';
import { expect, test } from 'vitest';
import { nearestPlace } from '../src/places/places.service';
import { outcomeOf } from './support/client';
import { serverForFile } from './support/file-server';

const server = await serverForFile();
const farmer = await server.signIn();
const NASHIK = { lat: 19.9973, lng: 73.791 };
const PUNE = { lat: 18.5196, lng: 73.8554 };
const search = async (q: string, near = {}): Promise<ListedPlace[]> =>
  (await farmer.get('/places', { q, ...near })).items;

test.each([
  ['Lasalgaon', ['Lasalgaon', 'लासलगाव', 'लासलगांव', 'lasalgav', ' LASAL  GAON ', 'lasalga']],
  ['Nashik', ['Nashik', 'Nasik', 'नाशिक', 'नासिक']],
  ['Mumbai', ['Bombay', 'मुंबई']],
  ['Pune', ['Pune', 'Poona', 'पुणे']],
  ['Pimpalgaon Baswant', ['pimpalgaon', 'pimpalgaon b', 'पिंपळगाव बसवंत', 'Baswant']],
  ['Niphad', ['Niphad', 'Nifad', 'निफाड']],
  ['Ozar', ['Ozar', 'Ojhar', 'ओझर', 'Ozar, tal. Niphad', 'मु. पो. ओझर ता. निफाड']],
  ['Sinnar', ['Sinnar', 'सिन्नर']],
  ['Sangamner', ['Sangamner', 'संगमनेर']],
  ['Narayangaon', ['Narayangaon', 'नारायणगाव']],
  ['Chakan', ['Chakan', 'चाकण']],
  ['Igatpuri', ['Igatpuri', 'इगतपुरी']],
  ['Shahapur', ['Shahapur', 'शहापूर']],
  ['Vashi APMC', ['Vashi', 'vashi apmc', 'वाशी']],
  ['Pune Market Yard (Gultekdi)', ['Gultekdi', 'गुलटेकडी', 'pune mandi']],
])('%s comes first however it is typed', async (label, spellings) => {
  for (const typed of spellings) {
    expect((await search(typed, NASHIK))[0]?.label, typed).toBe(label);
  }
});

test('of namesakes the nearer comes first, unless the district is named', async () => {
  const solapur = { lat: 17.67, lng: 75.91 };
  expect((await search('Shahapur', solapur))[0]?.area).toContain('Tuljapur');
  expect((await search('Shahapur Thane', solapur))[0]?.area).toContain('Thane');
});

test('a PIN code lists its places, each with its taluka and nearest town', async () => {
  const places = await search('४२२ ३०६');
  expect(places.map(({ label }) => label)).toEqual(['Lasalgaon', 'Kotamgaon']);
  expect(places[1]).toMatchObject({ area: 'Niphad, Nashik', nearTown: { label: 'Lasalgaon' } });
});

test.each(['%', '_', '', "' or 1=1 --xq", '<xq>', '999999'])('%j finds nothing', async (q) => {
  expect(await search(q)).toEqual([]);
});

test('pages do not repeat a place, and a bad cursor or half a point is refused', async () => {
  const first = await farmer.get('/places', { q: 'p', ...NASHIK });
  const second = await farmer.get('/places', { q: 'p', ...NASHIK, cursor: first.nextCursor });
  expect(new Set([...first.items, ...second.items].map((row) => JSON.stringify(row))).size).toBe(
    40,
  );
  expect(await outcomeOf(farmer.get('/places', { q: 'p', cursor: 'x' }))).toBe('invalid_cursor');
  expect(await outcomeOf(farmer.get('/places', { q: 'p', lat: 20 }))).toBe('invalid_request');
});

test('the places round a point start with the nearest', async () => {
  const { places } = await farmer.get('/places/around', { lat: 20.08, lng: 74.11 });
  expect(places[0].label).toBe('Niphad');
  expect(places).toContainEqual(expect.objectContaining({ label: 'Nashik' }));
});

test('towns on the way come in travel order', async () => {
  const along = (stops: string) => farmer.get('/places/along', { stops });
  const { towns }: ViaSuggestions = await along(encodePolyline([NASHIK, PUNE]));
  const onHighway = ['Sinnar', 'Sangamner', 'Chakan'];
  const labels = towns.map(({ label }) => label);
  expect(
    labels.filter((label) => onHighway.includes(label)),
    labels.join(),
  ).toEqual(onHighway);
  expect(await outcomeOf(along('???'))).toBe('invalid_route');
});

test('a position is named after the nearest place, and the open sea after none', async () => {
  expect(await nearestPlace(server.ctx, { lat: 19.85, lng: 74 })).toMatchObject({
    label: 'Sinnar',
    devanagari: 'सिन्नर',
  });
  expect(await nearestPlace(server.ctx, { lat: 15, lng: 69 })).toBeNull();
});

test('at least 300 markets ship, each with an id of its own', () => {
  expect(new Set(MARKETS.map(({ marketId }) => marketId)).size).toBe(MARKETS.length);
  expect(MARKETS.length).toBeGreaterThanOrEqual(300);
});

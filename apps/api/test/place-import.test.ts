import { distanceKm } from '@rural-cargo/shared/geo';
import type { ListedPlace } from '@rural-cargo/shared/wire';
import { expect, test } from 'vitest';
import { importPlaces } from '../src/places/import.service';
import { forEachRow } from '../src/places/place-file';
import { nearestPlace } from '../src/places/places.service';
import { serverForFile } from './support/file-server';

const server = await serverForFile();
const farmer = await server.signIn();
const NEAR = { lat: 20.1, lng: 74.1 };
const search = async (q: string): Promise<ListedPlace[]> =>
  (await farmer.get('/places', { q, ...NEAR })).items;
const importVillages = (text: string) =>
  importPlaces(server.ctx, text, { kind: 'village', replace: true });

const CLEAN = `name,block,district,lat,lng,pin
Zendewadi Khurd,Niphad,Nashik,20.21,74.31,422399
Lasalgaon,Niphad,Nashik,20.145,74.23,
`;
const ZENDEWADI = { label: 'Zendewadi Khurd', area: 'Niphad, Nashik', lat: 20.21, lng: 74.31 };

test('imported villages are found at once, beside the bundled ones and never twice', async () => {
  await importVillages(CLEAN);
  for (const typed of ['zendew', 'झेंडेवाडी खुर्द', 'Zendewadi Niphad', '422399']) {
    expect((await search(typed))[0], typed).toMatchObject(ZENDEWADI);
  }
  expect((await search('Lasalgaon')).filter(({ label }) => label === 'Lasalgaon')).toHaveLength(1);
  expect(await nearestPlace(server.ctx, ZENDEWADI)).toMatchObject({ label: ZENDEWADI.label });
  expect(await importPlaces(server.ctx, CLEAN, { kind: 'village' })).toEqual({
    rows: 2,
    changed: 0,
  });
});

test('a file as a spreadsheet saves it gives the same places', async () => {
  await importVillages(
    'Villages, 2026;;;;\n\nLatitude;PIN Code;NAME;Longitude;District;Taluka\n;;;;;\n' +
      '20,21;422 399; Zendewadi \0 Khurd ;74,31;Nashik;Niphad\n\n',
  );
  expect(await search('422399')).toMatchObject([ZENDEWADI]);
});

test.each([
  ['Stray,Niphad,Nashik,74.3,20.2,', 'Line 5: lat 74.3, lng 20.2 is outside India'],
  ['Stray,Niphad,Nashik,,74.3,', 'Line 5: lat "" is not in decimal degrees'],
  ['Stray,Niphad,Nashik,20.2,74.3,4223', 'Line 5: the PIN "4223" is not six digits'],
  ['"Stray,Niphad,Nashik,20.2,74.3,', 'Line 5: quoted field unterminated'],
])('the bad row %s is named, and the earlier import stands', async (row, message) => {
  await importVillages(CLEAN);
  await expect(importVillages(`${CLEAN.replace('422399', '422398')}\n${row}`)).rejects.toThrow(
    message,
  );
  expect(await search('422398')).toEqual([]);
  expect(await search('422399')).toMatchObject([ZENDEWADI]);
});

test('a bad row far down a long file is named by its line', async () => {
  const rows = 'Zendewadi,Niphad,Nashik,2.021E+01,74.31,\n'.repeat(6000);
  await expect(importVillages(`${CLEAN}${rows}Stray,,,20,74,\n${rows}`)).rejects.toThrow(
    'Line 6004: the district is empty',
  );
});

test('an imported market is told from its town, and a bundled one is not doubled', async () => {
  const text = 'market,district,lat,lng\nKalwan,Nashik,20.49,74.03\nSinnar,Nashik,19.85,74.06';
  await importPlaces(server.ctx, text, { kind: 'market' });
  expect((await search('कळवण'))[0]).toMatchObject({
    label: 'Kalwan Market',
    marketId: 'kalwan-nashik',
  });
  expect((await search('Sinnar')).filter(({ label }) => label === 'Sinnar Market')).toHaveLength(1);
});

test('other work of the process goes on while a long file is read', async () => {
  let rows = 0;
  const rowsAtNextTurn = new Promise((resolve) => setImmediate(() => resolve(rows)));
  await forEachRow(CLEAN + 'Rui,Niphad,Nashik,20.2,74.3,\n'.repeat(20_000), () => rows++);
  expect(await rowsAtNextTurn).toBeLessThan(rows / 2);
});

/** 400 villages named Xa0 to Xa399, on a square about 20 km wide. */
const crowdAt = ({ lat, lng }: typeof NEAR) =>
  Array.from({ length: 400 }, (_, index) => ({
    label: `Xa${index}`,
    lat: lat + (Math.floor(index / 20) - 10) / 100,
    lng: lng + ((index % 20) - 10) / 100,
  }));
const importCrowd = (places: ReturnType<typeof crowdAt>) =>
  importVillages(
    `name,district,lat,lng\n${places.map(({ label, lat, lng }) => `${label},D,${lat},${lng}\n`).join('')}`,
  );

test('the villages round a point are the nearest in km, where a degree east is short', async () => {
  const centre = { lat: 34.5031, lng: 78.5017 };
  const crowd = crowdAt({ lat: 34.5, lng: 78.5 });
  await importCrowd(crowd);
  const nearest = crowd.sort((a, b) => distanceKm(a, centre) - distanceKm(b, centre)).slice(0, 250);
  const { places } = await farmer.get('/places/around', centre);
  expect(places).toMatchObject(nearest.map(({ label }) => ({ label })));
  expect(await nearestPlace(server.ctx, { lat: 15, lng: 69 })).toBeNull();
});

test('a whole name farther off is found among many near names that start with it', async () => {
  await importCrowd([...crowdAt({ lat: 20.3, lng: 74.3 }), { label: 'Xa', lat: 19.45, lng: 74.1 }]);
  expect((await search('xa')).map(({ label }) => label)).toContain('Xa');
});

import { LIMITS, toLatinDigits } from '@rural-cargo/shared';
import { isInIndia } from '@rural-cargo/shared/geo';
import { areaKeys, keyOf, looseKey, wordsOf } from '@rural-cargo/shared/places';
import { deflateSync, inflateSync } from 'node:zlib';
import { transact, type Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import { cellOf } from './cells';
import { analysePlaces, beginImport, upsertPlaces } from './import.sql';
import { forEachRow, type PlaceCells } from './place-file';
import type { ImportedKind, ImportedRow } from './places.sql';

const BATCH_ROWS = 5000;
/** Leaves room in a label for the word "Market". */
const MOST_CHARS = LIMITS.labelChars - 10;

interface ImportOptions {
  kind: ImportedKind;
  /** Removes the places of this kind that earlier imports added. */
  replace?: boolean;
  onProgress?: (done: number, total: number) => void;
}

function degrees(cells: PlaceCells, column: 'lat' | 'lng'): number {
  // No coordinate has thousands, so a comma can only be a decimal one.
  const text = toLatinDigits(cells(column).normalize('NFKC')).replace(',', '.');
  if (!/^-?\d+(\.\d*)?(e[+-]?\d+)?$/i.test(text)) {
    throw new OperatorError(`${column} "${cells(column)}" is not in decimal degrees`);
  }
  return Number(Number(text).toFixed(5));
}

function pinOf(cell: string): string | null {
  const pin = toLatinDigits(cell)
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[\s,.']/g, '');
  if (!/^([1-9]\d{5})?$/.test(pin)) throw new OperatorError(`the PIN "${cell}" is not six digits`);
  return pin || null;
}

function toRow(cells: PlaceCells, kind: ImportedKind): ImportedRow {
  const [name, district, taluka] = [cells('name'), cells('district'), cells('taluka')];
  const words = wordsOf(name);
  if (words.length === 0)
    throw new OperatorError(`the name "${name}" has no Latin or Indian letters`);
  if (district === '') throw new OperatorError('the district is empty');
  const point = { lat: degrees(cells, 'lat'), lng: degrees(cells, 'lng') };
  if (!isInIndia(point)) {
    throw new OperatorError(`lat ${point.lat}, lng ${point.lng} is outside India`);
  }
  const hasTaluka = taluka !== '' && taluka.toLowerCase() !== district.toLowerCase();
  const area = (hasTaluka ? [taluka, district] : [district, cells('state')])
    .filter(Boolean)
    .join(', ');
  const devanagari = cells('devanagari');
  if ([name, area, devanagari].some((text) => text.length > MOST_CHARS)) {
    throw new OperatorError(`a name is over ${MOST_CHARS} characters long`);
  }
  const key = keyOf(words);
  return {
    cell: cellOf(point),
    key,
    ...point,
    kind,
    tailKey: keyOf(words.slice(1)) || null,
    looseKey: looseKey(key),
    name,
    devanagari: devanagari || null,
    area,
    areaKeys: ` ${areaKeys(area).join(' ')}`,
    pin: pinOf(cells('pin')),
  };
}

/** Checks the whole file first. Batches wait as compressed JSON, to save memory. */
async function readBatches(
  text: string,
  kind: ImportedKind,
): Promise<{ batches: Buffer[]; rows: number }> {
  const batches: Buffer[] = [];
  // One statement cannot write a row twice.
  const batch = new Map<string, ImportedRow>();
  let rows = 0;
  const seal = (): void => {
    batches.push(deflateSync(JSON.stringify([...batch.values()]), { level: 1 }));
    batch.clear();
  };
  await forEachRow(text, (cells) => {
    const row = toRow(cells, kind);
    batch.set(`${row.key} ${row.lat} ${row.lng}`, row);
    if (++rows % BATCH_ROWS === 0) seal();
  });
  if (batch.size > 0) seal();
  if (rows === 0) throw new OperatorError('The file has a header but no rows.');
  return { batches, rows };
}

/** All of the file or none of it. A place is known by its name and point, so a repeat adds nothing. */
export async function importPlaces(
  ctx: Context,
  text: string,
  { kind, replace = false, onProgress }: ImportOptions,
): Promise<{ rows: number; changed: number }> {
  const { batches, rows } = await readBatches(text, kind);
  const changed = await transact(ctx, async ({ db }) => {
    await beginImport(db, replace ? kind : null);
    let written = 0;
    for (const [index, batch] of batches.entries()) {
      written += await upsertPlaces(db, inflateSync(batch).toString());
      onProgress?.(Math.min((index + 1) * BATCH_ROWS, rows), rows);
    }
    await analysePlaces(db);
    return written;
  });
  return { rows, changed };
}

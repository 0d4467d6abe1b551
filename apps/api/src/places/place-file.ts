import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import { OperatorError } from '../platform/errors';

/** Each column's accepted headings, without letter case, spaces or signs. */
const HEADINGS = {
  name: ['name', 'village', 'villagename', 'market', 'marketname'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  district: ['district'],
  taluka: ['taluka', 'tehsil', 'block', 'subdistrict'],
  state: ['state'],
  pin: ['pin', 'pincode'],
  devanagari: ['devanagari'],
};
const REQUIRED = ['name', 'lat', 'lng', 'district'] as const;
const MOST_TITLE_LINES = 20;
const PIECE_CHARS = 64 * 1024;

type Column = keyof typeof HEADINGS;
export type PlaceCells = (column: Column) => string;

export async function readPlaceFile(path: string): Promise<string> {
  try {
    const bytes = await readFile(path);
    const plain = /\.gz$/i.test(path) ? gunzipSync(bytes) : bytes;
    return new TextDecoder('utf-8', { fatal: true }).decode(plain).replace(/\r\n?/g, '\n');
  } catch (error) {
    const cause = error instanceof TypeError ? 'save it as "CSV UTF-8"' : (error as Error).message;
    throw new OperatorError(`${path} cannot be read: ${cause}.`);
  }
}

function findHeader(text: string): { line: number; delimiter: string; headings: string[] } {
  for (const [index, line] of text.split('\n', MOST_TITLE_LINES).entries()) {
    const { data, meta } = Papa.parse<string[]>(line);
    const headings = (data[0] ?? []).map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
    if (REQUIRED.every((column) => HEADINGS[column].some((name) => headings.includes(name)))) {
      return { line: index + 1, delimiter: meta.delimiter, headings };
    }
  }
  throw new OperatorError(`No header row has all the columns ${REQUIRED.join(', ')}.`);
}

/** In pieces, so that the parser holds few lines at once and the database's sockets are served. */
async function* piecesOf(text: string): AsyncGenerator<string> {
  for (let start = 0; start < text.length; start += PIECE_CHARS) {
    yield text.slice(start, start + PIECE_CHARS);
    await setImmediate();
  }
}

/** Calls `take` for each row under the header. What it throws is reported with the row's line. */
export async function forEachRow(text: string, take: (cells: PlaceCells) => void): Promise<void> {
  const { line: headerLine, delimiter, headings } = findHeader(text);
  const positionOf = (names: string[]): number =>
    headings.indexOf(names.find((name) => headings.includes(name)) ?? ' ');
  const positions = new Map(
    Object.entries(HEADINGS).map(([key, names]) => [key, positionOf(names)]),
  );
  const body = text.slice(text.split('\n', headerLine).join('\n').length + 1);
  let rowStart = 0;
  const step = ({ data, errors, meta }: Papa.ParseStepResult<string[]>): void => {
    if (errors[0]) throw new OperatorError(errors[0].message.toLowerCase());
    const filled = data.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (filled > headings.length) throw new OperatorError('it has more cells than the header');
    if (filled > 0) {
      take((column) =>
        (data[positions.get(column) ?? -1] ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim(),
      );
    }
    rowStart = meta.cursor;
  };
  try {
    await new Promise((complete, error) => {
      const pieces = Readable.from(piecesOf(body));
      Papa.parse<string[]>(pieces, { delimiter, newline: '\n', step, complete, error });
    });
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    const line = headerLine + body.slice(0, rowStart).split('\n').length;
    throw new OperatorError(`Line ${line}: ${error.message}. Nothing was imported.`);
  }
}

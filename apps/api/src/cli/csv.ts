import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';

export type CsvRow = (string | number)[];

/** Tells a spreadsheet that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA = /^[=+\-@\t\r]/;

const toCsv = (rows: CsvRow[]): string => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** Prints as fast as the reader takes it. Text that a spreadsheet would run gets a leading quote. */
export function printCsv(
  header: string[],
  batches: AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>,
): Promise<void> {
  async function* chunks(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + toCsv([header]);
    for await (const rows of batches) if (rows.length > 0) yield toCsv(rows);
  }
  return pipeline(chunks, process.stdout, { end: false });
}

import { groupDigits } from '@rural-cargo/shared';
import { Argument, Command } from 'commander';
import { importPlaces } from '../places/import.service';
import { readPlaceFile } from '../places/place-file';
import { withContext } from './with-context';

const KINDS = { villages: 'village', markets: 'market' } as const;
const REPORT_EVERY_ROWS = 50_000;

const COLUMNS_HELP = `
Columns, in any order: name, district, lat, lng; optionally taluka (or block), state, pin, devanagari.
The whole file is imported or none of it, and importing it again adds nothing.`;

const count = (rows: number): string => groupDigits(String(rows));

function reportProgress(done: number, total: number): void {
  if (done % REPORT_EVERY_ROWS === 0) console.error(`${count(done)} of ${count(total)} rows`);
}

export const importCommand = new Command('import')
  .description('Add villages or markets to the place search')
  .addArgument(new Argument('<kind>', 'what the file lists').choices(Object.keys(KINDS)))
  .argument('<file>', 'a UTF-8 .csv or .csv.gz file')
  .option('--replace', 'remove the places of this kind that earlier imports added')
  .addHelpText('after', COLUMNS_HELP)
  .action((kind: keyof typeof KINDS, file: string, { replace }: { replace?: boolean }) =>
    withContext(async (ctx) => {
      console.error(`Checking ${file}`);
      const options = { kind: KINDS[kind], replace, onProgress: reportProgress };
      const { rows, changed } = await importPlaces(ctx, await readPlaceFile(file), options);
      console.log(`Rows imported: ${count(rows)}. New or changed: ${count(changed)}.`);
    }),
  );

import { formatRegNo, indiaDate, toRupees } from '@rural-cargo/shared';
import type { Contact } from '@rural-cargo/shared/wire';
import { Command, InvalidArgumentError } from 'commander';
import { invoiceSeries, type InvoiceRow } from '../billing/billing.service';
import { financialYear } from '../billing/invoice-number';
import type { Context } from '../platform/context';
import { printCsv, type CsvRow } from './csv';
import { withContext } from './with-context';

/** With no plus sign and with a gap, a spreadsheet takes it for neither a formula nor a figure. */
const phoneOf = ({ phone }: Contact): string => phone?.replace(/^\+91(\d{5})/, '$1 ') ?? '';

const COLUMNS: Record<string, (row: InvoiceRow) => CsvRow[number]> = {
  number: (row) => row.number,
  date: (row) => indiaDate(row.issuedAt),
  booking: ({ snapshot }) => snapshot.ref,
  customer: ({ snapshot }) => snapshot.customer.name,
  customer_phone: ({ snapshot }) => phoneOf(snapshot.customer),
  transporter: ({ snapshot }) => snapshot.carrier.name,
  transporter_phone: ({ snapshot }) => phoneOf(snapshot.carrier),
  vehicle: ({ snapshot }) => formatRegNo(snapshot.vehicle.regNo),
  from: ({ snapshot }) => snapshot.pickup.label,
  to: ({ snapshot }) => snapshot.drop.label,
  agreed: (row) => toRupees(row.agreedPaise),
  subtotal: (row) => toRupees(row.totalPaise - row.taxPaise),
  tax_percent: (row) => row.taxPercent,
  tax: (row) => toRupees(row.taxPaise),
  total: (row) => toRupees(row.totalPaise),
};

function parseYear(typed: string): number {
  const [, from, to] = /^(?:20)?(\d\d)(?:[-/](?:20)?(\d\d))?$/.exec(typed.trim()) ?? [];
  if (from && (!to || Number(to) === Number(from) + 1)) return 2000 + Number(from);
  throw new InvalidArgumentError('Give a financial year, such as 2026-27.');
}

interface Options {
  year?: number;
  proforma?: boolean;
}

async function* batches(ctx: Context, { year, proforma }: Options): AsyncGenerator<CsvRow[]> {
  const kind = proforma ? 'proforma' : 'final';
  const series = { kind, financialYear: year ?? financialYear(ctx.clock.now()) } as const;
  for await (const rows of invoiceSeries(ctx, series)) {
    yield rows.map((row) => Object.values(COLUMNS).map((valueOf) => valueOf(row)));
  }
}

export const exportInvoicesCommand = new Command('export-invoices')
  .description("Print a financial year's invoices as CSV")
  .option('--year <year>', 'such as 2026-27; by default the running one', parseYear)
  .option('--proforma', 'the proformas in place of the final invoices')
  .action((options: Options) =>
    withContext((ctx) => printCsv(Object.keys(COLUMNS), batches(ctx, options))),
  );

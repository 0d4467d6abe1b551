import { includedTaxPaise } from '@rural-cargo/shared';
import type { Contact, Invoice } from '@rural-cargo/shared/wire';
import { randomUUID } from 'node:crypto';
import type { Context, Tx } from '../platform/context';
import { groupBy } from '../platform/rows';
import { financialYear, invoiceNumber } from './invoice-number';
import { toInvoice } from './invoice-view';
import * as invoices from './invoices.sql';

export type InvoiceRow = invoices.InvoiceRow;

interface NewInvoice extends Omit<invoices.Snapshot, 'pickupAt'> {
  kind: Invoice['kind'];
  bookingId: string;
  pickupAt: Date;
  agreedPaise: number;
  totalPaise: number;
}

/** Picks each field, since a caller's records hold more than an invoice may keep. */
function freeze(invoice: NewInvoice): invoices.Snapshot {
  const party = ({ id, name, phone }: Contact): Contact => ({ id, name, phone });
  return {
    ref: invoice.ref,
    language: invoice.language,
    customer: party(invoice.customer),
    carrier: party(invoice.carrier),
    driver: party(invoice.driver),
    vehicle: { regNo: invoice.vehicle.regNo, type: invoice.vehicle.type },
    pickup: invoice.pickup,
    drop: invoice.drop,
    pickupAt: invoice.pickupAt.toISOString(),
    items: invoice.items.map(({ name, quantity, unit, weightKg }) => {
      return { name, quantity, unit, weightKg };
    }),
  };
}

/** Every other invoice of the kind waits from here to the commit, so call it late. */
export async function issueInvoice(tx: Tx, invoice: NewInvoice): Promise<void> {
  const { kind, bookingId, agreedPaise, totalPaise, customer, carrier, driver } = invoice;
  const issuedAt = tx.clock.now();
  const year = financialYear(issuedAt);
  const serial = await invoices.takeSerial(tx.db, kind, year);
  await invoices.insertInvoice(tx.db, {
    ...{ bookingId, kind, serial, agreedPaise, totalPaise, issuedAt },
    id: randomUUID(),
    financialYear: year,
    number: invoiceNumber(kind, year, serial),
    taxPercent: tx.config.TAX_PERCENT,
    taxPaise: includedTaxPaise(totalPaise, tx.config.TAX_PERCENT),
    partyIds: [customer.id, carrier.id, driver.id],
    snapshot: JSON.stringify(freeze(invoice)),
  });
}

/** A booking with no invoice is left out. A proforma that was replaced is not shown. */
export async function invoicesOf(
  ctx: Context,
  bookingIds: Iterable<string>,
): Promise<Map<string, Invoice[]>> {
  const current = await invoices.selectCurrent(ctx.db, bookingIds);
  return groupBy(current.map(toInvoice), (invoice) => invoice.bookingId);
}

export async function bookingOfInvoice(
  ctx: Context,
  invoiceId: string,
): Promise<string | undefined> {
  return (await invoices.selectInvoice(ctx.db, invoiceId))?.bookingId;
}

const EXPORT_BATCH = 1000;

/** One year's series in the order of its numbers, a batch at a time. */
export async function* invoiceSeries(
  ctx: Context,
  series: Pick<InvoiceRow, 'kind' | 'financialYear'>,
): AsyncGenerator<InvoiceRow[]> {
  for (let after = 0; ;) {
    const batch = await invoices.selectSeries(ctx.db, series, after, EXPORT_BATCH);
    const last = batch.at(-1);
    if (!last) return;
    yield batch;
    after = last.serial;
  }
}

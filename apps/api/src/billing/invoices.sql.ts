import type { Language, VehicleType } from '@rural-cargo/shared';
import type { Contact, Invoice, NewItem, Place } from '@rural-cargo/shared/wire';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Db } from '../platform/database';
import { anyOf, type Json } from '../platform/sql';

/** What an invoice shows besides its amounts. Only erasure changes it. */
export interface Snapshot {
  ref: number;
  /** The customer's. */
  language: Language;
  customer: Contact;
  carrier: Contact;
  driver: Contact;
  vehicle: { regNo: string; type: VehicleType };
  pickup: Place;
  drop: Place;
  pickupAt: string;
  items: NewItem[];
}

interface InvoicesTable {
  id: string;
  bookingId: string;
  kind: Invoice['kind'];
  financialYear: number;
  serial: number;
  number: string;
  agreedPaise: number;
  totalPaise: number;
  taxPaise: number;
  taxPercent: number;
  partyIds: string[];
  snapshot: Json<Snapshot>;
  issuedAt: Date;
}

declare module '../platform/database' {
  interface Tables {
    invoices: InvoicesTable;
    invoiceCounters: { kind: Invoice['kind']; financialYear: number; lastSerial: number };
  }
}

export type InvoiceRow = Selectable<InvoicesTable>;

const SUMMARY = [
  'id',
  'bookingId',
  'kind',
  'number',
  'agreedPaise',
  'totalPaise',
  'taxPaise',
  'issuedAt',
] as const;
export type InvoiceSummary = Pick<InvoiceRow, (typeof SUMMARY)[number]>;

/** The counter's row stays locked until the transaction ends. */
export async function takeSerial(
  db: Db,
  kind: Invoice['kind'],
  financialYear: number,
): Promise<number> {
  const { lastSerial } = await db
    .insertInto('invoiceCounters')
    .values({ kind, financialYear, lastSerial: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['kind', 'financialYear'])
        .doUpdateSet({ lastSerial: sql`invoice_counters.last_serial + 1` }),
    )
    .returning('lastSerial')
    .executeTakeFirstOrThrow();
  return lastSerial;
}

export async function insertInvoice(db: Db, invoice: Insertable<InvoicesTable>): Promise<void> {
  await db.insertInto('invoices').values(invoice).execute();
}

/** The newest of each kind for each booking, the proforma first. */
export function selectCurrent(db: Db, bookingIds: Iterable<string>): Promise<InvoiceSummary[]> {
  return db
    .selectFrom('invoices')
    .select(SUMMARY)
    .distinctOn(['bookingId', 'kind'])
    .where('bookingId', '=', anyOf(bookingIds))
    .orderBy('bookingId')
    .orderBy('kind', 'desc')
    .orderBy('financialYear', 'desc')
    .orderBy('serial', 'desc')
    .execute();
}

export function selectInvoice(db: Db, id: string): Promise<InvoiceRow | undefined> {
  return db.selectFrom('invoices').selectAll().where('id', '=', id).executeTakeFirst();
}

export function selectSeries(
  db: Db,
  series: Pick<InvoiceRow, 'kind' | 'financialYear'>,
  afterSerial: number,
  limit: number,
): Promise<InvoiceRow[]> {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where((where) => where.and(series))
    .where('serial', '>', afterSerial)
    .orderBy('serial')
    .limit(limit)
    .execute();
}

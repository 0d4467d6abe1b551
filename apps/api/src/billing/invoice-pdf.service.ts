import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { selectInvoice } from './invoices.sql';
import { drawInvoice } from './pdf/draw-invoice';

/** The caller has checked that the reader is a party to the booking. */
export async function invoicePdf(
  ctx: Context,
  invoiceId: string,
): Promise<{ fileName: string; bytes: Buffer }> {
  const invoice = found(await selectInvoice(ctx.db, invoiceId));
  const fileName = `${invoice.number.replaceAll('/', '-')}.pdf`;
  return { fileName, bytes: await drawInvoice(invoice) };
}

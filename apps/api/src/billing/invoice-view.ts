import { toRupees } from '@rural-cargo/shared';
import type { Invoice } from '@rural-cargo/shared/wire';
import type { InvoiceSummary } from './invoices.sql';

export function toInvoice(row: InvoiceSummary): Invoice {
  const { id, bookingId, kind, number, agreedPaise, totalPaise, taxPaise } = row;
  const lines: Invoice['lines'] = [{ kind: 'freight', amount: toRupees(agreedPaise) }];
  if (totalPaise !== agreedPaise) {
    lines.push({ kind: 'adjustment', amount: toRupees(totalPaise - agreedPaise) });
  }
  return {
    ...{ id, bookingId, kind, number, lines },
    subtotal: toRupees(totalPaise - taxPaise),
    tax: toRupees(taxPaise),
    total: toRupees(totalPaise),
    pdfUrl: `/invoices/${id}/pdf`,
    issuedAt: row.issuedAt.toISOString(),
  };
}

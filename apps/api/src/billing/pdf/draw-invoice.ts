import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { InvoiceRow } from '../invoices.sql';
import { drawAmounts, drawHeading, drawItems } from './sections';
import { COLORS, PAGE, Sheet, STYLES, WHOLE_WIDTH } from './sheet';
import { drawText, type Pdf } from './typesetting';

function drawPageFrames(pdf: Pdf, number: string): void {
  const { count } = pdf.bufferedPageRange();
  const top = PAGE.bottom + 16;
  for (let page = 1; page <= count; page++) {
    pdf.switchToPage(page - 1);
    pdf.rect(0, 0, PAGE.width, 8).fill(COLORS.accent);
    drawText(pdf, `Rural Cargo · ${number}`, STYLES.caption, WHOLE_WIDTH, top);
    drawText(pdf, `${page} / ${count}`, STYLES.caption, { ...WHOLE_WIDTH, align: 'right' }, top);
  }
}

/** The same invoice always gives the same bytes. */
export function drawInvoice(invoice: InvoiceRow): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    pdfVersion: '1.5',
    bufferPages: true,
    // Spares loading Helvetica, which is never used.
    font: '',
    info: { Title: invoice.number, Creator: 'Rural Cargo', CreationDate: invoice.issuedAt },
  });
  const sheet = new Sheet(pdf);
  for (const draw of [drawHeading, drawItems, drawAmounts]) draw(sheet, invoice);
  drawPageFrames(pdf, invoice.number);
  pdf.end();
  return buffer(pdf);
}

import type { Invoice } from '@rural-cargo/shared/wire';
import { get } from './api-call';
import { request } from './client';
import { openPdf } from './pdf-file';

/** Downloads an invoice and hands it to the phone's viewer. Throws an ApiError. */
export async function openInvoice({ pdfUrl, number }: Invoice): Promise<void> {
  const pdf = await request({ ...get<ArrayBuffer>(pdfUrl), binary: true });
  await openPdf(`${number.replace(/\W/g, '-')}.pdf`, pdf);
}

import { execFileSync } from 'node:child_process';
import { hasPrograms } from './programs';

export const canReadPdfs = hasPrograms(['pdftotext'], 'apt-get install poppler-utils');

/** The text that a reader would copy. A form feed ends each page. */
export function textOfPdf(bytes: Buffer) {
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes, encoding: 'utf8' });
}

export async function download(
  reader: { raw(method: string, path: string): Promise<Response> },
  invoice: { pdfUrl: string },
) {
  const reply = await reader.raw('GET', invoice.pdfUrl);
  if (!reply.ok) throw new Error(`The PDF gave status ${reply.status}`);
  return Buffer.from(await reply.arrayBuffer());
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ApiError } from './api-error';

/** Only the newest PDF is kept, so that invoices do not pile up on a shared phone. */
async function saveOnly(name: string, pdf: ArrayBuffer): Promise<File> {
  const folder = new Directory(Paths.cache, 'invoices');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  await file.write(new Uint8Array(pdf));
  return file;
}

export async function openPdf(name: string, pdf: ArrayBuffer): Promise<void> {
  const file = await saveOnly(name, pdf).catch(() => {
    throw new ApiError({ code: 'not_saved' });
  });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

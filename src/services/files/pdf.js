import { cachePath, moveFile } from '@device/files';
import { printToPdf } from '@device/print';
import { shareFile } from '@device/share';

/** Makes a PDF on the phone, with no network, and offers it to other apps as `fileName`. */
export async function sharePdf({ html, fileName }) {
  const path = cachePath(`pdf/${fileName}`);
  await moveFile(await printToPdf(String(html)), path);
  await shareFile({ path, type: 'application/pdf' });
}

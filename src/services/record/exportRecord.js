import { dayOf } from '@nogoya/rules';
import { cachePath } from '@device/files';
import { shareFile } from '@device/share';
import { serverNow } from '@store/settings';
import { downloadAsPatient } from '../files/downloads';

/** Fetches the whole record as a zip, and offers it to other apps. */
export async function exportRecord({ onProgress, signal }) {
  const path = cachePath(`export/nogoya-${dayOf(serverNow())}.zip`);
  await downloadAsPatient('/me/export', { path, onProgress, signal });
  await shareFile({ path, type: 'application/zip' });
}

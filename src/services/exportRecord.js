import { dayOf } from '@nogoya/rules';
import { ApiError } from '@api/ApiError';
import { withAccessToken } from '@api/tokens';
import { SERVER_URL } from '@config';
import { cachePath, downloadFile } from '@device/files';
import { shareFile } from '@device/share';
import { i18n } from '@i18n';
import { serverNow } from '@store/settings';

const FAILURES = { 0: 'common.failure.unreachable', 429: 'profile.export.tooOften' };

/** Fetches the whole record as a zip, and offers it to other apps. */
export async function exportRecord({ onProgress, signal }) {
  const path = cachePath(`export/nogoya-${dayOf(serverNow())}.zip`);
  await withAccessToken(async token => {
    const headers = { Authorization: `Bearer ${token}` };
    const { status = 0 } = await downloadFile({
      url: `${SERVER_URL}/me/export`,
      path,
      headers,
      onProgress,
      signal,
    }).catch(() => ({}));
    if (status !== 200) {
      throw new ApiError(status, {
        code: 'export_failed',
        message: i18n.t(FAILURES[status] ?? 'common.failure.unexpected'),
      });
    }
  });
  await shareFile({ path, type: 'application/zip' });
}

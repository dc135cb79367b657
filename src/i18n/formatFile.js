import { PDF } from '@nogoya/rules';
import { i18n } from '.';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "240 Ko" or "1,2 Mo" */
export function formatSize(bytes) {
  if (bytes < 1000 * KILOBYTE) {
    return i18n.t('documents.kilobytes', { size: Math.ceil(bytes / KILOBYTE) });
  }
  const [whole, tenths] = (bytes / MEGABYTE).toFixed(1).split('.');
  return i18n.t('documents.megabytes', { whole, tenths });
}

const formatPdf = count => (count ? i18n.t('documents.pages', { count }) : 'PDF');

/** "3 pages · 460 Ko", "PDF · 240 Ko" when its pages are not counted, or "Photo · 240 Ko" */
export const formatFile = ({ mimeType, pageCount, sizeBytes }) =>
  `${mimeType === PDF ? formatPdf(pageCount) : i18n.t('documents.photo')} · ${formatSize(sizeBytes)}`;

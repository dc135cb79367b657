import { i18n } from '@i18n';
import { formatDate, formatHour, withZone } from '@i18n/format';

/** "8 janvier 2027 à 10 h", for a sentence or a document, where "Demain" would not do. */
export const formatMoment = instant =>
  withZone(i18n.t('common.time.dayAt', { day: formatDate(instant), time: formatHour(instant) }));

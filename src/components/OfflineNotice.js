import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useNow } from '@hooks/useNow';
import { formatAgo } from '@i18n/format';
import { useOnline } from '@store/connection';
import { useSettings } from '@store/settings';
import { Notice } from './ui';

/** Shows while offline: the age of `query`'s saved copy, then `text` on what must wait. */
export default function OfflineNotice({ query, text, style }) {
  const { t } = useTranslation();
  const now = useNow();
  const clockOffsetMs = useSettings(settings => settings.clockOffsetMs);
  if (useOnline()) return null;

  const state = query?.dataUpdatedAt
    ? t('common.offline.copy', { ago: formatAgo(query.dataUpdatedAt + clockOffsetMs, now) })
    : t('common.offline.notice');
  return (
    <Notice
      tone="waiting"
      role="status"
      icon={mdiCloudOffOutline}
      text={text ? `${state} ${text}` : state}
      style={style}
    />
  );
}

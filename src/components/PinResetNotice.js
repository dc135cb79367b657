import { useTranslation } from 'react-i18next';
import { formatDeadline } from '@i18n/format';
import { serverNow } from '@store/settings';
import { Notice } from './ui';

/** Says that somebody has asked for the PIN to be erased, while that is pending. */
export default function PinResetNotice({ resetAt }) {
  const { t } = useTranslation();
  if (!resetAt) return null;
  const title = t('lock.reset.on', { when: formatDeadline(resetAt, serverNow()) });
  return <Notice tone="waiting" title={title} text={t('lock.reset.toKeep')} />;
}

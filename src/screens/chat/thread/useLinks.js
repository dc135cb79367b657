import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@components/ui';
import { openOutside } from '@device/webPage';
import { callNumber } from '@services/navigation/phoneCall';
import { showFailure } from '@services/navigation/toast';

export const followLink = ({ number, url }) =>
  number ? callNumber(number) : openOutside(url).catch(showFailure);

/** Gives `openLink(part)`, and the sheet in which an address first shows its host. */
export function useLinks() {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(null);
  const openLink = useCallback(link => (link.number ? followLink : setAsked)(link), []);

  function open() {
    setAsked(null);
    followLink(asked);
  }

  const sheet = asked && (
    <ConfirmSheet
      open
      variant="main"
      title={t('chat.link.title', { host: asked.host })}
      text={t('chat.link.text')}
      confirmLabel={t('chat.link.confirm')}
      onConfirm={open}
      onClose={() => setAsked(null)}
    />
  );
  return [openLink, sheet];
}

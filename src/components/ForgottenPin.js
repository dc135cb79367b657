import { mdiClockOutline, mdiHeadset } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDeadline } from '@i18n/format';
import { serverNow } from '@store/settings';
import FailureNotice from './FailureNotice';
import SupportLink from './SupportLink';
import { Button, Divider, ListRow, Sheet, Stack } from './ui';

/** The link, and the two ways to be rid of a PIN. `children` are further buttons. */
export default function ForgottenPin({ resetAt, askForReset, children }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const request = useMutation({ mutationFn: askForReset });

  const footer = (
    <>
      {!resetAt && (
        <Button
          label={t('lock.forgot.ask')}
          busy={request.isPending}
          onPress={() => request.mutate()}
        />
      )}
      {children}
    </>
  );

  return (
    <>
      <Button variant="link" label={t('lock.forgot.title')} onPress={() => setOpen(true)} />
      <Sheet
        open={isOpen}
        title={t('lock.forgot.title')}
        footer={footer}
        onClose={() => setOpen(false)}
      >
        <FailureNotice error={request.error} />
        <Stack>
          <ListRow
            square
            compact
            icon={mdiHeadset}
            tone="teal"
            title={t('lock.forgot.call')}
            detail={t('lock.forgot.callHow')}
          />
          <SupportLink />
          <Divider />
          <ListRow
            square
            aria-live="polite"
            icon={mdiClockOutline}
            tone="sun"
            title={
              resetAt
                ? t('lock.reset.on', { when: formatDeadline(resetAt, serverNow()) })
                : t('lock.forgot.wait')
            }
            detail={t('lock.forgot.waitHow')}
          />
        </Stack>
      </Sheet>
    </>
  );
}

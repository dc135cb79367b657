import { mdiTimerOutline } from '@mdi/js';
import { MINUTE, SECOND, toMs } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentAction } from '@api/appointments';
import FailureNotice from '@components/FailureNotice';
import OfflineNotice from '@components/OfflineNotice';
import { Badge, Button, ConfirmSheet, Screen, TopBar } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatTimeToPay } from '@i18n/format';
import { forgetDraft } from '@services/booking/draft';
import { hasOpenPayment } from '@services/booking/steps';
import { useOnline } from '@store/connection';

function Countdown({ hold }) {
  const now = useNow(SECOND);
  return (
    <Badge
      tone={toMs(hold.heldUntil) - now < MINUTE ? 'danger' : 'waiting'}
      icon={mdiTimerOutline}
      label={formatTimeToPay(hold, now)}
    />
  );
}

function ReleaseSlot({ appointment }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const release = useAppointmentAction(appointment.id, 'release');
  return (
    <>
      <Button
        variant="dangerLink"
        label={t('booking.release.action')}
        disabled={!useOnline()}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        title={t('booking.release.title')}
        text={t(hasOpenPayment(appointment) ? 'booking.release.ifPaid' : 'booking.release.text')}
        confirmLabel={t('booking.release.confirm')}
        keepLabel={t('booking.release.keep')}
        busy={release.isPending}
        onConfirm={() => release.mutateAsync().then(forgetDraft, () => {})}
        onClose={() => setAsking(false)}
      >
        <FailureNotice error={release.error} />
      </ConfirmSheet>
    </>
  );
}

/** What every step of a live hold shows: its countdown, the offline notice and the way out. */
export default function HoldFrame({ appointment, error, footer, children }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return (
    <Screen
      head={<TopBar title={t('booking.title')} end={<Countdown hold={appointment} />} />}
      footer={
        isOnline ? (
          <>
            <FailureNotice error={error} />
            {footer}
          </>
        ) : (
          <OfflineNotice text={t('booking.offline')} />
        )
      }
    >
      {children}
      {!isOnline && footer}
      <ReleaseSlot appointment={appointment} />
    </Screen>
  );
}

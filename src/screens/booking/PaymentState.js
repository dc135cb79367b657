import { mdiAlertCircleOutline, mdiRefresh, mdiShareVariantOutline, mdiTimerSand } from '@mdi/js';
import { PROVIDER_NAMES } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import SupportLink from '@components/SupportLink';
import { Amount, Button, Card, Fact, Outcome } from '@components/ui';
import { formatTime } from '@i18n/format';
import { useOnline } from '@store/connection';
import HoldFrame from './HoldFrame';
import { currentPayment } from '@services/booking/steps';

const LOOKS = {
  pending: { icon: mdiTimerSand, tone: 'waiting' },
  mismatch: { icon: mdiAlertCircleOutline, tone: 'waiting' },
  failed: { icon: mdiAlertCircleOutline, tone: 'danger' },
};

/** A payment that the provider has not answered for yet, or has refused. */
export default function PaymentState({ appointment, payment, onEdit }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { status, doubt, provider, amountXof } = currentPayment(appointment);
  const state = status === 'pending' && doubt === 'mismatch' ? doubt : status;
  const isFailed = state === 'failed';

  const actions = (
    <>
      <Button
        variant={isFailed ? 'main' : 'tinted'}
        icon={isFailed ? mdiRefresh : undefined}
        label={t(isFailed ? 'booking.retry' : 'booking.reopen')}
        disabled={!isOnline}
        busy={payment.isPending}
        onPress={() => payment.open({ provider })}
      />
      <Button variant="link" label={t('booking.payAnotherWay')} onPress={onEdit} />
    </>
  );

  return (
    <HoldFrame
      appointment={appointment}
      error={payment.error}
      footer={state === 'mismatch' ? <SupportLink /> : actions}
    >
      <Outcome
        {...LOOKS[state]}
        title={t(`booking.${state}.title`)}
        hint={t(`booking.${state}.hint`, {
          provider: PROVIDER_NAMES[provider],
          time: formatTime(appointment.heldUntil),
        })}
      />
      <Card>
        <Fact label={t('booking.price.due')}>
          <Amount xof={amountXof} variant="smallStrong" />
        </Fact>
        <Fact label={t('booking.provider')} value={PROVIDER_NAMES[provider]} />
      </Card>
      {state !== 'mismatch' && (
        <Button
          variant="link"
          icon={mdiShareVariantOutline}
          label={t('booking.share.action')}
          disabled={!isOnline || payment.isPending}
          onPress={() => payment.share({ provider })}
        />
      )}
    </HoldFrame>
  );
}

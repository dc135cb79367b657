import { mdiAlertCircleOutline, mdiRefresh, mdiShareVariantOutline, mdiTimerSand } from '@mdi/js';
import { PROVIDER_NAMES } from '@nogoya/rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentAction } from '@api/appointments';
import { useDependants } from '@api/dependants';
import DoctorLine from '@components/DoctorLine';
import SupportLink from '@components/SupportLink';
import { Amount, Button, Card, Divider, Fact, IconDisc, Row, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { useNow } from '@hooks/useNow';
import { formatHour, formatWhen } from '@i18n/format';
import { currentPayment } from '@services/booking/steps';
import { useOnline } from '@store/connection';
import HoldFrame from './HoldFrame';

const LOOKS = {
  pending: { icon: mdiTimerSand, tone: 'waiting' },
  mismatch: { icon: mdiAlertCircleOutline, tone: 'waiting' },
  failed: { icon: mdiAlertCircleOutline, tone: 'danger' },
};

/** A payment that the provider has not answered for yet, or has refused. */
export default function PaymentState({ appointment, visit, payment, onEdit }) {
  const { t } = useTranslation();
  const now = useNow();
  const isLarge = useLargeText();
  const isOnline = useOnline();
  const { status, doubt, provider, amountXof } = currentPayment(appointment);
  const state = status === 'pending' && doubt === 'mismatch' ? doubt : status;
  const isFailed = state === 'failed';
  const { reason, dependantId } = visit;
  const dependant = useDependants().data?.find(({ id }) => id === dependantId);

  // The checkout that is open can be paid at any moment, and must book what this screen shows.
  const { mutate: saveVisit } = useAppointmentAction(appointment.id, 'visit');
  const isSaved = reason === appointment.reason && dependantId === appointment.dependantId;
  useEffect(() => {
    if (!isSaved && isOnline) saveVisit({ reason, dependantId });
    // Once for each showing, or two phones with different drafts would undo each other for ever.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [isOnline]);

  const actions = (
    <>
      <Button
        variant={isFailed ? 'main' : 'tinted'}
        icon={isFailed ? mdiRefresh : undefined}
        label={t(isFailed ? 'booking.retry' : 'booking.reopen')}
        disabled={!isOnline}
        busy={payment.isPending}
        onPress={() => payment.open({ ...visit, provider })}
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
      <Row gap="md">
        {!isLarge && <IconDisc square size={48} {...LOOKS[state]} />}
        <Stack grow>
          <Text variant="heading" role="heading">
            {t(`booking.${state}.title`)}
          </Text>
        </Stack>
      </Row>
      <Text variant="small" color="soft">
        {t(`booking.${state}.hint`, {
          provider: PROVIDER_NAMES[provider],
          time: formatHour(appointment.heldUntil),
        })}
      </Text>
      <Card>
        <DoctorLine
          doctor={appointment.doctor}
          detail={`${t(`common.mode.${appointment.mode}`)} · ${formatWhen(appointment.startsAt, now)}`}
        />
        <Fact
          label={t('appointments.person')}
          value={
            dependantId ? (dependant?.fullName ?? appointment.personName) : t('booking.person.me')
          }
        />
        <Fact label={t('appointments.reason')} value={reason} />
        <Divider />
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
          onPress={() => payment.share({ ...visit, provider })}
        />
      )}
    </HoldFrame>
  );
}

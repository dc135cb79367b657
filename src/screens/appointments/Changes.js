import { mdiCalendarEditOutline } from '@mdi/js';
import { canChange, REFUND_WORKING_DAYS } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentAction } from '@api/appointments';
import FailureNotice from '@components/FailureNotice';
import { Button, ConfirmSheet, Row } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatInlineMoney } from '@i18n/format';
import { useOnline } from '@store/connection';
import ChangeRule from './ChangeRule';

/** Reschedule and Cancel for a confirmed appointment, with the rule that governs both. */
export default function Changes({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const { id, totalXof } = appointment;
  const cancel = useAppointmentAction(id, 'cancel');
  const disabled = !canChange(appointment, useNow()) || !isOnline;

  return (
    <>
      <Row wrap gap="sm">
        <Button
          grow
          variant="tinted"
          icon={mdiCalendarEditOutline}
          label={t('appointments.move.action')}
          disabled={disabled}
          onPress={() => navigation.navigate('Reschedule', { appointmentId: id })}
        />
        <Button
          grow
          variant="dangerTinted"
          label={t('appointments.cancel.action')}
          disabled={disabled}
          onPress={() => setAsking(true)}
        />
      </Row>
      <ChangeRule appointment={appointment} center />
      <ConfirmSheet
        open={isAsking}
        title={t('appointments.cancel.title')}
        text={t(totalXof > 0 ? 'appointments.cancel.refund' : 'appointments.cancel.free', {
          amount: formatInlineMoney(totalXof),
          days: REFUND_WORKING_DAYS,
        })}
        confirmLabel={t('appointments.cancel.confirm')}
        keepLabel={t('appointments.cancel.keep')}
        busy={cancel.isPending}
        onConfirm={() => cancel.mutate()}
        onClose={() => setAsking(false)}
      >
        <FailureNotice error={cancel.error} />
      </ConfirmSheet>
    </>
  );
}

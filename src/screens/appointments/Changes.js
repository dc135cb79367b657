import { mdiCalendarEditOutline } from '@mdi/js';
import { REFUND_WORKING_DAYS } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppointmentAction } from '@api/appointments';
import FailureNotice from '@components/FailureNotice';
import { Button, ConfirmSheet, Row } from '@components/ui';
import { formatInlineMoney } from '@i18n/format';
import ChangeRule from './ChangeRule';

/** Reschedule and Cancel for a confirmed appointment, with the rule that governs both. */
export default function Changes({ appointment, disabled, onCancel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Row wrap gap="sm">
        <Button
          grow
          variant="tinted"
          icon={mdiCalendarEditOutline}
          label={t('appointments.move.action')}
          disabled={disabled}
          onPress={() => navigation.navigate('Reschedule', { appointmentId: appointment.id })}
        />
        <Button
          grow
          variant="dangerTinted"
          label={t('appointments.cancel.action')}
          disabled={disabled}
          onPress={onCancel}
        />
      </Row>
      <ChangeRule appointment={appointment} center />
    </>
  );
}

export function CancelSheet({ appointment: { id, totalXof }, open, onClose }) {
  const { t } = useTranslation();
  const cancel = useAppointmentAction(id, 'cancel');

  return (
    <ConfirmSheet
      open={open}
      title={t('appointments.cancel.title')}
      text={t(totalXof > 0 ? 'appointments.cancel.refund' : 'appointments.cancel.free', {
        amount: formatInlineMoney(totalXof),
        days: REFUND_WORKING_DAYS,
      })}
      confirmLabel={t('appointments.cancel.confirm')}
      keepLabel={t('appointments.cancel.keep')}
      busy={cancel.isPending}
      onConfirm={() => cancel.mutate()}
      onClose={onClose}
    >
      <FailureNotice error={cancel.error} />
    </ConfirmSheet>
  );
}

import { mdiPill, mdiWebcam } from '@mdi/js';
import { canReportProblem, joinState } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDate } from '@i18n/format';
import ProblemRow from './ProblemRow';
import ReceiptRow from './ReceiptRow';

/** The rows that lead on from an appointment, after any that are given as `children`. */
export default function Extras({ appointment, prescriptions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  // A list's copy does not know whether a problem has been reported.
  const isWhole = Boolean(appointment.payments);
  const rows = Children.toArray([
    children,
    prescriptions.map(({ id, issuedAt }) => (
      <ListRow
        key={id}
        icon={mdiPill}
        title={t('appointments.prescription')}
        detail={formatDate(issuedAt)}
        onPress={() => navigation.navigate('Prescription', { prescriptionId: id })}
      />
    )),
    joinState(appointment, now) === 'early' && (
      <ListRow
        key="check"
        icon={mdiWebcam}
        title={t('appointments.deviceCheck')}
        onPress={() => navigation.navigate('DeviceCheck', { appointmentId: appointment.id })}
      />
    ),
    appointment.receiptNo && <ReceiptRow key="receipt" appointment={appointment} />,
    isWhole && (appointment.problem || canReportProblem(appointment, now)) && (
      <ProblemRow key="problem" appointment={appointment} />
    ),
  ]);
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}

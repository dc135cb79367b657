import { useTranslation } from 'react-i18next';
import DoctorLine from '@components/DoctorLine';
import { Card, Divider, Fact } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatWhen } from '@i18n/format';

export default function Summary({ appointment, children }) {
  const { t } = useTranslation();
  const { doctor, startsAt, mode, durationMin, personName, confirmedAt } = appointment;
  return (
    <Card>
      <DoctorLine doctor={doctor} />
      <Divider />
      <Fact label={t('appointments.date')} value={formatWhen(startsAt, useNow())} />
      <Fact
        label={t('appointments.mode')}
        value={`${t(`common.mode.${mode}`)} · ${t('common.time.minutes', { minutes: durationMin })}`}
      />
      {confirmedAt && personName && <Fact label={t('appointments.person')} value={personName} />}
      {children}
    </Card>
  );
}

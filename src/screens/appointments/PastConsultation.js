import { mdiCalendarRefreshOutline, mdiMessageTextOutline, mdiPill } from '@mdi/js';
import { threadClosesAt, threadState } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DoctorLine from '@components/DoctorLine';
import { Badge, Button, Card, Fact, ListRow, Notice, Screen, TopBar } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDate, formatLongDay, formatSpecialty } from '@i18n/format';
import Conclusion from './Conclusion';
import Extras from './Extras';
import { formatMoment } from './formatMoment';
import MoneyNews from './MoneyNews';
import Reason from './Reason';

/** A consultation that has taken place. `children` say how fresh and how whole its copy is. */
export default function PastConsultation({ appointment, prescriptions, children, ...screen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { id, doctor, dependantId, personName, startsAt, mode, conclusion } = appointment;
  const isOpen = threadState(appointment, now) === 'open';
  const [latest] = prescriptions;
  const seeAgain = {
    icon: mdiCalendarRefreshOutline,
    onPress: () => navigation.navigate('Doctor', { doctorId: doctor.id, mode }),
  };

  const footer = latest ? (
    <Button
      icon={mdiPill}
      label={t('conclusion.seePrescription')}
      onPress={() => navigation.navigate('Prescription', { prescriptionId: latest.id })}
    />
  ) : (
    <Button label={t('appointments.bookAgain')} {...seeAgain} />
  );
  const badge = <Badge tone="info" label={t('conclusion.completed')} />;
  const person = dependantId && t('home.next.for', { name: personName });

  return (
    <Screen
      head={<TopBar title={t('conclusion.consultation')} end={badge} />}
      footer={footer}
      {...screen}
    >
      <DoctorLine
        doctor={doctor}
        detail={[person, formatLongDay(startsAt, now)].filter(Boolean).join(' · ')}
      />
      {children}
      <Conclusion appointment={appointment} />
      {conclusion === null && isOpen && <Notice text={t('conclusion.notYet')} />}
      <MoneyNews appointment={appointment} />
      <Extras
        appointment={appointment}
        prescriptions={prescriptions.length > 1 ? prescriptions : []}
      >
        <ListRow
          icon={mdiMessageTextOutline}
          title={t('conclusion.thread')}
          detail={
            isOpen
              ? t('appointments.story.completed', { date: formatDate(threadClosesAt(appointment)) })
              : t('conclusion.threadClosed')
          }
          onPress={() => navigation.navigate('Thread', { appointmentId: id }, { pop: true })}
        />
        {latest && <ListRow title={t('appointments.bookAgain')} {...seeAgain} />}
      </Extras>
      <Card>
        <Fact label={t('appointments.date')} value={formatMoment(startsAt)} />
        <Fact label={t('appointments.mode')} value={t(`common.mode.${mode}`)} />
        <Fact label={formatSpecialty(doctor.specialty)} value={doctor.hospitalName} />
        <Reason appointment={appointment} />
      </Card>
    </Screen>
  );
}

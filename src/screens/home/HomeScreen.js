import { mdiMagnify } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useAppointments } from '@api/appointments';
import { itemsOf, queryClient } from '@api/queryClient';
import DamagedOutboxNotice from '@components/DamagedOutboxNotice';
import EmergencyBanner from '@components/EmergencyBanner';
import NotLoaded from '@components/NotLoaded';
import OfflineNotice from '@components/OfflineNotice';
import PullToRefresh from '@components/PullToRefresh';
import { Button, Screen } from '@components/ui';
import { useNow } from '@hooks/useNow';
import AccountNews from './AccountNews';
import Greeting from './Greeting';
import LatestPrescription from './LatestPrescription';
import LockOffer from './LockOffer';
import NextAppointment from './NextAppointment';
import NoAppointment from './NoAppointment';
import { pickNext } from './pickNext';
import ReminderBanner from './ReminderBanner';
import Specialties from './Specialties';
import ToDo from './ToDo';
import UnfinishedBooking from './UnfinishedBooking';

const refresh = () => queryClient.refetchQueries({ type: 'active' });

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const upcoming = useAppointments('upcoming');
  const appointments = itemsOf(upcoming.data);
  const next = pickNext(appointments, useNow());
  const hold = appointments.find(({ status }) => status === 'pending_payment');
  const findDoctor = (
    <Button
      icon={mdiMagnify}
      label={t('common.findDoctor')}
      onPress={() => navigation.navigate('Doctors')}
    />
  );

  return (
    <Screen refreshControl={<PullToRefresh onRefresh={refresh} />}>
      <Greeting />
      <EmergencyBanner />
      <DamagedOutboxNotice />
      <AccountNews />
      {upcoming.data ? (
        <OfflineNotice query={upcoming} />
      ) : (
        <NotLoaded query={upcoming} cards={1} />
      )}
      {hold && <UnfinishedBooking appointment={hold} />}
      {next && <ReminderBanner appointment={next} />}
      {next && <NextAppointment appointment={next} />}
      <ToDo />
      <LatestPrescription />
      {upcoming.data && !next && <NoAppointment>{findDoctor}</NoAppointment>}
      {next ? findDoctor : <Specialties />}
      <LockOffer />
    </Screen>
  );
}

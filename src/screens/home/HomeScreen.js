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
import FirstFree from '../doctors/FirstFree';
import { useHold } from '../doctors/useCalendar';
import AccountNews from './AccountNews';
import Greeting from './Greeting';
import LatestPrescription from './LatestPrescription';
import LockOffer from './LockOffer';
import MyDoctors from './MyDoctors';
import Needs from './Needs';
import NextAppointment from './NextAppointment';
import NoAppointment from './NoAppointment';
import { pickNext } from './pickNext';
import ReminderBanner from './ReminderBanner';
import ToDo from './ToDo';
import UnfinishedBooking from './UnfinishedBooking';

const refresh = () => queryClient.refetchQueries({ type: 'active' });

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const upcoming = useAppointments('upcoming');
  const now = useNow();
  const next = pickNext(itemsOf(upcoming.data), now);
  const hold = useHold(now);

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
      {next && <NextAppointment appointment={next} />}
      {/* It comes late, and above the card it would move Join from under her thumb. */}
      {next && <ReminderBanner appointment={next} />}
      <ToDo />
      {upcoming.data && !next && !hold && (
        <>
          <NoAppointment />
          <FirstFree />
        </>
      )}
      <LatestPrescription />
      <MyDoctors />
      <Needs />
      <Button
        icon={mdiMagnify}
        label={t('common.findDoctor')}
        onPress={() => navigation.navigate('Doctors', {})}
      />
      <LockOffer />
    </Screen>
  );
}

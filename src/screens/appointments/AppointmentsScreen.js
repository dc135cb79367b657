import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointments } from '@api/appointments';
import Vignette from '@components/art/Vignette';
import PagedList from '@components/PagedList';
import { Button, Outcome, Screen, Segments, TopBar } from '@components/ui';
import AppointmentCard from './AppointmentCard';

const renderAppointment = ({ item }) => <AppointmentCard appointment={item} />;

export default function AppointmentsScreen({ navigation }) {
  const { t } = useTranslation();
  const [when, setWhen] = useState('upcoming');
  const options = ['upcoming', 'past'].map(value => ({
    value,
    label: t(`appointments.${value}.tab`),
  }));

  return (
    <Screen scroll={false} head={<TopBar large title={t('appointments.title')} />}>
      <PagedList
        query={useAppointments(when)}
        renderItem={renderAppointment}
        initialNumToRender={3}
        header={<Segments options={options} value={when} onChange={setWhen} />}
        empty={
          <Outcome
            picture={<Vignette of={when === 'past' ? 'clock' : 'calendar'} />}
            title={t(`appointments.${when}.empty`)}
            hint={t(`appointments.${when}.hint`)}
          >
            <Button label={t('common.findDoctor')} onPress={() => navigation.navigate('Doctors')} />
          </Outcome>
        }
      />
    </Screen>
  );
}

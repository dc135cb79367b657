import { mdiAccountOffOutline, mdiAccountOutline, mdiTimerOutline } from '@mdi/js';
import { MODES } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDependants } from '@api/dependants';
import { useDoctor } from '@api/doctors';
import FailureNotice from '@components/FailureNotice';
import NotLoaded from '@components/NotLoaded';
import OfflineNotice from '@components/OfflineNotice';
import {
  Amount,
  Button,
  ListRow,
  Notice,
  Outcome,
  Row,
  RowGroup,
  Screen,
  Stack,
  Text,
  TopBar,
} from '@components/ui';
import { formatHour, formatWhen } from '@i18n/format';
import { useBookingDraft } from '@services/booking/draft';
import { useOnline } from '@store/connection';
import { toneOfSpecialty } from '@theme';
import DoctorProfile from './DoctorProfile';
import ModeChoice from './ModeChoice';
import SlotCalendar from './SlotCalendar';
import { useCalendar } from './useCalendar';
import { useStartBooking } from './useStartBooking';

function ForDependant({ id }) {
  const { t } = useTranslation();
  const name = useDependants().data?.find(person => person.id === id)?.fullName;
  return name ? <Notice icon={mdiAccountOutline} title={t('home.next.for', { name })} /> : null;
}

function BookableDoctor({ doctor, wanted: { mode: lastMode, day, dependantId }, navigation }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const calendar = useCalendar(doctor.id, { aroundDay: day });
  const { slot, hold, now } = calendar;
  const modes = MODES.filter(one => doctor.modes.includes(one));
  const [chosenMode, setMode] = useState();
  const draft = useBookingDraft();
  const earlier = [hold, draft].find(booking => booking?.doctorId === doctor.id);
  const mode = [chosenMode, earlier?.mode, lastMode, ...modes].find(one => modes.includes(one));
  const { start, holdSlot, question } = useStartBooking(calendar, dependantId);

  const footer = (slot || holdSlot.error) && (
    <>
      <FailureNotice error={holdSlot.error} />
      {slot && (
        <Row wrap>
          <Stack>
            <Text variant="note" color="soft">
              {formatWhen(slot.startsAt, now)}
            </Text>
            <Amount xof={doctor.feeXof} variant="heading" />
          </Stack>
          <Button
            grow
            label={t('common.continue')}
            disabled={!isOnline}
            busy={holdSlot.isPending}
            onPress={() => start({ slotId: slot.id, mode })}
          />
        </Row>
      )}
    </>
  );

  return (
    <Screen
      head={<TopBar />}
      headTone={toneOfSpecialty(doctor.specialty)}
      footer={footer}
      isFooterIdle={!isOnline && !holdSlot.error}
    >
      <DoctorProfile doctor={doctor} />
      <OfflineNotice query={calendar.query} text={t('booking.offline')} />
      {hold?.doctorId === doctor.id && (
        <RowGroup>
          <ListRow
            icon={mdiTimerOutline}
            tone="waiting"
            title={t('booking.finish')}
            detail={t('booking.heldUntil', { time: formatHour(hold.heldUntil) })}
            onPress={() => navigation.navigate('Booking', { appointmentId: hold.id })}
          />
        </RowGroup>
      )}
      {dependantId && <ForDependant id={dependantId} />}
      <Stack gap="sm">
        <Row spread>
          <Text variant="strong" role="heading" style={styles.question}>
            {t('doctors.mode')}
          </Text>
          <Amount xof={doctor.feeXof} variant="smallStrong" color="soft" />
        </Row>
        <ModeChoice modes={modes} value={mode} onChange={setMode} />
      </Stack>
      <SlotCalendar calendar={calendar} onChoose={holdSlot.reset} />
      {question}
    </Screen>
  );
}

export default function DoctorScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useDoctor(route.params.doctorId);
  const isGone = query.error?.status === 404;
  if (query.data && !isGone)
    return (
      <BookableDoctor
        key={query.data.id}
        doctor={query.data}
        wanted={route.params}
        navigation={navigation}
      />
    );

  return (
    <Screen head={<TopBar />}>
      {isGone ? (
        <Outcome
          icon={mdiAccountOffOutline}
          title={t('doctors.gone.title')}
          hint={t('doctors.gone.hint')}
        >
          <Button
            label={t('common.findDoctor')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Doctors' })}
          />
        </Outcome>
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { maxWidth: '100%' },
});

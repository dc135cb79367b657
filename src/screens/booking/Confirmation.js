import { mdiCameraOutline, mdiCheck, mdiClose } from '@mdi/js';
import { PROVIDER_NAMES } from '@nogoya/rules';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import DoctorLine from '@components/DoctorLine';
import { Button, Card, IconButton, IconDisc, Screen, Stack, Text } from '@components/ui';
import { buzz } from '@device/haptics';
import { useNow } from '@hooks/useNow';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { formatHour, formatInlineMoney, formatLongDay, withZone } from '@i18n/format';
import { GAPS } from '@theme';
import MoneyNews from '../appointments/MoneyNews';
import CalendarButton from '../reminders/CalendarButton';
import ReminderSetup from '../reminders/ReminderSetup';
import WhatNext from '../reminders/WhatNext';

function SuccessMark() {
  const isStill = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(0.4));
  useEffect(() => {
    buzz.success();
    Animated.spring(scale, { toValue: 1, tension: 50, friction: 7, useNativeDriver: true }).start();
  }, [scale]);

  return (
    <Animated.View style={!isStill && { transform: [{ scale }] }}>
      <IconDisc icon={mdiCheck} tone="good" size={64} />
    </Animated.View>
  );
}

function withoutCalendar(state) {
  const routes = state.routes.filter(({ name }) => name !== 'Doctor');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

function useReceiptLine({ statusEvent, payments }) {
  const { t } = useTranslation();
  const paid = payments.find(payment => payment.confirming);
  if (!paid) return t('appointments.story.free');
  if (statusEvent === 'paid_late') return t('appointments.story.paid_late');
  return t('booking.confirmed.received', {
    amount: formatInlineMoney(paid.amountXof),
    provider: PROVIDER_NAMES[paid.provider],
  });
}

export default function Confirmation({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Back must not lead to the calendar, as if there were still something to book.
  useEffect(() => navigation.dispatch(withoutCalendar), [navigation]);
  const { id, doctor, startsAt, mode, dependantId, personName } = appointment;
  const how = [
    t(`reminders.next.mode.${mode}`),
    dependantId && t('appointments.forPerson', { name: personName }),
  ];

  return (
    <Screen
      head={
        <IconButton
          icon={mdiClose}
          label={t('common.close')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          style={styles.close}
        />
      }
      footer={
        <Button
          label={t('booking.confirmed.open')}
          onPress={() => navigation.popTo('Appointment', { appointmentId: id })}
        />
      }
    >
      <Stack center gap="xs">
        <SuccessMark />
        <Text variant="strong" color="good" role="heading" center>
          {t('booking.confirmed.title')}
        </Text>
        <Text variant="title" center>
          {withZone(`${formatLongDay(startsAt, useNow())}, ${formatHour(startsAt)}`)}
        </Text>
        <Text variant="small" color="soft" center>
          {useReceiptLine(appointment)}
        </Text>
      </Stack>
      <MoneyNews appointment={appointment} />
      <ReminderSetup appointment={appointment} />
      <Card>
        <DoctorLine doctor={doctor} detail={how.filter(Boolean).join(', ')} />
      </Card>
      <WhatNext appointment={appointment} />
      <Button
        variant="tinted"
        icon={mdiCameraOutline}
        label={t('reminders.next.sendPhotos')}
        onPress={() => navigation.navigate('Thread', { appointmentId: id })}
      />
      <CalendarButton appointment={appointment} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end', marginRight: GAPS.xs },
});

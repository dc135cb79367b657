import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DoctorLine from '@components/DoctorLine';
import { Card, Row, Stack, Text, Touchable } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatWhen } from '@i18n/format';
import { GAPS } from '@theme';
import Actions from './Actions';
import StatusBadge from './StatusBadge';

export default memo(function AppointmentCard({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, startsAt, doctor, mode, dependantId, personName } = appointment;
  const details = [
    t(`common.mode.${mode}`),
    dependantId && personName && t('appointments.forPerson', { name: personName }),
  ];

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
        style={styles.summary}
      >
        <Stack>
          <Row spread gap="sm">
            <Text variant="smallStrong" style={styles.when}>
              {formatWhen(startsAt, useNow())}
            </Text>
            <StatusBadge appointment={appointment} />
          </Row>
          <Text variant="note" color="soft">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <DoctorLine doctor={doctor} />
      </Touchable>
      <Actions appointment={appointment} isBrief />
    </Card>
  );
});

const styles = StyleSheet.create({
  // Reaches the card's edges, so that a tap anywhere above the buttons opens it.
  summary: { gap: GAPS.md, margin: -GAPS.lg, marginBottom: 0, padding: GAPS.lg, paddingBottom: 0 },
  when: { maxWidth: '100%' },
});

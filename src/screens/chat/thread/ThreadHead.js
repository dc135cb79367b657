import { mdiVideo } from '@mdi/js';
import { EMERGENCY_NUMBER, joinState } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Portrait from '@components/Portrait';
import { IconButton, Row, Text, TopBar, Touchable } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { formatDoctor } from '@i18n/format';
import { joinCall } from '@services/call/current';
import { callNumber } from '@services/navigation/phoneCall';
import { useOnline } from '@store/connection';
import { GAPS, SIZES } from '@theme';

// The head never scrolls, so at twice the size it would leave no room for the messages.
const CAPPED = { maxFontSizeMultiplier: 1.4 };

export default function ThreadHead({ appointment, now }) {
  const { id: appointmentId, doctor, dependantId, personName } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const isOnline = useOnline();
  const open = name => () => navigation.navigate(name, { appointmentId }, { pop: true });

  return (
    <TopBar>
      {!isLarge && (
        <Touchable
          label={t('chat.openAppointment')}
          onPress={open('Appointment')}
          style={styles.avatar}
        >
          <Portrait doctor={doctor} size={40} />
        </Touchable>
      )}
      <Touchable
        accessibilityHint={t('common.emergency.call')}
        onPress={() => callNumber(EMERGENCY_NUMBER)}
        style={styles.words}
      >
        <Text variant="strong" {...CAPPED}>
          {formatDoctor(doctor)}
        </Text>
        <Row wrap style={styles.details}>
          {dependantId && personName ? (
            <Text variant="caption" color="soft" numberOfLines={1} {...CAPPED}>
              {t('chat.forPerson', { name: personName })}
            </Text>
          ) : null}
          <Text variant="caption" color="soft" {...CAPPED}>
            {t('chat.emergency')}{' '}
            <Text variant="captionStrong" color="danger" {...CAPPED}>
              {EMERGENCY_NUMBER}
            </Text>
          </Text>
        </Row>
      </Touchable>
      {joinState(appointment, now) === 'open' && (
        <IconButton
          icon={mdiVideo}
          variant="tinted"
          label={t('chat.joinCall')}
          disabled={!isOnline}
          onPress={() => joinCall(appointmentId)}
        />
      )}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  avatar: { padding: GAPS.xs, marginLeft: -GAPS.xs },
  words: { flex: 1, minHeight: SIZES.target, justifyContent: 'center' },
  details: { columnGap: GAPS.sm, rowGap: 0 },
});

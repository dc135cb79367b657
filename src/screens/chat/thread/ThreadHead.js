import { mdiPhone, mdiPinOutline, mdiVideo } from '@mdi/js';
import { EMERGENCY_NUMBER, joinState } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Portrait from '@components/Portrait';
import { Icon, IconButton, Row, Sheet, Stack, Text, TopBar, Touchable } from '@components/ui';
import { useKeyboardRoom } from '@hooks/useKeyboardRoom';
import { useLargeText } from '@hooks/useLargeText';
import { formatDay, formatDoctor, formatHour } from '@i18n/format';
import { joinCall } from '@services/call/current';
import { callNumber } from '@services/navigation/phoneCall';
import { useOnline } from '@store/connection';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';

// The head never scrolls, so at twice the size it would leave no room for the messages.
const CAPPED = { maxFontSizeMultiplier: 1.3 };

function Reason({ reason }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.reason}>
        <Icon path={mdiPinOutline} size={20} color="deep" />
        <Text variant="note" color="deep" numberOfLines={2} grow {...CAPPED}>
          <Text variant="label" color="deep" {...CAPPED}>
            {t('chat.reason')}
          </Text>
          <Text variant="note" color="deep" {...CAPPED}>
            {` · ${reason.replace(/\s+/g, ' ')}`}
          </Text>
        </Text>
      </Touchable>
      <Sheet open={isOpen} title={t('chat.reason')} onClose={() => setOpen(false)}>
        <Text>{reason}</Text>
      </Sheet>
    </>
  );
}

/** The doctor, the person seen and the reason, which stay above the messages. */
export default function ThreadHead({ appointment, now }) {
  const { id: appointmentId, doctor, dependantId, personName, startsAt, reason } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const isOnline = useOnline();
  const person =
    dependantId && personName ? t('chat.forPerson', { name: personName }) : t('chat.forMe');
  // With the keyboard open, a small phone has no room for the reason and the messages.
  const isTyping = useKeyboardRoom().paddingBottom > 0;
  const canJoin = joinState(appointment, now) === 'open';

  return (
    <>
      <TopBar>
        <Touchable
          accessibilityHint={t('chat.openAppointment')}
          onPress={() => navigation.navigate('Appointment', { appointmentId }, { pop: true })}
          style={styles.doctor}
        >
          {!isLarge && <Portrait doctor={doctor} size={40} />}
          <Stack grow>
            <Text variant="strong" numberOfLines={2} {...CAPPED}>
              {formatDoctor(doctor)}
            </Text>
            <Row wrap style={styles.details}>
              <Text variant="captionStrong" color="soft" numberOfLines={1} {...CAPPED}>
                {person}
              </Text>
              {!isLarge && (
                <Text variant="caption" color="soft">
                  {`${formatDay(startsAt, now)}, ${formatHour(startsAt)}`}
                </Text>
              )}
            </Row>
          </Stack>
        </Touchable>
        <Touchable
          label={t('common.emergency.call')}
          onPress={() => callNumber(EMERGENCY_NUMBER)}
          style={styles.emergency}
        >
          <Text variant="caption" color="danger" {...CAPPED}>
            {t('chat.emergency')}
          </Text>
          <Row gap="xs">
            <Icon path={mdiPhone} size={16} color="danger" />
            <Text variant="label" color="danger" {...CAPPED}>
              {EMERGENCY_NUMBER}
            </Text>
          </Row>
        </Touchable>
      </TopBar>
      {(reason || canJoin) && !isTyping && (
        <Row gap="sm" style={styles.pinned}>
          {reason && <Reason reason={reason} />}
          {canJoin && (
            <IconButton
              icon={mdiVideo}
              variant="main"
              label={t('chat.joinCall')}
              disabled={!isOnline}
              onPress={() => joinCall(appointmentId)}
            />
          )}
        </Row>
      )}
    </>
  );
}

const LINE = {
  flex: 1,
  minHeight: SIZES.target,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
};

const styles = StyleSheet.create({
  doctor: { ...LINE, marginLeft: -GAPS.xs },
  details: { columnGap: GAPS.sm, rowGap: 0 },
  emergency: {
    minHeight: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAPS.sm,
    borderRadius: CORNERS.md,
    backgroundColor: COLORS.dangerWash,
  },
  pinned: { justifyContent: 'flex-end', marginHorizontal: GAPS.lg, marginBottom: GAPS.xs },
  reason: {
    ...LINE,
    paddingHorizontal: GAPS.md,
    borderRadius: CORNERS.md,
    backgroundColor: COLORS.tint,
  },
});

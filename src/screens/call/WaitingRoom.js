import { mdiLockOutline } from '@mdi/js';
import { MINUTE, toMs } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Notice, Row, Screen, Stack, Text, TopBar } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDoctor, formatSpan, formatTime } from '@i18n/format';
import { makeChoice } from '@services/call';
import { cameraStateOf } from '@services/call/engine/capture';
import { useOnline } from '@store/connection';
import Checklist from './Checklist';
import DataChoices from './DataChoices';
import OwnPicture from './OwnPicture';
import SpeakerButton from './SpeakerButton';
import SwitchToChat from './SwitchToChat';
import { useCallState } from './useCallState';

const LATE_AFTER_MS = 10 * MINUTE;

function newsOf({ status, totalXof }, { isOnline, presence, untilMs }) {
  if (!isOnline) return 'offline';
  if (['left', 'chat', 'dropped'].includes(presence)) return presence;
  if (status !== 'confirmed' || -untilMs < LATE_AFTER_MS) return null;
  return totalXof > 0 ? 'lateRefund' : 'late';
}

export default function WaitingRoom({ call, appointment, controls, onBack, onSwitchToChat }) {
  const { t } = useTranslation();
  const { stream, choices, presence } = useCallState(call, 'stream', 'choices', 'presence');
  const isOnline = useOnline();
  const untilMs = toMs(appointment.startsAt) - useNow();
  const news = newsOf(appointment, { isOnline, presence, untilMs });
  const isFilming = cameraStateOf(choices) === 'on';
  const details = [
    formatDoctor(appointment.doctor),
    formatTime(appointment.startsAt),
    untilMs > 0 && t('call.waiting.in', { span: formatSpan(untilMs) }),
  ];

  const footer = (
    <>
      <Row gap="xs" style={styles.promise}>
        <Icon path={mdiLockOutline} size={14} color="stageSoft" />
        <Text variant="caption" color="stageSoft" style={styles.shrink}>
          {t('call.notRecorded')}
        </Text>
      </Row>
      {controls}
    </>
  );
  return (
    <Screen
      dark
      head={<TopBar dark title={t('call.waiting.room')} end={<SpeakerButton />} onBack={onBack} />}
      footer={footer}
    >
      <OwnPicture stream={isFilming && stream} facing={choices.facing} />
      <Stack aria-live="polite">
        <Text variant="heading" color="inverse" center role="heading">
          {t('call.waiting.title')}
        </Text>
        <Text variant="small" color="stageSoft" center>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      {news && (
        <>
          <Notice tone="waiting" text={t(`call.waiting.news.${news}`)} />
          <SwitchToChat variant="onDark" onPress={onSwitchToChat} />
        </>
      )}
      <Checklist stream={stream} isMuted={choices.muted} isFilming={isFilming}>
        <DataChoices
          dark
          choices={choices}
          minutes={appointment.durationMin}
          onChange={changes => makeChoice(call, changes)}
        />
      </Checklist>
    </Screen>
  );
}

const styles = StyleSheet.create({
  promise: { justifyContent: 'center' },
  shrink: { flexShrink: 1 },
});

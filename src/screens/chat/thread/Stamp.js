import { mdiAlertCircleOutline, mdiCheck, mdiCheckAll, mdiClockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '@components/ui';
import { formatTime } from '@i18n/format';
import { useOnline } from '@store/connection';
import { GAPS } from '@theme';

const ICONS = {
  queued: mdiClockOutline,
  sending: mdiClockOutline,
  sent: mdiCheck,
  read: mdiCheckAll,
  refused: mdiAlertCircleOutline,
};

function Line({ time, state, color, style }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={[styles.line, style]}>
      <Text variant="caption" color={color} style={styles.words}>
        {[time, state && t(`chat.state.${state}`)].filter(Boolean).join(' · ')}
      </Text>
      {state && <Icon path={ICONS[state]} size={15} color={color} />}
    </Row>
  );
}

const Waiting = look => <Line state={useOnline() ? 'sending' : 'queued'} {...look} />;

/** A bubble's time and, for the patient's own, how far it has gone. */
export default function Stamp({ message, isRefused, ...look }) {
  if (isRefused) return <Line state="refused" {...look} color="danger" />;
  if (!message) return <Waiting {...look} />;
  const state = message.senderRole === 'patient' && (message.readAt ? 'read' : 'sent');
  return <Line time={formatTime(message.sentAt)} state={state} {...look} />;
}

const styles = StyleSheet.create({
  line: {
    justifyContent: 'flex-end',
    paddingHorizontal: GAPS.sm,
    paddingVertical: 2,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1, textAlign: 'right' },
});

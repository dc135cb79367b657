import { mdiClockOutline, mdiDotsHorizontal } from '@mdi/js';
import { threadClosesAt, toMs } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { socket } from '@api/socket';
import { Badge, Notice } from '@components/ui';
import { useIsTyping } from '@hooks/useIsTyping';
import { formatDate, formatHour, formatWhen } from '@i18n/format';
import { GAPS } from '@theme';

/** What follows the latest message: the doctor typing, or when to expect an answer. */
export default function ThreadEnd({ appointment, now }) {
  const { id, status, startsAt } = appointment;
  const { t } = useTranslation();
  if (useIsTyping(socket, id)) {
    return <Badge icon={mdiDotsHorizontal} label={t('chat.typing')} style={styles.typing} />;
  }

  const notice = { icon: mdiClockOutline, style: styles.stage };
  if (status === 'confirmed' && now < toMs(startsAt)) {
    return <Notice {...notice} title={formatWhen(startsAt, now)} text={t('chat.stage.before')} />;
  }
  if (status !== 'completed') return null;
  const closesAt = threadClosesAt(appointment);
  const when = { date: formatDate(closesAt), time: formatHour(closesAt) };
  return <Notice {...notice} text={t('chat.stage.after', when)} />;
}

const styles = StyleSheet.create({
  typing: { alignSelf: 'flex-start', marginVertical: GAPS.sm },
  stage: { marginVertical: GAPS.sm },
});

import { mdiChevronRight } from '@mdi/js';
import { cleanLine, SECOND } from '@nogoya/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMessages } from '@api/messages';
import { Icon, Stack, Text, Touchable } from '@components/ui';
import { useIsSeen } from '@hooks/useIsSeen';
import { useLargeText } from '@hooks/useLargeText';
import { formatDoctor } from '@i18n/format';
import { isUnread } from '@screens/chat/thread/useReading';
import { leaveCallFor } from '@services/call/current';
import { catchUpThread, markThreadRead } from '@services/chat';
import { useLocked } from '@store/lock';
import { CORNERS } from '@theme';
import { Tray } from './StageFrame';
import { useIsCramped } from './useIsCramped';

const SHOWN_FOR_MS = 15 * SECOND;
const WHOLE_LENGTH = { usual: 100, large: 40 };

function LatestMessages({ appointment: { id, doctor } }) {
  const { t } = useTranslation();
  const isSeen = useIsSeen();
  const mostLength = WHOLE_LENGTH[useLargeText() ? 'large' : 'usual'];
  const [doneSeq, setDoneSeq] = useState(0);
  const { messages = [] } = useMessages(id, catchUpThread);
  const unread = messages.filter(message => isUnread(message) && !message.withdrawnAt);
  const shown = unread.filter(({ seq }) => seq > doneSeq).slice(0, useIsCramped() ? 1 : 2);
  const isWhole = ({ body, attachment }) => !attachment && body?.length <= mostLength;
  const isAllRead = shown.length === unread.length && shown.every(isWhole);
  const latestSeq = shown[0]?.seq;

  useEffect(() => {
    if (!latestSeq || !isSeen) return;
    const timer = setTimeout(() => {
      setDoneSeq(latestSeq);
      if (isAllRead) markThreadRead(id, latestSeq);
    }, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [id, latestSeq, isAllRead, isSeen]);

  if (!latestSeq) return null;
  return (
    <Touchable aria-live="polite" onPress={() => leaveCallFor('Thread', { appointmentId: id })}>
      <Tray center gap="sm" style={styles.card}>
        <Stack grow>
          <Text variant="caption" color="stageSoft" maxFontSizeMultiplier={1.3}>
            {t('call.writes', { doctor: formatDoctor(doctor) })}
          </Text>
          {shown.reverse().map(message => (
            <Text
              key={message.id}
              variant="strong"
              color="inverse"
              maxFontSizeMultiplier={1.5}
              numberOfLines={isWhole(message) ? undefined : 2}
            >
              {cleanLine(message.body ?? message.attachment?.title)}
            </Text>
          ))}
        </Stack>
        <Icon path={mdiChevronRight} color="inverse" />
      </Tray>
    </Touchable>
  );
}

/**
 * The doctor's latest messages, over the picture, unless the app is locked. Those that it showed
 * whole count as read.
 */
export default function DoctorWrites({ appointment }) {
  return useLocked() ? null : <LatestMessages appointment={appointment} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: CORNERS.lg },
});

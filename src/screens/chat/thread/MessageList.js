import { mdiChevronDoubleDown } from '@mdi/js';
import { dayOf } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePrescriptionsOf } from '@api/prescriptions';
import { Count, IconButton } from '@components/ui';
import { loadOlderMessages } from '@services/chat';
import { hasOlder } from '@services/chat/timelines';
import { useUnsent } from '@services/outbox';
import { COLORS, GAPS, SHADOWS } from '@theme';
import { DayMark, UnreadMark } from './Marks';
import MessageRow from './MessageRow';
import PrescriptionRow from './PrescriptionRow';
import { toRows } from './rows';
import ThreadEnd from './ThreadEnd';
import ThreadStart from './ThreadStart';
import { useReading } from './useReading';

const NONE = [];
const NEAR_LATEST = 120;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST };

/** The list is upside down: it opens on the latest message, and older pages join its far end. */
export default function MessageList({ appointment, isOpen, now, query, messages = NONE }) {
  const { id } = appointment;
  const { t } = useTranslation();
  const list = useRef(null);
  const [isAtLatest, setAtLatest] = useState(true);
  const unsent = useUnsent(id);
  const prescriptions = usePrescriptionsOf(id).data ?? NONE;
  const firstUnreadSeq = useReading(id, messages, isAtLatest);
  const older = useMutation({ mutationFn: () => loadOlderMessages(id) });
  const rows = useMemo(
    () => toRows({ messages, unsent, prescriptions, firstUnreadSeq }),
    [messages, unsent, prescriptions, firstUnreadSeq],
  );

  const showLatest = () => list.current.scrollToOffset({ offset: 0, animated: false });
  const lastQueued = unsent.at(-1)?.position;
  useEffect(() => {
    if (lastQueued) showLatest();
  }, [lastQueued]);

  const hasShownUnread = useRef(false);
  const showUnread = useCallback(index => {
    if (hasShownUnread.current) return;
    hasShownUnread.current = true;
    // The list learns where a row is just after the row does.
    requestAnimationFrame(() =>
      list.current?.scrollToIndex({ index, viewPosition: 1, animated: false }),
    );
  }, []);

  const today = dayOf(now);
  const drawRow = useCallback(
    ({ item, index }) => {
      if (item.day) return <DayMark day={item.day} today={today} />;
      if (item.isUnreadMark) return <UnreadMark onLayout={() => showUnread(index)} />;
      if (item.prescription) return <PrescriptionRow prescription={item.prescription} />;
      return <MessageRow message={item.message} unsent={item.unsent} />;
    },
    [today, showUnread],
  );

  const unseenCount = isAtLatest
    ? 0
    : messages.filter(({ senderRole, readAt }) => senderRole === 'doctor' && !readAt).length;

  return (
    <View style={styles.frame}>
      <FlatList
        ref={list}
        testID="messages"
        inverted
        data={rows}
        renderItem={drawRow}
        initialNumToRender={14}
        windowSize={11}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setAtLatest(nativeEvent.contentOffset.y < NEAR_LATEST)}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current.scrollToOffset({ offset: (index - 4) * averageItemLength, animated: false })
        }
        onEndReachedThreshold={0.5}
        onEndReached={() =>
          hasOlder(messages) && !older.isPending && !older.isError && older.mutate()
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={isOpen && <ThreadEnd appointment={appointment} now={now} />}
        ListFooterComponent={
          <ThreadStart
            query={query}
            older={hasOlder(messages) && older}
            invites={isOpen && rows.length === 0}
          />
        }
      />
      {!isAtLatest && (
        <View style={styles.corner}>
          <IconButton
            icon={mdiChevronDoubleDown}
            label={t('chat.latest')}
            onPress={showLatest}
            style={styles.jump}
          />
          {unseenCount > 0 && <Count count={unseenCount} color="action" style={styles.count} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: GAPS.lg,
    paddingVertical: GAPS.xs,
  },
  corner: { position: 'absolute', right: GAPS.lg, bottom: GAPS.md },
  jump: { backgroundColor: COLORS.card, ...SHADOWS.high },
  count: { position: 'absolute', top: -GAPS.xs, right: -GAPS.xs },
});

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
import ThreadStart from './ThreadStart';
import { isUnread, useReading } from './useReading';
import { useFirstUnread, useScrollOnceTo } from './useUnreadMark';

const NONE = [];
const NEAR_LATEST = 120;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST };

/** The list is upside down: it opens on the latest message, and older pages join its far end. */
export default function MessageList({ id, end, isOpen, now, query, messages = NONE }) {
  const { t } = useTranslation();
  const list = useRef(null);
  const [isAtLatest, setAtLatest] = useState(true);
  const unsent = useUnsent(id);
  const prescriptions = usePrescriptionsOf(id).data ?? NONE;
  const { seq: firstUnreadSeq, isFurtherBack } = useFirstUnread(id, messages);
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

  const { mutate: loadOlder } = older;
  const canLoadOlder = hasOlder(messages) && !older.isPending && !older.isError;
  useEffect(() => {
    if (isFurtherBack && canLoadOlder) loadOlder();
  }, [isFurtherBack, canLoadOlder, loadOlder]);

  const { isMoving, onScrollToIndexFailed } = useScrollOnceTo(
    list,
    rows.findIndex(row => row.isUnreadMark),
  );
  const onViewableItemsChanged = useReading(id, messages, {
    isPaused: isMoving || (isFurtherBack && !older.isError),
  });

  const today = dayOf(now);
  const drawRow = useCallback(
    ({ item }) => {
      if (item.day) return <DayMark day={item.day} today={today} />;
      if (item.isUnreadMark) return <UnreadMark />;
      if (item.prescription) return <PrescriptionRow prescription={item.prescription} />;
      return <MessageRow message={item.message} unsent={item.unsent} />;
    },
    [today],
  );

  const unseenCount = messages.filter(isUnread).length;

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
        onScrollToIndexFailed={onScrollToIndexFailed}
        onViewableItemsChanged={onViewableItemsChanged}
        onEndReachedThreshold={0.5}
        onEndReached={() => canLoadOlder && !isFurtherBack && loadOlder()}
        contentContainerStyle={styles.content}
        ListHeaderComponent={end}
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

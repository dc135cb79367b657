import { mdiArrowUp, mdiChevronDoubleDown } from '@mdi/js';
import { dayOf } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePrescriptionsOf } from '@api/prescriptions';
import { Chip, Count, IconButton } from '@components/ui';
import { useKeepClear } from '@hooks/useKeepClear';
import { useSettled } from '@hooks/useSettled';
import { loadOlderMessages } from '@services/chat';
import { hasOlder } from '@services/chat/timelines';
import { useUnsent } from '@services/outbox';
import { COLORS, GAPS, SHADOWS } from '@theme';
import { ListContext } from './entry';
import { DayMark, UnreadMark } from './Marks';
import MessageRow from './MessageRow';
import MessageSheet from './MessageSheet';
import PrescriptionRow from './PrescriptionRow';
import { isWithdrawn, toRows } from './rows';
import ThreadStart from './ThreadStart';
import { useLinks } from './useLinks';
import { isUnread, useReading } from './useReading';
import { useFirstUnread, useScrollOnceTo } from './useUnreadMark';

const NONE = [];
const NEAR_LATEST = 120;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST };

/** The list is upside down: it opens on the latest message, and older pages join its far end. */
export default function MessageList({ id, doctorName, end, isOpen, now, query, messages = NONE }) {
  const { t } = useTranslation();
  const list = useRef(null);
  const [isAtLatest, setAtLatest] = useState(true);
  const unsent = useUnsent(id);
  const prescriptions = usePrescriptionsOf(id).data ?? NONE;
  const [offeredKey, offerActions] = useState(null);
  const [openLink, linkSheet] = useLinks();
  const [soughtSeq, setSoughtSeq] = useState(null);
  const { seq: firstUnreadSeq, ...unread } = useFirstUnread(id, messages);
  const isFurtherBack = soughtSeq ? soughtSeq < messages.at(-1).seq : unread.isFurtherBack;
  const older = useMutation({ mutationFn: () => loadOlderMessages(id) });
  const rows = useMemo(
    () => toRows({ messages, unsent, prescriptions, firstUnreadSeq }),
    [messages, unsent, prescriptions, firstUnreadSeq],
  );

  const showLatest = () => list.current.scrollToOffset({ offset: 0, animated: false });
  const lastQueued = unsent.findLast(item => !item.withdraws && !item.refusal)?.position;
  useEffect(() => {
    if (lastQueued) showLatest();
  }, [lastQueued]);

  const { mutate: loadOlder } = older;
  const canLoadOlder = hasOlder(messages) && !older.isPending && !older.isError;
  useEffect(() => {
    if (isFurtherBack && canLoadOlder) loadOlder();
  }, [isFurtherBack, canLoadOlder, loadOlder]);

  const isSought = row =>
    soughtSeq ? row.entries?.some(({ message }) => message?.seq === soughtSeq) : row.isUnreadMark;
  const { isMoving, onScrollToIndexFailed, scrollAgain } = useScrollOnceTo(
    list,
    rows.findIndex(isSought),
  );
  const { pairs, inView } = useReading(id, messages, {
    rows,
    isPaused: isMoving || (isFurtherBack && !older.isError),
  });

  const context = useMemo(() => {
    function showMessage(seq) {
      setSoughtSeq(seq);
      scrollAgain();
    }
    return { doctorName, inView, offerActions, openLink, showMessage };
  }, [doctorName, inView, openLink, scrollAgain]);

  const today = dayOf(now);
  const newest = useKeepClear();
  const drawRow = useCallback(
    ({ item, index }) => {
      if (item.day) return <DayMark day={item.day} today={today} />;
      if (item.isUnreadMark) return <UnreadMark />;
      if (item.prescription) return <PrescriptionRow prescription={item.prescription} />;
      return <MessageRow entries={item.entries} ref={index === 0 ? newest : undefined} />;
    },
    [today, newest],
  );

  const unseen = messages.filter(isUnread);
  const isHiddenAbove = isAtLatest && !isMoving && unseen.length > 0;
  const pointsUp = useSettled(isHiddenAbove) && isHiddenAbove;
  const isOffered = entry => entry.key === offeredKey && !isWithdrawn(entry);
  const offered = offeredKey && rows.find(row => row.entries?.some(isOffered))?.entries;

  return (
    <View style={styles.frame}>
      <ListContext value={context}>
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
          viewabilityConfigCallbackPairs={pairs}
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
      </ListContext>
      {pointsUp && (
        <View style={styles.above}>
          <Chip
            selected
            icon={mdiArrowUp}
            label={t('chat.inbox.unread', { count: unseen.length })}
            onPress={() => context.showMessage(unseen.at(-1).seq)}
          />
        </View>
      )}
      {!isAtLatest && (
        <View style={styles.corner}>
          <IconButton
            icon={mdiChevronDoubleDown}
            label={t('chat.latest')}
            onPress={showLatest}
            style={styles.jump}
          />
          {unseen.length > 0 && <Count count={unseen.length} color="action" style={styles.count} />}
        </View>
      )}
      {offered && (
        <MessageSheet
          entry={offered.find(isOffered)}
          album={offered}
          isThreadOpen={isOpen}
          onClose={() => offerActions(null)}
        />
      )}
      {linkSheet}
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
  above: { position: 'absolute', alignSelf: 'center', maxWidth: '100%' },
  corner: { position: 'absolute', right: GAPS.lg, bottom: GAPS.md },
  jump: { backgroundColor: COLORS.card, ...SHADOWS.high },
  count: { position: 'absolute', top: -GAPS.xs, right: -GAPS.xs },
});

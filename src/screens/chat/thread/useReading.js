import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { useIsSeen } from '@hooks/useIsSeen';
import { markThreadRead } from '@services/chat';
import { unbrokenSeq } from '@services/chat/timelines';

export const isUnread = ({ senderRole, readAt, withdrawnAt }) =>
  senderRole === 'doctor' && !readAt && !withdrawnAt;

// A bubble is seen once it is whole on screen, or fills half of it.
const SEEN = { viewAreaCoveragePercentThreshold: 50 };
const IN_VIEW = { itemVisiblePercentThreshold: 1 };

const entriesIn = rows => rows.flatMap(({ item }) => item.entries ?? []);

// Her own later messages prove nothing: they may have pushed the doctor's off the screen.
const latestOfDoctor = rows =>
  Math.max(
    0,
    ...entriesIn(rows).map(({ message }) => (message?.senderRole === 'doctor' ? message.seq : 0)),
  );

/**
 * Marks a thread as read up to the doctor's newest message that is really on screen. Gives the
 * list's `viewabilityConfigCallbackPairs`, and a store of the keys that have been `inView`.
 */
export function useReading(appointmentId, messages, { isPaused }) {
  const isSeen = useIsSeen() && !isPaused;
  const [shownSeq, setShownSeq] = useState(0);

  useEffect(() => {
    const upTo = isSeen ? Math.min(shownSeq, unbrokenSeq(messages)) : 0;
    if (messages.some(message => message.seq <= upTo && isUnread(message))) {
      markThreadRead(appointmentId, upTo);
    }
  }, [appointmentId, messages, isSeen, shownSeq]);

  return useState(() => {
    const inView = createStore(() => ({}));
    const noteInView = rows =>
      inView.setState(Object.fromEntries(entriesIn(rows).map(({ key }) => [key, true])));
    const pairOf = (viewabilityConfig, note) => ({
      viewabilityConfig,
      onViewableItemsChanged: ({ viewableItems }) => note(viewableItems),
    });
    return {
      inView,
      pairs: [pairOf(SEEN, rows => setShownSeq(latestOfDoctor(rows))), pairOf(IN_VIEW, noteInView)],
    };
  })[0];
}

import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { useIsSeen } from '@hooks/useIsSeen';
import { markThreadRead } from '@services/chat';
import { unbrokenSeq } from '@services/chat/timelines';
import { senderOf } from './rows';

export const isUnread = ({ senderRole, readAt, withdrawnAt }) =>
  senderRole === 'doctor' && !readAt && !withdrawnAt;

// A bubble is seen once it is whole on screen, or fills half of it.
const SEEN = { viewAreaCoveragePercentThreshold: 50 };
const IN_VIEW = { itemVisiblePercentThreshold: 1 };

// Her own later messages prove nothing: they may have pushed the doctor's off the screen.
function latestOfDoctor(rows, keys) {
  const shown = rows.filter(({ key }) => keys.includes(key)).flatMap(row => row.entries ?? []);
  const ofDoctor = shown.filter(entry => senderOf(entry) === 'doctor');
  return Math.max(0, ...ofDoctor.map(({ message }) => message.seq));
}

/**
 * Marks a thread as read up to the doctor's newest message that is really on screen. Gives the
 * list's `viewabilityConfigCallbackPairs`, and a store of the rows that have been `inView`.
 */
export function useReading(appointmentId, messages, { rows, isPaused }) {
  const isSeen = useIsSeen() && !isPaused;
  // The list says nothing when a row that is on screen grows, as an album does.
  const [shownKeys, setShownKeys] = useState([]);
  const shownSeq = latestOfDoctor(rows, shownKeys);

  useEffect(() => {
    const upTo = isSeen ? Math.min(shownSeq, unbrokenSeq(messages)) : 0;
    if (messages.some(message => message.seq <= upTo && isUnread(message))) {
      markThreadRead(appointmentId, upTo);
    }
  }, [appointmentId, messages, isSeen, shownSeq]);

  return useState(() => {
    const inView = createStore(() => ({}));
    const noteInView = keys => inView.setState(Object.fromEntries(keys.map(key => [key, true])));
    const pairOf = (viewabilityConfig, note) => ({
      viewabilityConfig,
      onViewableItemsChanged: ({ viewableItems }) => note(viewableItems.map(({ key }) => key)),
    });
    return {
      inView,
      pairs: [pairOf(SEEN, setShownKeys), pairOf(IN_VIEW, noteInView)],
    };
  })[0];
}

import { useCallback, useEffect, useState } from 'react';
import { inbox } from '@api/threads';

const STEP_MS = 120;
const MOST_STEPS = 40;

/** Where the patient had stopped when the thread was opened, and whether that is loaded yet. */
export function useFirstUnread(appointmentId, messages) {
  const [thread] = useState(() => inbox.findThread(appointmentId));
  if (!thread?.unreadCount) return {};
  if (messages.at(-1)?.seq > thread.readSeq + 1) return { isFurtherBack: true };
  const unread = messages.filter(
    ({ seq, senderRole }) => seq > thread.readSeq && senderRole === 'doctor',
  );
  return { seq: unread.at(-1)?.seq };
}

/**
 * Brings the row at `index` to the top of the screen, once until `scrollAgain`. A list can only reach
 * a row that it has drawn, so a far one takes several steps. It `isMoving` until it has come to rest.
 */
export function useScrollOnceTo(list, index) {
  const [step, setStep] = useState(0);
  const [reach] = useState({ hasFailed: false });
  const isMoving = index >= 0 && step <= MOST_STEPS;

  useEffect(() => {
    if (!isMoving) return undefined;
    const timer = setTimeout(() => {
      reach.hasFailed = false;
      list.current.scrollToIndex({ index, viewPosition: 1, animated: false });
      setStep(reach.hasFailed ? step + 1 : Math.max(step + 1, MOST_STEPS - 1));
    }, STEP_MS);
    return () => clearTimeout(timer);
  }, [list, index, isMoving, reach, step]);

  function onScrollToIndexFailed({ highestMeasuredFrameIndex, averageItemLength }) {
    reach.hasFailed = true;
    list.current.scrollToOffset({
      offset: highestMeasuredFrameIndex * averageItemLength,
      animated: false,
    });
  }

  return { isMoving, onScrollToIndexFailed, scrollAgain: useCallback(() => setStep(0), []) };
}

import { useCallback, useEffect, useState } from 'react';
import { useIsSeen } from '@hooks/useIsSeen';
import { markThreadRead } from '@services/chat';
import { unbrokenSeq } from '@services/chat/timelines';

export const isUnread = ({ senderRole, readAt }) => senderRole === 'doctor' && !readAt;

/**
 * Marks a thread as read up to the newest message that is really on screen. Gives the list's
 * `onViewableItemsChanged`.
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

  return useCallback(
    ({ viewableItems }) =>
      setShownSeq(viewableItems.find(({ item }) => item.message)?.item.message.seq ?? 0),
    [],
  );
}

import { useEffect, useState } from 'react';
import { findThread } from '@api/threads';
import { useIsSeen } from '@hooks/useIsSeen';
import { markThreadRead } from '@services/chat';
import { unbrokenSeq } from '@services/chat/timelines';

const isFromDoctor = message => message.senderRole === 'doctor';

/**
 * Marks messages as read once the patient can really see the latest of them. Gives the number of
 * the first one that was unread when the thread was opened.
 */
export function useReading(appointmentId, messages, isAtLatest) {
  const isSeen = useIsSeen() && isAtLatest;
  const [atOpening] = useState(() => findThread(appointmentId));

  useEffect(() => {
    if (!isSeen) return;
    const upTo = unbrokenSeq(messages);
    const isUnread = message => isFromDoctor(message) && !message.readAt && message.seq <= upTo;
    if (messages.some(isUnread)) markThreadRead(appointmentId, upTo);
  }, [appointmentId, messages, isSeen]);

  if (!atOpening?.unreadCount) return undefined;
  // The inbox may know only that all up to `readSeq` was read, and own messages may follow it.
  const later = messages.filter(({ seq }) => seq > atOpening.readSeq);
  const isLoaded = later.at(-1)?.seq === atOpening.readSeq + 1;
  return isLoaded ? later.filter(isFromDoctor).at(-1)?.seq : undefined;
}

import { SECOND } from '@nogoya/rules';
import { useEffect, useState } from 'react';

const SHOWN_FOR_MS = 5 * SECOND;

/** Whether the other side of a thread is typing. */
export function useIsTyping(socket, appointmentId) {
  const [isTyping, setTyping] = useState(false);

  useEffect(() => {
    let timer;
    function follow(frame, isNowTyping) {
      if (frame.appointmentId !== appointmentId) return;
      setTyping(isNowTyping);
      clearTimeout(timer);
      timer = setTimeout(setTyping, SHOWN_FOR_MS, false);
    }
    const stops = [
      socket.on('typing', frame => follow(frame, true)),
      socket.on('message', ({ message }) => follow(message, false)),
      socket.on('closed', () => setTyping(false)),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach(stop => stop());
  }, [socket, appointmentId]);

  return isTyping;
}

import { useEffect } from 'react';
import { ringDueAlarms, takeOut, tapNotification, tray } from './tray.js';

/** Draws the latest notification over the phone, and rings its alarms. */
export default function Notifications() {
  const notification = Object.values(tray().shown).at(-1);

  useEffect(() => {
    const timer = setInterval(ringDueAlarms, 500);
    return () => clearInterval(timer);
  }, []);

  return (
    notification && (
      <section key={notification.id} className="notification" aria-label="Notification">
        <button onClick={() => tapNotification(notification)}>
          <small>Nogoya</small>
          <b>{notification.title}</b>
          {notification.body}
        </button>
        <button aria-label="Dismiss" onClick={() => takeOut('shown', notification.id)}>
          ×
        </button>
      </section>
    )
  );
}

import { useSession } from '@store/session';
import { openNotice } from './openNotice';

let lastTappedId;

/** A tap that launches the app arrives twice: as an event, and as the launch's own notification. */
export function openTapped(notification) {
  if (!notification?.data?.notice || notification.id === lastTappedId) return;
  lastTappedId = notification.id;
  const notice = JSON.parse(notification.data.notice);
  if (notice.patientId === useSession.getState().account?.patientId) openNotice(notice);
}

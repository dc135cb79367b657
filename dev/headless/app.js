// The app without its screens, for tests that run many phones in one process.
export { api } from '@api/client';
export { queryClient } from '@api/queryClient';
export { socket } from '@api/socket';
export { inbox } from '@api/threads';
export { launch } from '@services/app/launch';
export { listenForWakes } from '@services/app/wake';
export { sendText } from '@services/outbox';
export { listenForNotices } from '@services/reminders/background';
export { whenLedgerIdle } from '@services/reminders/ledger';
export { whenCacheRestored } from '@services/session/savedCache';
export { beginSession, deleteAccount, signOut } from '@services/session';
export { useSession } from '@store/session';
export { useSettings } from '@store/settings';
export { phone } from '../preview/phone/phone.js';
export { runBackgroundTasks } from '../preview/phone/tasks.js';
export { ringDueAlarms, tray } from '../preview/phone/tray.js';
export { deliverPush } from './push.js';
export { toasts } from './toasts.js';

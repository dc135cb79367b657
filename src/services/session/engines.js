import { startCrashReports } from '../app/crashReports';
import { startLanguageSync } from '../app/language';
import { startWakes } from '../app/wakeSchedule';
import { startAppointments } from '../booking';
import { startAttempts } from '../booking/attempts';
import { startCalls } from '../call';
import { startChat } from '../chat';
import { startDrafts } from '../chat/drafts';
import { startDownloads } from '../files/downloads';
import { startScans } from '../files/scans';
import { startLock } from '../lock';
import { startOutbox } from '../outbox';
import { startKeepSending } from '../outbox/keepSending';
import { startOfflineCopies } from '../record/offlineCopies';
import { startReminders } from '../reminders';
import { startTasks } from '../reminders/tasks';
import { startSavedCache } from './savedCache';

/**
 * What runs while a patient is signed in. Each is given `{ vault, onCatchUp, isNew }` before the
 * first screen, so it never waits on the network. It gives back a list of `stop({ asked })`, which
 * leave nothing of the account on the phone. When the patient did not ask, unsent work is kept.
 */
export const ENGINES = [
  startCrashReports,
  startLock,
  startSavedCache,
  startDownloads,
  startOfflineCopies,
  startLanguageSync,
  startAppointments,
  startAttempts,
  // Threads listen first, so that an acked message is in its thread before it leaves the outbox.
  startChat,
  startOutbox,
  startKeepSending,
  startWakes,
  startDrafts,
  startScans,
  startCalls,
  startReminders,
  startTasks,
];

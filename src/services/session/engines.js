import { startCalls } from '../call';
import { startChat } from '../chat';
import { startCrashReports } from '../crashReports';
import { startLanguageSync } from '../language';
import { startLiveAppointments } from '../liveAppointments';
import { startLock } from '../lock';
import { startOfflineCopies } from '../offlineCopies';
import { startReminders } from '../reminders';
import { startSavedCache } from '../savedCache';

/**
 * What runs while a patient is signed in. Each is given the account's vault before the first
 * screen shows, so it never waits on the network. It gives back `stop({ asked })`, which leaves
 * nothing of the account on the phone. When the patient did not ask, unsent work is kept.
 */
export const ENGINES = [
  startCrashReports,
  startLock,
  startSavedCache,
  startOfflineCopies,
  startLanguageSync,
  startLiveAppointments,
  startChat,
  startCalls,
  startReminders,
];

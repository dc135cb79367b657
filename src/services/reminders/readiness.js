import { SECOND } from '@nogoya/rules';
import { create } from 'zustand';
import {
  areExactAlarmsAllowed,
  canNotify,
  isBatterySaving,
  openNotificationSettings,
  requestNotifications,
  setAlarm,
} from '@device/notifications';
import { i18n } from '@i18n';
import { savePreferences, usePreferences } from '@store/preferences';
import { TRIAL } from './reconcile';
import { syncNotices } from './sync';

export const TEST_DELAY_MS = 10 * SECOND;

/** Whether each thing that a reminder needs from the phone is in order. Null until checked. */
export const useReadiness = create(() => ({ notifications: null, alarms: null, battery: null }));

export const useSettingsToFix = () =>
  useReadiness(needs => Object.values(needs).filter(isMet => isMet === false).length);

export async function checkReadiness() {
  const [notifications, alarms, isSaving] = await Promise.all([
    canNotify('reminders'),
    areExactAlarmsAllowed(),
    isBatterySaving(),
  ]);
  useReadiness.setState({ notifications, alarms, battery: !isSaving });
}

/** Shows the system's question. It is asked only once or twice: after that, its settings open. */
export async function allowNotifications() {
  const { hasAskedNotifications } = usePreferences.getState();
  await requestNotifications();
  await checkReadiness();
  await savePreferences({ hasAskedNotifications: true });
  if (useReadiness.getState().notifications) await syncNotices();
  else if (hasAskedNotifications) await openNotificationSettings();
}

/** Sets a real alarm, so that the test meets whatever would stop a real reminder. */
export const testReminder = () =>
  setAlarm(
    {
      id: TRIAL + Date.now(),
      channel: 'reminders',
      title: i18n.t('reminders.test.title'),
      body: i18n.t('reminders.test.body'),
    },
    Date.now() + TEST_DELAY_MS,
  );

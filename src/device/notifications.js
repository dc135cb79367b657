import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { i18n } from '@i18n';
import { COLORS } from '@theme';

export const isAndroid = Platform.OS === 'android';

const CHANNELS = {
  reminders: { importance: AndroidImportance.HIGH, sound: 'default' },
  messages: { importance: AndroidImportance.HIGH, sound: 'default' },
  call: { importance: AndroidImportance.LOW },
  sending: { importance: AndroidImportance.LOW },
};
const EVENTS = { [EventType.PRESS]: 'tapped', [EventType.DELIVERED]: 'delivered' };

async function toNotifee({ channel, lifeMs, android, ...notification }) {
  // Creating it again only renames it, which is how it follows the language.
  await notifee.createChannel({
    id: channel,
    name: i18n.t(`reminders.channels.${channel}`),
    ...CHANNELS[channel],
  });
  return {
    ...notification,
    ios: { sound: 'default' },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: COLORS.action,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      timeoutAfter: lifeMs,
      ...android,
    },
  };
}

/**
 * A notification is `{ id, channel, title, body, data, lifeMs }`. One with the same id is replaced,
 * and Android takes it away by itself `lifeMs` after showing it.
 */
export const showNotification = async notification =>
  notifee.displayNotification(await toNotifee(notification));

export async function areExactAlarmsAllowed() {
  if (!isAndroid) return true;
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Has the phone show it at `timestamp` by its own clock, which must be in the future. */
export async function setAlarm(notification, timestamp) {
  // Asked for an exact alarm without the permission, Notifee sets none and reports no error.
  const type = (await areExactAlarmsAllowed())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(await toNotifee(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type },
  });
}

export const unrungAlarmIds = () => notifee.getTriggerNotificationIds();
export const cancelAlarm = id => notifee.cancelTriggerNotification(id);
export const withdrawNotification = id => notifee.cancelNotification(id);
export const withdrawAllNotifications = () => notifee.cancelAllNotifications();

export async function canNotify(channel) {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(channel))
  );
}

export const requestNotifications = () => notifee.requestPermission();
export const isBatterySaving = () => notifee.isBatteryOptimizationEnabled();
export const openNotificationSettings = () =>
  isAndroid ? notifee.openNotificationSettings() : Linking.openSettings();
export const openAlarmSettings = () => notifee.openAlarmPermissionSettings();
export const openBatterySettings = () => notifee.openBatteryOptimizationSettings();

/** Calls `handler('tapped' | 'delivered', notification)`, whether the app is open or closed. */
export function handleNotificationEvents(handler) {
  const onEvent = async ({ type, detail }) =>
    EVENTS[type] && handler(EVENTS[type], detail.notification);
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
}

/** The notification whose tap opened the app, once. The same tap may also come as an event. */
export const takeLaunchNotification = async () =>
  (await notifee.getInitialNotification())?.notification;

import { HOUR, MINUTE, NOTICE_KINDS, wordNotice } from '@nogoya/rules';

const NOW = Date.parse('2027-03-01T09:00:00Z');
const [PRESS, DELIVERED] = [1, 3];
const iso = ms => new Date(NOW + ms).toISOString();

const noticeOf = (kind, dueInMs) => ({
  id: `${kind}-${dueInMs}`,
  kind,
  appointmentId: 'visit',
  details: {
    startsAt: iso(HOUR),
    expectedAt: iso(HOUR),
    resetAt: iso(HOUR),
    dueOn: '2027-03-08',
    amountXof: 3000,
  },
  sendAt: iso(dueInMs),
  expiresAt: iso(dueInMs + 30 * MINUTE),
});

/** All that lies under Notifee's JavaScript, by the names that it calls on each system. */
function nativeNotifee(settings) {
  const [alarms, shown, channels] = [new Map(), new Map(), new Map()];
  const [ALL, TRIGGER] = [0, 2];
  const cancel = async (id, type) => {
    alarms.delete(id);
    if (type === ALL) shown.delete(id);
  };
  return {
    ...{ alarms, shown, channels, ANDROID_API_LEVEL: 34, addListener() {}, removeListeners() {} },
    createChannel: async channel => channels.set(channel.id, channel),
    isChannelBlocked: async id => id === settings.blockedChannel,
    getNotificationSettings: async () => ({
      authorizationStatus: 1,
      android: { alarm: 1 },
      ...settings,
    }),
    displayNotification: async notification => shown.set(notification.id, notification),
    createTriggerNotification: async (notification, trigger) =>
      alarms.set(notification.id, { notification, trigger }),
    getTriggerNotificationIds: async () => [...alarms.keys()],
    cancelAllNotificationsWithIds: ([id], type) => cancel(id, type),
    cancelNotification: id => cancel(id, ALL),
    cancelTriggerNotification: id => cancel(id, TRIGGER),
  };
}

/** The app's notices, closed, on the real Notifee in place of its stand-in. */
function startPhone(system, settings = {}) {
  jest.resetModules();
  const {
    AppRegistry,
    AppState,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const native = nativeNotifee(settings);
  const tasks = {};
  Object.assign(Platform, { OS: system });
  Object.assign(AppState, { currentState: 'background' });
  NativeModules.NotifeeApiModule = native;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, task) => (tasks[name] = task));
  jest.doMock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/dist'));

  const account = { patientId: 'awa' };
  const api = { get: jest.fn(), post: jest.fn() };
  const openScreen = jest.fn();
  jest.doMock('@api/client', () => ({ api }));
  jest.doMock('@services/session/account', () => ({ wakeAccount: async () => account }));
  jest.doMock('@services/navigation/navigator', () => ({
    ...jest.requireActual('@services/navigation/navigator'),
    openScreen,
  }));
  require('@store/session').useSession.setState({ account, vault: { get() {}, set() {} } });
  require('@i18n').i18n.changeLanguage('fr');
  require('@services/reminders/background').listenForNotices();

  return {
    ...native,
    api,
    openScreen,
    sync(items) {
      api.get.mockResolvedValue({ items, listedAt: iso(0) });
      return require('@services/reminders/sync').syncNotices();
    },
    async tell(type, notification) {
      const event = { type, detail: { notification } };
      if (system === 'android') return tasks['app.notifee.notification-event']()(event);
      DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', system => {
  it('has every kind of notice accepted, shown now or set as an alarm, and taken back', async () => {
    const phone = startPhone(system);
    const [due, ahead] = [0, HOUR].map(ms => NOTICE_KINDS.map(kind => noticeOf(kind, ms)));
    await phone.sync([...due, ...ahead]);

    const worded = notice => ({ id: notice.id, ...wordNotice(notice, 'fr') });
    expect([...phone.shown.values()]).toMatchObject(due.map(worded));
    expect([...phone.alarms.values()]).toMatchObject(
      ahead.map(notice => ({ notification: worded(notice), trigger: { timestamp: NOW + HOUR } })),
    );
    await phone.sync([]);
    expect([...phone.shown, ...phone.alarms]).toEqual([]);
  });

  it('reports an alarm that rings, and opens from its tap that doctor’s slots for that person', async () => {
    const phone = startPhone(system);
    const details = { taskId: 'task', dueOn: '2027-03-08', doctorId: 'soro', dependantId: 'issa' };
    const notice = { ...noticeOf('follow_up', HOUR), details };
    await phone.sync([notice]);
    const { notification } = phone.alarms.get(notice.id);

    jest.setSystemTime(NOW + HOUR);
    phone.alarms.clear();
    for (const type of [DELIVERED, PRESS]) await phone.tell(type, notification);
    expect(phone.shown.size).toBe(0);
    expect(phone.api.post.mock.calls).toEqual([['/notices/shown', { ids: [notice.id] }]]);
    expect(phone.openScreen.mock.calls).toEqual([
      ['Doctor', { doctorId: 'soro', dependantId: 'issa', day: '2027-03-08' }],
    ]);
  });
});

it.each([
  ['an exact', 1, 3],
  ['an inexact', 0, 1],
])(
  'asks Android for %s alarm at the start, which sounds, opens the app and lapses',
  async (name, alarm, type) => {
    const phone = startPhone('android', { android: { alarm } });
    await phone.sync([noticeOf('starting', HOUR)]);
    const android = {
      channelId: 'reminders',
      pressAction: { id: 'default' },
      timeoutAfter: 30 * MINUTE,
    };
    expect([...phone.alarms.values()]).toMatchObject([
      { notification: { android }, trigger: { alarmManager: { type } } },
    ]);
    expect(phone.channels.get('reminders')).toMatchObject({ importance: 4, sound: 'default' });
  },
);

it('leaves to the SMS a notice whose Android channel is blocked', async () => {
  const phone = startPhone('android', { blockedChannel: 'reminders' });
  await phone.sync([noticeOf('renewal', 0), noticeOf('conclusion', 0)]);
  expect(phone.api.post.mock.calls).toEqual([['/notices/shown', { ids: ['conclusion-0'] }]]);
});

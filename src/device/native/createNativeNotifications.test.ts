import { flushPromises } from '../../../test/flushPromises';

const EVENT_NAME = 'app.notifee.notification-event';
const DISMISSED = 0;
const PRESS = 1;
const NOW = Date.parse('2027-01-08T09:30:00Z');

const reminder = {
  id: 'reminder-1',
  title: 'Your lock is still on',
  body: 'P-101 is past its planned end.',
  triggerAt: NOW + 60_000,
  permitId: 'permit-1',
};
const detail = { notification: { data: { permitId: 'permit-1' } } };

jest.useFakeTimers({ now: NOW });

function createFakeNativeModule() {
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    authorizationStatus: -1,
    initialNotification: null,
    channels: [],
    triggers: [],
    displayed: [],
    addListener() {},
    removeListeners() {},
    getNotificationSettings: async () => ({
      authorizationStatus: nativeModule.authorizationStatus,
    }),
    requestPermission: async () => ({ authorizationStatus: 1 }),
    getInitialNotification: async () => nativeModule.initialNotification,
    createChannel: async channel => nativeModule.channels.push(channel),
    createTriggerNotification: async (notification, trigger) =>
      nativeModule.triggers.push({ notification, trigger }),
    async cancelTriggerNotifications() {
      nativeModule.triggers = [];
    },
    async cancelAllNotifications() {
      nativeModule.triggers = [];
      nativeModule.displayed = [];
    },
  };
  return nativeModule;
}

/** Notifee reads the platform and its native module on import. */
function createFixture(platform) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual('react-native');
  const nativeModule = createFakeNativeModule();
  const headlessTasks = new Map();
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));
  const { createNativeNotifications } = jest.requireActual(
    './createNativeNotifications',
  );

  return {
    nativeModule,
    notifications: createNativeNotifications(),
    emitForegroundEvent: event => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: event =>
      platform === 'android'
        ? headlessTasks.get(EVENT_NAME)()(event)
        : DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event),
  };
}

describe.each(['ios', 'android'])('on %s', platform => {
  it.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])('reads authorization status %d as %s', async (status, expected) => {
    const { nativeModule, notifications } = createFixture(platform);
    nativeModule.authorizationStatus = status;

    expect(await notifications.hasPermission()).toBe(expected);
  });

  it('resolves to the answer to the permission prompt', async () => {
    const { notifications } = createFixture(platform);

    expect(await notifications.requestPermission()).toBe(true);
  });

  it('replaces the scheduled notifications', async () => {
    const { nativeModule, notifications } = createFixture(platform);
    await notifications.replaceScheduled([{ ...reminder, id: 'earlier' }]);

    await notifications.replaceScheduled([reminder]);

    expect(nativeModule.triggers).toMatchObject([
      {
        notification: {
          id: 'reminder-1',
          title: 'Your lock is still on',
          data: { permitId: 'permit-1' },
        },
        trigger: { timestamp: NOW + 60_000 },
      },
    ]);
  });

  it('postpones a notification whose time has just passed', async () => {
    const { nativeModule, notifications } = createFixture(platform);

    await notifications.replaceScheduled([{ ...reminder, triggerAt: NOW }]);

    expect(nativeModule.triggers[0].trigger.timestamp).toBe(NOW + 5_000);
  });

  it('removes delivered notifications in cancelAll', async () => {
    const { nativeModule, notifications } = createFixture(platform);
    nativeModule.displayed = [detail.notification];

    await notifications.cancelAll();

    expect(nativeModule.displayed).toEqual([]);
  });

  it.each(['emitForegroundEvent', 'emitBackgroundEvent'])(
    'reports a press from %s',
    emitterName => {
      const fixture = createFixture(platform);
      const listener = jest.fn();
      fixture.notifications.subscribeToPresses(listener);

      fixture[emitterName]({ type: PRESS, detail });

      expect(listener.mock.calls).toEqual([['permit-1']]);
    },
  );

  it('reports the press that launched the app', async () => {
    const { nativeModule, notifications } = createFixture(platform);
    nativeModule.initialNotification = detail;
    const listener = jest.fn();

    notifications.subscribeToPresses(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['permit-1']]);
  });

  it('reports a press that preceded the subscription', async () => {
    const { emitForegroundEvent, notifications } = createFixture(platform);
    emitForegroundEvent({ type: PRESS, detail });
    const listener = jest.fn();

    notifications.subscribeToPresses(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['permit-1']]);
  });

  it('ignores a dismissal', () => {
    const { emitForegroundEvent, notifications } = createFixture(platform);
    const listener = jest.fn();
    notifications.subscribeToPresses(listener);

    emitForegroundEvent({ type: DISMISSED, detail });

    expect(listener).not.toHaveBeenCalled();
  });
});

it.each([
  ['ios', 'A&B <1>'],
  ['android', 'A&amp;B &lt;1>'],
])('keeps markup as text on %s', async (platform, expected) => {
  const { nativeModule, notifications } = createFixture(platform);

  await notifications.replaceScheduled([{ ...reminder, body: 'A&B <1>' }]);

  expect(nativeModule.triggers[0].notification.body).toBe(expected);
});

it('gives Android a channel, an icon and an activity to launch', async () => {
  const { nativeModule, notifications } = createFixture('android');

  await notifications.replaceScheduled([reminder]);

  expect(nativeModule.channels).toMatchObject([{ id: 'reminders' }]);
  expect(nativeModule.triggers[0].notification.android).toMatchObject({
    channelId: 'reminders',
    smallIcon: 'ic_notification',
    pressAction: { launchActivity: 'default' },
  });
});

it('does not use AlarmManager on Android', async () => {
  const { nativeModule, notifications } = createFixture('android');

  await notifications.replaceScheduled([reminder]);

  expect(nativeModule.triggers[0].trigger).not.toHaveProperty('alarmManager');
});

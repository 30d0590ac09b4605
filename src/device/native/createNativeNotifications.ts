import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n';
import type { LocalNotification, Notifications } from '../Notifications';

const CHANNEL_ID = 'reminders';

/** Notifee throws for a trigger that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 5_000;

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, Notifee renders the title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function scheduleNotification({
  id,
  title,
  body,
  triggerAt,
  permitId,
}: LocalNotification): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: { permitId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
        // Without it, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(triggerAt, Date.now() + MIN_TRIGGER_DELAY_MS),
    },
  );
}

/** Call at start-up: Notifee needs its background handler before any component mounts. */
export function createNativeNotifications(): Notifications {
  const pressListeners = new Set<(permitId: string) => void>();
  let undeliveredPress: Notification | undefined;

  function reportPress(notification: Notification | undefined): void {
    const permitId = notification?.data?.permitId;
    if (typeof permitId === 'string') {
      pressListeners.forEach(listener => listener(permitId));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS) {
      return;
    }
    if (pressListeners.size > 0) {
      reportPress(detail.notification);
    } else {
      undeliveredPress = detail.notification;
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    openSettings: () => Linking.openSettings(),
    async replaceScheduled(notifications) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t('sync.reminders.channel'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.cancelTriggerNotifications();
      await Promise.all(notifications.map(scheduleNotification));
    },
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      // A press that launches the app precedes every listener. Android reports it as the
      // initial notification; iOS, with the scene life cycle, only as an event.
      notifee
        .getInitialNotification()
        .then(initial => {
          reportPress(initial?.notification ?? undeliveredPress);
          undeliveredPress = undefined;
        })
        .catch(console.warn);
      return () => pressListeners.delete(listener);
    },
  };
}

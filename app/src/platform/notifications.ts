import notifee, {
  AlarmType,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Linking, Platform } from 'react-native';
import { reminders } from '@i18n/reminders';
import { lightColors } from '@theme/colors';
import type { NotificationSystem, Permission, Reminder } from './notifications.types';
import { storage } from './storage';

const CHANNEL = 'reminders';
const ASKED_KEY = 'marea:notifications-asked';

/** Keeps a reminder that is being set from landing after sign-out has cancelled them all. */
const inOrder = new Mutex();

export const notificationSystem: NotificationSystem = Platform.OS === 'android' ? 'android' : 'ios';

// A tap only opens the app, but notifee wants a listener.
notifee.onBackgroundEvent(async () => {});

export async function readPermission(): Promise<Permission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return (await notifee.isChannelBlocked(CHANNEL)) ? 'denied' : 'granted';
  }
  // Android says "denied" before it has ever asked, too.
  return Platform.OS === 'android' && !(await storage.getItem(ASKED_KEY)) ? 'unasked' : 'denied';
}

export async function askPermission(): Promise<Permission> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  await storage.setItem(ASKED_KEY, 'true');
  return readPermission();
}

/** Null where an app cannot open those settings. */
export const openNotificationSettings: (() => Promise<void>) | null = () =>
  Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();

export function scheduledReminderIds(): Promise<string[]> {
  return notifee.getTriggerNotificationIds();
}

/** Call before each batch of `scheduleReminder`. */
export async function prepareReminders(): Promise<void> {
  await notifee.createChannel({ id: CHANNEL, name: reminders.title, sound: 'default' });
}

/** Replaces any reminder with the same id. */
export function scheduleReminder({ id, at, title, body, sensitive }: Reminder): Promise<void> {
  return inOrder.runExclusive(async () => {
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        android: {
          channelId: CHANNEL,
          smallIcon: 'ic_notification',
          color: lightColors.brand,
          pressAction: { id: 'default' },
          // PRIVATE hides the text only if she has also changed a system setting.
          visibility: sensitive ? AndroidVisibility.SECRET : AndroidVisibility.PRIVATE,
          localOnly: sensitive,
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        // Fires on a dozing phone, and needs no permission for exact alarms.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  });
}

export function cancelReminder(id: string): Promise<void> {
  return notifee.cancelTriggerNotification(id);
}

/** Cancels what is scheduled and takes down what is showing. */
export function cancelAllReminders(): Promise<void> {
  return inOrder.runExclusive(() => notifee.cancelAllNotifications());
}

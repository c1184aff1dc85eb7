import notifee from '@notifee/react-native';

/** Cancels what is scheduled and takes down what is showing. */
export function cancelAllReminders(): Promise<void> {
  return notifee.cancelAllNotifications();
}

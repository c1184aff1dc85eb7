import notifee, { AuthorizationStatus } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';

/**
 * Gives notifee's mock a memory, and passes what is scheduled through notifee's own validators.
 * `answer` is what she says if the system asks.
 */
export function rememberNotifications() {
  const phone = {
    held: new Map(),
    status: AuthorizationStatus.AUTHORIZED,
    answer: AuthorizationStatus.AUTHORIZED,
    /** The local times at which a kind will fire. */
    times: (kind: string) =>
      [...phone.held.values()]
        .filter(({ id }) => id.startsWith(`${kind}:`))
        .map(({ timestamp }) => new Date(timestamp))
        .sort((a, b) => +a - +b),
  };
  const implementations = {
    getNotificationSettings: async () => ({ authorizationStatus: phone.status }),
    requestPermission: async () => ({ authorizationStatus: (phone.status = phone.answer) }),
    getTriggerNotificationIds: async () => [...phone.held.keys()],
    cancelTriggerNotification: async id => void phone.held.delete(id),
    cancelAllNotifications: async () => phone.held.clear(),
    createTriggerNotification: async (notification, trigger) => {
      phone.held.set(notification.id, {
        ...validateNotification(notification),
        ...validateTrigger(trigger),
      });
    },
  };
  for (const [name, implementation] of Object.entries(implementations)) {
    notifee[name].mockReset().mockImplementation(implementation);
  }
  return phone;
}

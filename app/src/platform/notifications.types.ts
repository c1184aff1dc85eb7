export interface Reminder {
  /** Differs whenever `at` does, so equal ids mean that nothing has to be rescheduled. */
  id: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  /** It says something about her health, so a locked screen must not show it. */
  sensitive: boolean;
}

/** "unavailable" is a browser with no notifications at all. */
export type Permission = 'granted' | 'denied' | 'unasked' | 'unavailable';

/** Whose settings decide the permission. */
export type NotificationSystem = 'android' | 'ios' | 'browser';

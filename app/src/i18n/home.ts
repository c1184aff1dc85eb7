import { plural } from './common';

export const home = {
  greeting: (name: string): string => `Hello, ${name}`,
  settings: 'Settings',
  question: 'How are you today?',
  todaysMood: 'Today’s mood',
  tagPrompt: 'Anything to add?',
  fullLog: 'More',
  fullLogLabel: 'More in today’s log',
  yesterday: 'Add yesterday’s mood',
  yesterdaysMood: 'Yesterday’s mood',
  waiting: (count: number): string =>
    `${plural(count, 'change')} saved on this device, waiting to sync`,
};

export const lowMood = {
  title: 'A hard week',
  body: 'Most of your last seven days were low. You don’t need to carry that alone: talking to someone you trust, or to a professional, can help.',
  support: 'See support',
  urgent: 'I need help now',
  dismiss: 'Dismiss this card',
};

import { LIMITS } from '@marea/core';
import { plural } from './common';

export const composer = {
  send: 'Send',
  offline: 'Not sent, because you’re offline. Send it when you’re back online.',
  tooLong: (excess: number): string =>
    `You can send at most ${LIMITS.messageLength.toLocaleString('en')} characters. Remove ${plural(excess, 'character')}.`,
};

import { BROWSER_HEADER } from '@marea/core';
import type { Credentials } from './credentials';

/** Scripts cannot see the HttpOnly cookie, so this notes that there is one. It holds no secret. */
const COOKIE_NOTE = 'marea:has-cookie';
const SHARED_NAME = 'marea:sign-in';
const channel = new BroadcastChannel(SHARED_NAME);

export const credentials: Credentials = {
  headers: { [BROWSER_HEADER.name]: BROWSER_HEADER.value },
  read: async () => (localStorage.getItem(COOKIE_NOTE) ? {} : null),
  save: async () => localStorage.setItem(COOKIE_NOTE, 'yes'),
  clear: async () => localStorage.removeItem(COOKIE_NOTE),
  exclusively: async task => navigator.locks.request(SHARED_NAME, task),
  announce: removedAccountId => channel.postMessage(removedAccountId),
  onAnnouncement: listener => channel.addEventListener('message', event => listener(event.data)),
};

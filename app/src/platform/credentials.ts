import type { Refresh, Tokens } from '@marea/core';
import { Mutex } from 'async-mutex';
import * as Keychain from 'react-native-keychain';

/** Where the refresh token lives, and how the running copies of the app share it. */
export interface Credentials {
  /** Sent with each call that issues or spends the refresh token. */
  headers: Record<string, string>;
  /** The body of a refresh or a logout. Null when this device holds no token. */
  read(): Promise<Refresh | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
  /** Runs one task at a time, across every browser tab. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Tells the other tabs that the sign-in changed, and whose data to remove. */
  announce(removedAccountId: string | null): void;
  onAnnouncement(listener: (removedAccountId: string | null) => void): void;
}

const service = 'marea.sign-in';
const mutex = new Mutex();

export const credentials: Credentials = {
  headers: {},
  async read() {
    const item = await Keychain.getGenericPassword({ service });
    return item ? { refresh_token: item.password } : null;
  },
  async save({ refresh_token }) {
    const saved =
      refresh_token &&
      (await Keychain.setGenericPassword('refresh', refresh_token, {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      }));
    if (!saved) throw new Error('The keychain did not take the sign-in.');
  },
  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
  exclusively: task => mutex.runExclusive(task),
  // A phone runs one copy of the app.
  announce() {},
  onAnnouncement() {},
};

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * The device's one store: SQLite on a phone, IndexedDB in a browser. Never put a token in it.
 *
 * `setItem` and `setMany` are one transaction each, and resolve once it has committed. In a
 * browser `removeItem` and `removeMany` resolve just before their commit; any later call waits
 * for it. A read followed by a write is not atomic: hold a lock around the pair.
 */
export const storage = createAsyncStorage('marea');

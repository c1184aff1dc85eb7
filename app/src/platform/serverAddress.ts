import { Platform } from 'react-native';

/** Babel replaces this setting with its value when the bundle is built. */
declare const process: { env: { MAREA_SERVER_URL?: string } };

/** `npm start` on the developer's computer, which Android's emulator knows as 10.0.2.2. */
const debugAddress = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3000`;

export function chooseServerAddress(setting: string | undefined, isDebug: boolean): string {
  const address = setting?.trim().replace(/\/+$/, '');
  if (isDebug) return address || debugAddress;
  if (!address || !/^https:\/\//i.test(address)) {
    throw new Error("A release needs MAREA_SERVER_URL set to the server's https:// address.");
  }
  return address;
}

/** Where the API is, with no slash at the end. */
export const serverAddress = chooseServerAddress(process.env.MAREA_SERVER_URL, __DEV__);

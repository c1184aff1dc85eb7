import { PHONE_LINK } from '@marea/core';
import { Linking } from 'react-native';
import { storage } from './storage';

/**
 * Android hands over the link that first opened the app again, whenever it restarts the app from
 * the recent ones. This holds the start of that link's token, once it is of no more use.
 */
const SPENT_KEY = 'marea:spent-link';
const markOf = (token: string): string => token.slice(0, 8);

let launchToken: string | undefined;

function tokenOf(url: string | null | undefined): string | undefined {
  if (!url?.startsWith(PHONE_LINK)) return undefined;
  return /[?&]token=([\w-]*)/.exec(url)?.[1] ?? '';
}

async function unspentLaunchToken(): Promise<string | undefined> {
  launchToken = tokenOf(await Linking.getInitialURL());
  if (launchToken === undefined) return undefined;
  return markOf(launchToken) === (await storage.getItem(SPENT_KEY)) ? undefined : launchToken;
}

/** Hands over the token of each mailed link that opens the app. Returns a way to stop. */
export function watchSignInLinks(onToken: (token: string) => void): () => void {
  const take = (token: string | undefined): void => {
    if (token !== undefined) onToken(token);
  };
  void unspentLaunchToken().then(take);
  const subscription = Linking.addEventListener('url', ({ url }) => take(tokenOf(url)));
  return () => subscription.remove();
}

/** Call once a link has been used or has expired, so that it is not handed over again. */
export function noteSpentLink(token: string): void {
  if (token === launchToken) storage.setItem(SPENT_KEY, markOf(token)).catch(() => {});
}

import { PHONE_LINK } from '@marea/core';
import { Linking } from 'react-native';

/** Hands over the token of each mailed link that opens the app. Returns a way to stop. */
export function watchSignInLinks(onToken: (token: string) => void): () => void {
  const take = (url: string | null | undefined): void => {
    if (!url?.startsWith(PHONE_LINK)) return;
    onToken(/[?&]token=([\w-]*)/.exec(url)?.[1] ?? '');
  };
  void Linking.getInitialURL().then(take);
  const subscription = Linking.addEventListener('url', ({ url }) => take(url));
  return () => subscription.remove();
}

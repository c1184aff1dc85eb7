import { Linking } from 'react-native';
import { noteSpentLink, watchSignInLinks } from './signInLink';

/** The tokens handed over since the app was started by this link. */
async function launchWith(token) {
  Linking.getInitialURL.mockResolvedValueOnce(`marea://link?token=${token}`);
  const tokens = [];
  watchSignInLinks(each => tokens.push(each));
  await new Promise(resolve => setTimeout(resolve));
  return tokens;
}

it('takes the token of a link that starts or wakes the app, and of no other address', async () => {
  const tokens = await launchWith('first-1_A');
  const [, onUrl] = Linking.addEventListener.mock.lastCall;
  onUrl({ url: 'marea://link/?from=mail&token=second&x=1' });
  onUrl({ url: 'https://example.test/?token=third' });
  expect(tokens).toEqual(['first-1_A', 'second']);
});

it('does not take a used link again when Android restarts the app with it', async () => {
  await launchWith('first-token');
  expect(await launchWith('first-token')).toEqual(['first-token']);
  noteSpentLink('first-token');
  noteSpentLink('a-later-token');
  expect(await launchWith('first-token')).toEqual([]);
  expect(await launchWith('another-token')).toEqual(['another-token']);
});

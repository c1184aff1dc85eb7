import { Linking } from 'react-native';
import { watchSignInLinks } from './signInLink';

it('takes the token of a link that starts or wakes the app, and of no other address', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('marea://link?token=first-1_A');
  const tokens = [];
  watchSignInLinks(token => tokens.push(token));
  await Promise.resolve();

  const [, onUrl] = Linking.addEventListener.mock.lastCall;
  onUrl({ url: 'marea://link/?from=mail&token=second&x=1' });
  onUrl({ url: 'https://example.test/?token=third' });
  expect(tokens).toEqual(['first-1_A', 'second']);
});

import { act, renderHook } from '@testing-library/react-native';
import { storage } from '@platform/storage';
import { storeDraft } from '@screens/library/articleDraft';
import { useDraft } from '../chat/useDraft';
import { countUnsynced, unsentPrefix } from './unsynced';

jest.mock('./session', () => ({ ...jest.requireActual('./session'), signedInId: () => 'writer' }));

it('counts her unsent messages, and nobody else’s', async () => {
  await storage.setMany({ [`${unsentPrefix('her')}1`]: '{}', [`${unsentPrefix('other')}1`]: '{}' });
  expect(await countUnsynced('her')).toBe(1);
});

it('counts drafts of messages and articles, until they are cleared', async () => {
  const { result } = renderHook(() => useDraft('writer', 'recipient'));
  await act(async () => result.current.setText('Sample text'));
  storeDraft(undefined, { text: { title: 'Sample article' } });
  expect([await countUnsynced('writer'), await countUnsynced('other writer')]).toEqual([2, 0]);
  await act(async () => result.current.setText(''));
  storeDraft(undefined, null);
  expect(await countUnsynced('writer')).toBe(0);
});

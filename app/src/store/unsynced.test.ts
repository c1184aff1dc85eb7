import { storage } from '@platform/storage';
import { countUnsynced, unsentPrefix } from './unsynced';

it('counts her unsent messages, and nobody else’s', async () => {
  await storage.setMany({ [`${unsentPrefix('her')}1`]: '{}', [`${unsentPrefix('other')}1`]: '{}' });
  expect(await countUnsynced('her')).toBe(1);
});

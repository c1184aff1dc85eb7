import { resolve } from 'node:path';
import { restoreBackup } from '../backup/restore';
import type { Settings } from '../settings';

export async function restore(name: string, settings: Settings): Promise<void> {
  const { rows, made_at, skipped } = await restoreBackup(settings, resolve(name));
  const target = settings.DATABASE_URL ? 'PostgreSQL' : settings.DATA_DIR;
  console.log(`Restored ${rows.toLocaleString('en')} rows, as of ${made_at}, to ${target}`);
  if (skipped.length > 0)
    console.log(`These tables are not Marea's, and were left out: ${skipped.join(', ')}`);
  console.log('Deletions and password changes since then are undone. Tell your members.');
}

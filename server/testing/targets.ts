import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import type { Db } from '../src/db/database';
import { withEmbedded } from '../src/db/open';
import { withPostgres } from '../src/db/postgres';
import { readSettings, type Settings } from '../src/settings';
import { createPostgresDatabase, TEST_DATABASE_URL } from './database';

export const KINDS = TEST_DATABASE_URL ? ['embedded', 'PostgreSQL'] : ['embedded'];

/** Makes paths, and the settings of databases that nothing has opened, which end with the file. */
export function useTargets() {
  const root = mkdtempSync(join(tmpdir(), 'marea-targets-'));
  const drops: (() => Promise<void>)[] = [];
  let made = 0;
  afterAll(async () => {
    for (const drop of drops) await drop();
    rmSync(root, { recursive: true });
  });
  const newPath = () => join(root, String(++made));

  async function newTarget(kind: string) {
    const postgres = kind === 'PostgreSQL' ? await createPostgresDatabase() : undefined;
    if (postgres) drops.push(postgres.drop);
    return readSettings({ PORT: '0', DATA_DIR: newPath(), DATABASE_URL: postgres?.url });
  }
  return { newPath, newTarget };
}

/** Works on the database as it is, unmigrated. */
export const inDatabase = <T>(settings: Settings, work: (db: Db) => Promise<T>) =>
  settings.DATABASE_URL
    ? withPostgres(settings.DATABASE_URL, work)
    : withEmbedded(settings.DATA_DIR, work);

import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { readSettings } from '../settings';
import type { Database } from './database';
import { lockFolder } from './folderLock';
import { openDatabase } from './open';

const root = fs.mkdtempSync(join(tmpdir(), 'marea-folder-'));
const settings = readSettings({ DATA_DIR: join(root, 'data') });
let database: Database;

beforeAll(async () => {
  // What a crash during the very first start leaves behind.
  fs.mkdirSync(join(settings.DATA_DIR, 'database.new'), { recursive: true });
  fs.writeFileSync(join(settings.DATA_DIR, 'database.new', 'PG_VERSION'), '');
  database = await openDatabase(settings);
  await database.executeSql('create table samples (n int)');
});
afterAll(async () => {
  await database.close();
  fs.rmSync(root, { recursive: true });
});

test('every commit is flushed to disk before it is acknowledged', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n++) {
    fsync.mockClear();
    await database.asServer.execute(sql`insert into samples values (${n})`);
    expect(fsync).toHaveBeenCalled();
  }
  fsync.mockRestore();
});

test('vacuum gives back the space of deleted rows', async () => {
  await database.executeSql(
    'insert into samples select generate_series(1, 5000); delete from samples',
  );
  await database.vacuum();
  expect((await database.executeSql(`select pg_relation_size('samples') as size`)).rows).toEqual([
    { size: 0 },
  ]);
});

test('a failed script does not leave the one connection stuck', async () => {
  await expect(database.executeSql('begin; select 1 / 0; commit')).rejects.toThrow(
    'division by zero',
  );
  expect((await database.executeSql('select 1 as n')).rows).toEqual([{ n: 1 }]);
});

test('the open folder is locked, under any of its names', async () => {
  fs.symlinkSync(settings.DATA_DIR, join(root, 'alias'));
  for (const DATA_DIR of [settings.DATA_DIR, join(root, 'alias')])
    await expect(openDatabase({ ...settings, DATA_DIR })).rejects.toThrow('is locked');
});

test.each(['short', 'long'.repeat(40)])(
  'of many who ask at once, one gets the lock (%#)',
  async name => {
    const folder = join(root, name);
    fs.mkdirSync(folder);
    const tries = await Promise.allSettled(Array.from({ length: 4 }, () => lockFolder(folder)));
    const unlocks = tries.flatMap(each => (each.status === 'fulfilled' ? [each.value] : []));
    expect(unlocks).toHaveLength(1);
    await unlocks[0]!();
    await (
      await lockFolder(folder)
    )();
  },
);

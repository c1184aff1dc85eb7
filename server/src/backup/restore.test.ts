import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { allRows } from '../../testing/rows';
import { inDatabase, KINDS, useTargets } from '../../testing/targets';
import { appliedMigrations, knownMigrations, migrate } from '../db/migrations';
import { MIGRATIONS_DIR } from '../paths';
import { restoreBackup } from './restore';
import { writeBackup } from './write';

// A copy of the migrations, to which a test can add those of a later release.
vi.mock('../paths', async original => {
  const fs = await import('node:fs');
  const copy = fs.mkdtempSync(`${(await import('node:os')).tmpdir()}/marea-migrations-`);
  fs.cpSync((await original<{ MIGRATIONS_DIR: string }>()).MIGRATIONS_DIR, copy, {
    recursive: true,
  });
  return { MIGRATIONS_DIR: copy };
});
afterAll(() => rmSync(MIGRATIONS_DIR, { recursive: true }));

function addMigration(...statements: string[]) {
  const file = join(MIGRATIONS_DIR, 'meta/_journal.json');
  const before = readFileSync(file, 'utf8');
  const { entries } = JSON.parse(before);
  entries.push({ when: entries.at(-1).when + 1, tag: 'later' });
  writeFileSync(file, JSON.stringify({ entries }));
  writeFileSync(join(MIGRATIONS_DIR, 'later.sql'), statements.join('--> statement-breakpoint'));
  onTestFinished(() => writeFileSync(file, before));
}

const { newPath, newTarget } = useTargets();
const SAMPLE = join(
  import.meta.dirname,
  '../../testing/releases/fixtures/0.1.0-6c5c278/backup.marea',
);
const bytes = readFileSync(SAMPLE);
const text = gunzipSync(bytes).toString();

function fileOf(content: Buffer | string) {
  const file = newPath();
  writeFileSync(file, content);
  return file;
}
const edited = (from: string | RegExp, to: string) => gzipSync(text.replace(from, to));

async function refusalOf(file: string) {
  const settings = await newTarget('embedded');
  const message = await restoreBackup(settings, file).catch(error => error.message);
  expect(existsSync(settings.DATA_DIR)).toBe(false);
  return message;
}

test.each([
  ['an empty file', '', 'is not a Marea backup'],
  ['a text file', 'select 1;\n', 'is not a Marea backup'],
  ['another archive', gzipSync('select 1;\n'), 'is not a Marea backup'],
  ['a later format', edited('"version":1', '"version":2'), 'newer release'],
  ['a later migration', edited(']}\n', ',9999999999999]}\n'), 'newer release'],
  ['no ending', edited(/\{"rows".*\n$/, ''), 'cut short or damaged'],
  ['a row missing', edited(/\n\[.*/, ''), 'cut short or damaged'],
  ['two backups in one file', Buffer.concat([bytes, bytes]), 'cut short or damaged'],
])('refuses %s, and creates nothing', async (_name, content, message) => {
  expect(await refusalOf(fileOf(content))).toContain(message);
});

test('refuses a file that is cut or changed anywhere', async () => {
  // Bytes 3 to 9 of a gzip file describe it, and are outside its checksum.
  const place = fc.integer({ min: 10, max: bytes.length - 1 });
  await fc.assert(
    fc.asyncProperty(place, fc.boolean(), async (at, cut) => {
      const changed = Buffer.from(bytes).fill(~bytes[at]!, at, at + 1);
      expect(await refusalOf(fileOf(cut ? bytes.subarray(0, at) : changed))).toMatch(
        cut ? /cut short/ : /damaged|not a Marea backup/,
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('names a file that cannot be read', async () => {
  const path = newPath();
  expect(await refusalOf(path)).toBe(`Cannot read ${path} (ENOENT).`);
  mkdirSync(path);
  expect(await refusalOf(path)).toBe(`Cannot read ${path} (EISDIR).`);
});

describe.each(KINDS)('into the %s database', kind => {
  test('takes no row from a restore that fails, then restores once and no more', async () => {
    const settings = await newTarget(kind);
    const unfit = fileOf(edited(/\n\["[\w-]+","admin"(.*)\n/, '\n["bad id","admin"$1\n'));
    await expect(restoreBackup(settings, unfit)).rejects.toThrow();
    expect(Object.values(await inDatabase(settings, allRows)).flat()).toEqual([]);

    await restoreBackup(settings, SAMPLE);
    const rows = await inDatabase(settings, allRows);
    await expect(restoreBackup(settings, SAMPLE)).rejects.toThrow('is not empty');
    expect(await inDatabase(settings, allRows)).toEqual(rows);
  });

  test("leaves another program's database alone", async () => {
    const settings = await newTarget(kind);
    await inDatabase(settings, db => db.execute(sql`create table invoices (n int)`));
    await expect(restoreBackup(settings, SAMPLE)).rejects.toThrow('is not empty');
    expect(await inDatabase(settings, allRows)).toEqual({ invoices: [] });
  });

  test('a later release migrates the rows, and backs up its new tables and sequences', async () => {
    addMigration(
      'alter table tags rename name to label',
      `alter type flow add value 'later'`,
      `create table visits (
        id bigint generated always as identity primary key, follows bigint references visits,
        flow flow, twice bigint generated always as (id * 2) stored)`,
      'insert into visits (follows) values (2), (1)',
      `create function refuse() returns trigger language plpgsql as $$ begin raise 'No'; end $$`,
      `create trigger fired before insert on messages execute function refuse()`,
    );
    const [first, second, file] = [await newTarget(kind), await newTarget(kind), newPath()];
    await restoreBackup(first, SAMPLE);
    await inDatabase(first, async db => {
      expect(await appliedMigrations(db)).toEqual(knownMigrations());
      expect((await allRows(db)).tags).toMatchObject([{ label: 'Sample tag' }]);
      await db.execute(sql`insert into visits (flow) values ('later')`);
      await db.execute(sql`create table scratch as select 1 as n`);
    });

    await writeBackup(first, file);
    expect(await restoreBackup(second, file)).toMatchObject({ skipped: ['scratch'] });
    await inDatabase(second, async db => {
      await db.execute(sql`insert into visits default values`);
      expect((await allRows(db)).visits).toEqual([
        { id: 1, follows: 2, flow: null, twice: 2 },
        { id: 2, follows: 1, flow: null, twice: 4 },
        { id: 3, follows: null, flow: 'later', twice: 6 },
        { id: 4, follows: null, flow: null, twice: 8 },
      ]);
    });
  });

  test('a backup leaves an older database unmigrated', async () => {
    const settings = await newTarget(kind);
    await inDatabase(settings, db => migrate(db, 3));
    await writeBackup(settings, newPath());
    expect(await inDatabase(settings, appliedMigrations)).toHaveLength(3);
  });
});

import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { appliedMigrations, knownMigrations, migrate } from '../db/migrations';
import { withEmbedded } from '../db/open';
import { alone } from '../db/postgres';
import { SetupError } from '../errors';
import type { Settings } from '../settings';
import { commas, inPublic, liftLimits, listTables, type Table } from './catalog';
import type { Ending, Header, Heading } from './format';
import { checkBackup, fromNewerRelease, readBackup } from './read';

export interface Restored extends Header, Ending {
  /** Tables that were in the database beside Marea's own, and that no migration makes. */
  skipped: string[];
}

/** Marea's tables with no row in them count as empty: an interrupted restore leaves those. */
async function isEmpty(db: Db, level: number): Promise<boolean> {
  const [applied, tables] = [await appliedMigrations(db), await listTables(db)];
  if (applied.length === 0) return tables.length === 0;
  for (const { name } of tables) {
    const { rows } = await db.execute(sql`select from ${inPublic(name)} limit 1`);
    if (rows.length > 0) return false;
  }
  return applied.length <= level;
}

/**
 * So that rows go in as they are, in any order. Adding a foreign key back checks every row, and
 * unlike switching it off, needs no superuser.
 */
async function withoutRules(tx: Db, tables: Table[], work: () => Promise<void>): Promise<void> {
  const { rows: keys } = await tx.execute<{ remove: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace order by oid`);
  const switchTriggers = async (to: 'disable' | 'enable'): Promise<void> => {
    for (const { name } of tables)
      await tx.execute(sql`alter table ${inPublic(name)} ${sql.raw(to)} trigger user`);
  };
  for (const { remove } of keys) await tx.execute(sql.raw(remove));
  await switchTriggers('disable');
  await work();
  await switchTriggers('enable');
  for (const { add } of keys) await tx.execute(sql.raw(add));
}

async function insert(tx: Db, table: Table, { columns }: Heading, rows: string[]): Promise<void> {
  const values = columns.map((column, index) => {
    if (!Object.hasOwn(table.types, column))
      throw new SetupError(`No migration makes the backup's column ${table.name}.${column}.`);
    return sql.raw(`(row ->> ${index})::${table.types[column]}`);
  });
  await tx.execute(sql`
    insert into ${inPublic(table.name)} (${commas(columns.map(name => sql`${sql.identifier(name)}`))})
    overriding system value
    select ${commas(values)} from jsonb_array_elements(${`[${rows.join()}]`}::text::jsonb) as rows (row)`);
}

async function setSequences(tx: Db, { sequences }: Ending): Promise<void> {
  await tx.execute(sql`
    select setval(to_regclass(format('public.%I', key)), value::bigint)
    from json_each_text(${JSON.stringify(sequences)}::text::json)`);
}

async function load(tx: Db, file: string): Promise<string[]> {
  await liftLimits(tx);
  const tables = await listTables(tx);
  const skipped = new Set<string>();
  await withoutRules(tx, tables, async () => {
    // Rows that a migration has just put in are in the backup too.
    await tx.execute(sql`truncate ${commas(tables.map(table => inPublic(table.name)))}`);
    for await (const part of readBackup(file)) {
      if ('ending' in part) await setSequences(tx, part.ending);
      if (!('heading' in part)) continue;
      const table = tables.find(({ name }) => name === part.heading.table);
      if (table) await insert(tx, table, part.heading, part.rows);
      else skipped.add(part.heading.table);
    }
  });
  await tx.execute(sql`analyze ${commas(tables.map(table => inPublic(table.name)))}`);
  return [...skipped];
}

/** Makes the tables as they were in the backup's release, fills them, and then migrates them. */
export async function restoreBackup(
  { DATABASE_URL, DATA_DIR }: Settings,
  file: string,
): Promise<Restored> {
  const backup = await checkBackup(file);
  const known = knownMigrations();
  if (backup.migrations.some((made, index) => made !== known[index])) throw fromNewerRelease(file);

  async function restoreInto(db: Db): Promise<Restored> {
    if (!(await isEmpty(db, backup.migrations.length)))
      throw new SetupError(
        DATABASE_URL
          ? 'The database at DATABASE_URL is not empty. Create a new one, and restore before a server starts on it.'
          : `The database in ${DATA_DIR} is not empty. Move that folder aside, or set DATA_DIR to a new one.`,
      );
    // Apart from the rows, since a transaction cannot use an enum value that it has added.
    await migrate(db, backup.migrations.length);
    const skipped = await db.transaction(tx => load(tx, file));
    await migrate(db);
    return { ...backup, skipped };
  }
  return DATABASE_URL ? alone(DATABASE_URL, restoreInto) : withEmbedded(DATA_DIR, restoreInto);
}

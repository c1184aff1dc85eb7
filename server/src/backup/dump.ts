import { sql } from 'drizzle-orm';
import manifest from '../../package.json';
import type { Db } from '../db/database';
import { appliedMigrations } from '../db/migrations';
import { SetupError } from '../errors';
import { commas, inPublic, liftLimits, listTables, type Table } from './catalog';
import { FORMAT_NAME, FORMAT_VERSION, type Ending, type Header, type Heading } from './format';

const BATCH_BYTES = 500_000;
const BATCH_ROWS = 1_000;

const line = (value: Header | Heading | Ending): string => `${JSON.stringify(value)}\n`;

/** By the widest row, since a day's log is some hundred bytes and a piece of a reel 256 kB. */
async function rowsPerBatch(tx: Db, { name, types }: Table): Promise<number> {
  const sizes = Object.keys(types).map(
    column => sql`coalesce(pg_column_size(${sql.identifier(column)}), 0)`,
  );
  const { rows } = await tx.execute<{ widest: number | null }>(
    sql`select max(${sql.join(sizes, sql` + `)}) as widest from ${inPublic(name)}`,
  );
  return Math.min(BATCH_ROWS, Math.ceil(BATCH_BYTES / (rows[0]!.widest || 1)));
}

async function* batchesOf(tx: Db, table: Table): AsyncGenerator<string[]> {
  const values = Object.keys(table.types).map(column => sql`${sql.identifier(column)}::text`);
  const fetch = sql.raw(`fetch ${await rowsPerBatch(tx, table)} from backup`);
  await tx.execute(sql`
    declare backup no scroll cursor for
    select array_to_json(array[${commas(values)}])::text as row from ${inPublic(table.name)}`);
  for (;;) {
    const { rows } = await tx.execute<{ row: string }>(fetch);
    if (rows.length === 0) break;
    yield rows.map(({ row }) => row);
  }
  await tx.execute(sql`close backup`);
}

async function* textOf(tx: Db): AsyncGenerator<string> {
  await liftLimits(tx);
  const migrations = await appliedMigrations(tx);
  if (migrations.length === 0)
    throw new SetupError(
      'The database is empty, so there is nothing to back up. Check the settings.',
    );
  const tables = await listTables(tx);
  // Keeps a migration from rewriting a table that is still to be read. Writes carry on.
  await tx.execute(
    sql`lock ${commas(tables.map(table => inPublic(table.name)))} in access share mode`,
  );

  yield line({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    release: manifest.version,
    made_at: new Date().toISOString(),
    migrations,
  });
  let rows = 0;
  for (const table of tables) {
    yield line({ table: table.name, columns: Object.keys(table.types) });
    for await (const batch of batchesOf(tx, table)) {
      rows += batch.length;
      yield `${batch.join('\n')}\n`;
    }
  }
  const found = await tx.execute<{ sequences: Ending['sequences'] | null }>(sql`
    select json_object_agg(sequencename, last_value::text) as sequences
    from pg_sequences where schemaname = 'public' and last_value is not null`);
  yield line({ rows, sequences: found.rows[0]!.sequences ?? {} });
}

/** Hands `write` the text of one snapshot of the whole database, which is read as it is taken. */
export function dump(db: Db, write: (text: AsyncIterable<string>) => Promise<void>): Promise<void> {
  return db.transaction(tx => write(textOf(tx)), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

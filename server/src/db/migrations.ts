import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import { SetupError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import type { Db } from './database';

const config = { migrationsFolder: MIGRATIONS_DIR };

/** This release's migrations in order, each named by the time at which it was generated. */
export const knownMigrations = (): number[] =>
  readMigrationFiles(config).map(migration => migration.folderMillis);

export async function appliedMigrations(db: Db): Promise<number[]> {
  const found = await db.execute(
    sql`select where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (found.rows.length === 0) return [];
  const { rows } = await db.execute<{ made: string }>(
    sql`select created_at::text as made from drizzle.__drizzle_migrations order by created_at`,
  );
  return rows.map(row => Number(row.made));
}

/** Applies, in one transaction, what is missing of the first `count` migrations, or of them all. */
export async function migrate(db: Db, count?: number): Promise<void> {
  const latest = knownMigrations().at(-1)!;
  if ((await appliedMigrations(db)).some(made => made > latest))
    throw new SetupError(
      'A newer release of Marea has changed this database. Install that release again, or ' +
        'restore a backup from before the upgrade into a new database.',
    );
  const migrations = readMigrationFiles(config).slice(0, count);
  return new PgDialect().migrate(migrations, db._.session as unknown as PgSession, config);
}

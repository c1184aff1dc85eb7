import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SetupError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';
import { postgresHandle } from './postgresHandle';
import { PostgresListener } from './postgresListener';

/** Instances that start together take turns. Closing the connection releases the lock. */
async function alone(
  config: pg.ClientConfig,
  work: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = new pg.Client(config);
  client.on('error', () => {});
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('marea set-up'))`);
    await work(client);
  } finally {
    await client.end();
  }
}

async function migrateAsOwner(client: pg.Client): Promise<void> {
  const { rows } = await client.query(`select pg_has_role('pg_database_owner', 'member') as owns`);
  if (!rows[0].owns) throw new SetupError('The user in DATABASE_URL must own its database.');
  await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
}

export async function openPostgres(url: string, poolSize: number): Promise<Database> {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    options: '-c timezone=UTC -c datestyle=ISO',
  };
  await alone(config, migrateAsOwner);

  const pool = new pg.Pool({ ...config, max: poolSize, idleTimeoutMillis: 300_000 });
  // A lost connection fails its own queries and leaves the pool; unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  const listener = new PostgresListener(config);

  return {
    asServer: postgresHandle(pool),
    asCaller: (identity, onCheck) => postgresHandle(pool, identity, onCheck),
    listen: (channel, heard) => listener.listen(channel, heard),
    executeSql: (text, values) => pool.query(text, values),
    alone: work => alone(config, work),
    vacuum: async () => {},
    async close() {
      await listener.close();
      await pool.end();
    },
  };
}

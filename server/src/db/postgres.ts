import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SetupError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import { prepareForCallers, queryAsCaller } from './callerQuery';
import type { Database, Db, Identity } from './database';
import { PostgresListener } from './postgresListener';

type Run = (config: pg.QueryConfig, values: unknown[]) => Promise<pg.QueryResult>;

const MAX_PREPARED = 500;
const MAX_PREPARED_LENGTH = 8000;
const statementNames = new Map<string, string>();

/** Naming a statement lets each connection parse and plan it once. */
function prepared(config: pg.QueryConfig, values: unknown[]): pg.QueryConfig {
  let name = statementNames.get(config.text);
  if (!name && values.length > 0 && config.text.length <= MAX_PREPARED_LENGTH) {
    if (statementNames.size < MAX_PREPARED)
      statementNames.set(config.text, (name = `s${statementNames.size}`));
  }
  return { ...config, name };
}

function drizzleOn(run: Run): Db {
  const query: Run = (config, values) => run(prepared(config, values), values);
  return drizzle({ client: { query } as unknown as pg.Client }) as unknown as Db;
}

function handle(pool: pg.Pool, identity?: Identity, onCheck?: () => void): Db {
  async function withClient<T>(work: (client: pg.PoolClient) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    try {
      if (identity) await prepareForCallers(client);
      return await work(client);
    } finally {
      client.release();
    }
  }
  const enterAndRun = (
    client: pg.PoolClient,
    ...[config, values]: Parameters<Run>
  ): ReturnType<Run> => {
    onCheck?.();
    return identity
      ? queryAsCaller(client, identity, config, values)
      : client.query(config, values);
  };

  const db = drizzleOn((...query) => withClient(client => enterAndRun(client, ...query)));
  db.transaction = (work, options) =>
    withClient(client => {
      let sent = 0;
      // The first statement is BEGIN. The check rides with the second, and holds until the end.
      const run: Run = (...query) =>
        ++sent === 2 ? enterAndRun(client, ...query) : client.query(...query);
      return drizzleOn(run).transaction(work, options);
    });
  return db;
}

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
    asServer: handle(pool),
    asCaller: (identity, onCheck) => handle(pool, identity, onCheck),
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

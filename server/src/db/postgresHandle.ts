import { drizzle } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { isReadyForCallers, prepareForCallers, queryAsCaller } from './callerQuery';
import type { Db, Identity } from './database';

const MAX_PREPARED = 500;
const MAX_PREPARED_LENGTH = 8000;
const statementNames = new Map<string, string>();

/** Naming a statement lets each connection parse and plan it once. */
function statementName(text: string, values: unknown[]): string | undefined {
  const known = statementNames.get(text);
  if (known || values.length === 0) return known;
  if (text.length > MAX_PREPARED_LENGTH || statementNames.size >= MAX_PREPARED) return undefined;
  const name = `s${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/** All that Drizzle asks of a client. */
interface Client {
  query(config: pg.QueryConfig | string, values: unknown[]): Promise<pg.QueryResult>;
}

type Transaction = Parameters<Parameters<Db['transaction']>[0]>[0];

const drizzleOn = (client: Client): Db => drizzle({ client: client as pg.Client }) as unknown as Db;

/** Lends a connection to each statement or transaction, and enters it as the caller, if any. */
class PooledClient implements Client {
  constructor(
    private readonly pool: pg.Pool,
    private readonly identity?: Identity,
    private readonly onCheck?: () => void,
  ) {}

  async query(config: pg.QueryConfig | string, values: unknown[]): Promise<pg.QueryResult> {
    const client = await this.pool.connect();
    try {
      if (!isReadyForCallers(client)) await prepareForCallers(client);
      return await this.send(client, config, values, this.identity);
    } finally {
      client.release();
    }
  }

  async transaction<T>(
    work: (tx: Transaction) => Promise<T>,
    options?: PgTransactionConfig,
  ): Promise<T> {
    const client = await this.pool.connect();
    try {
      if (!isReadyForCallers(client)) await prepareForCallers(client);
      let sent = 0;
      return await drizzleOn({
        // The first statement is BEGIN. The check rides with the second, and holds until the end.
        query: (config, values) =>
          this.send(client, config, values, ++sent === 2 ? this.identity : undefined),
      }).transaction(work, options);
    } finally {
      client.release();
    }
  }

  private send(
    client: pg.PoolClient,
    config: pg.QueryConfig | string,
    values: unknown[],
    enterAs?: Identity,
  ): Promise<pg.QueryResult> {
    const named =
      typeof config === 'string'
        ? { text: config, name: statementName(config, values) }
        : { ...config, name: statementName(config.text, values) };
    if (!enterAs) return client.query(named, values);
    this.onCheck?.();
    return queryAsCaller(client, enterAs, named, values);
  }
}

/** With no identity, the handle queries as the server. One is made for each request. */
export function postgresHandle(pool: pg.Pool, identity?: Identity, onCheck?: () => void): Db {
  const client = new PooledClient(pool, identity, onCheck);
  const db = drizzleOn(client);
  db.transaction = client.transaction.bind(client);
  return db;
}

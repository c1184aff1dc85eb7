import { fillPlaceholders, type Query, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';

interface Client<Result> {
  query(text: string, values: unknown[]): Promise<{ rows: Result[] }>;
}

const dialect = new PgDialect();

/** SQL with placeholders, turned into text once: that costs more than sending it. */
export class Statement<Result> {
  readonly query: Query;

  constructor(text: SQL) {
    this.query = dialect.sqlToQuery(text);
  }

  /** It goes straight to the handle's client, so select only JSON and integers: drivers agree on those. */
  async rows(db: Db, values: Record<string, unknown>): Promise<Result[]> {
    const { client } = db._.session as unknown as { client: Client<Result> };
    return (await client.query(this.query.sql, fillPlaceholders(this.query.params, values))).rows;
  }
}

import type { Query, SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';

const dialect = new PgDialect();

/** SQL with placeholders, turned into text once: that costs more than sending it. */
export class Statement<Result> {
  readonly query: Query;

  constructor(text: SQL) {
    this.query = dialect.sqlToQuery(text);
  }

  async rows(db: Db, values: Record<string, unknown>): Promise<Result[]> {
    const prepared = db._.session.prepareQuery(this.query, undefined, undefined, false);
    return ((await prepared.execute(values)) as { rows: Result[] }).rows;
  }
}

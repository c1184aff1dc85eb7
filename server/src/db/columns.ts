import { sql, type SQL } from 'drizzle-orm';
import { customType, pgPolicy, type AnyPgColumn, type PgPolicy } from 'drizzle-orm/pg-core';

/** A point in time, read and written as ISO 8601 in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const now = sql`now()`;

/** For policies and for queries on a caller's handle. */
export const callerId = sql`caller_id()`;
/**
 * As a subquery it is looked up once a statement, not once a row. With the comparison outside it,
 * the planner would expect almost no row to pass, and sort a whole table for one page.
 */
export const callerIsAdmin = sql`(select caller_role() = 'admin')`;

export const isCaller = (column: AnyPgColumn): SQL => sql`${column} = ${callerId}`;

/** The policy for a table whose rows only their owner may read or write. */
export function ownerOnly(column: AnyPgColumn): PgPolicy {
  return pgPolicy('owner_only', { using: isCaller(column), withCheck: isCaller(column) });
}

import { searchWords, type DirectoryFilter, type Page, type Professional } from '@marea/core';
import { and, arrayContains, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { pagingBy } from '../http/paging';
import { professionalColumns } from './profiles';
import { termsFor } from './searchTerms';
import { professionals } from './tables';

export const byName = pagingBy(professionals.name_key, professionals.id, 'asc');

/** `db` is the server's handle: under a policy PostgreSQL will not use the index of terms. */
export async function searchDirectory(
  db: Db,
  filter: DirectoryFilter,
  cursor?: string,
): Promise<Page<Professional>> {
  const terms = termsFor(filter);
  const rows = await db
    .select({ ...professionalColumns, position: byName.position })
    .from(professionals)
    .where(
      and(
        sql`${professionals.approved}`,
        terms.length > 0 ? arrayContains(professionals.search_terms, terms) : undefined,
        ...searchWords(filter.q ?? '').map(
          word => sql`strpos(${professionals.search_text}, ${word}) > 0`,
        ),
        byName.after(cursor),
      ),
    )
    .orderBy(...byName.orderBy)
    .limit(byName.limit);
  return byName.page(rows, cursor);
}

/** One spelling of each city. It steps through the index, one row a city. */
export async function listCities(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ city: string }>(sql`
    with recursive cities as (
      (select city_key, city from professionals where approved order by city_key limit 1)
      union all
      select following.* from cities, lateral (
        select city_key, city from professionals
        where approved and city_key > cities.city_key order by city_key limit 1
      ) as following
    )
    select city from cities`);
  return rows.map(row => row.city);
}

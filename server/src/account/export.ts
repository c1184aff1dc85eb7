import type { AccountExport } from '@marea/core';
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { Identity } from '../db/database';
import type { Services } from '../subject';
import { readAccount } from './credentials';

/** Everything of hers, as it stood at one moment. */
export function exportAccount(
  { database, subjects }: Services,
  caller: Identity,
): Promise<AccountExport> {
  return database.asServer.transaction(
    async tx => {
      const everything: AccountExport = {
        exported_at: new Date().toISOString(),
        account: await readAccount(tx, caller),
      };
      for (const rule of subjects.flatMap(subject => subject.tables)) {
        if (!('hers' in rule)) continue;
        const hers = rule.hers(caller.id);
        // Drizzle reads a missing condition as "every row".
        if (!hers) throw new Error('An export rule has no condition.');
        const columns = Object.entries(getTableColumns(rule.table)).filter(
          ([name]) => !rule.omit?.includes(name),
        );
        everything[getTableName(rule.table)] = await tx
          .select(Object.fromEntries(columns))
          .from(rule.table)
          .where(hers);
      }
      for (const subject of subjects) subject.finishExport?.(everything);
      return everything;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

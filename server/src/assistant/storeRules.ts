import { notInArray, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { splitList } from './language/phrases';
import { rules } from './rules';
import { symptomRules } from './tables';

/** Brings the table in step with the source. A rule keeps its id from release to release. */
export async function storeRules(db: Db): Promise<void> {
  const rows = rules.map(rule => ({
    key: rule.key,
    keywords: splitList(rule.when),
    icd10_code: rule.code,
    red_flag: rule.redFlag,
    advice: rule.summary,
  }));
  await db
    .insert(symptomRules)
    .values(rows)
    .onConflictDoUpdate({
      target: symptomRules.key,
      set: {
        keywords: sql`excluded.keywords`,
        icd10_code: sql`excluded.icd10_code`,
        red_flag: sql`excluded.red_flag`,
        advice: sql`excluded.advice`,
      },
    });
  const keys = rows.map(row => row.key);
  await db.delete(symptomRules).where(notInArray(symptomRules.key, keys));
}

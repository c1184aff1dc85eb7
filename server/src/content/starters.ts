import { readdir, readFile } from 'node:fs/promises';
import { ARTICLE_CATEGORIES, articleTextSchema, type ArticleText } from '@marea/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { articles } from './tables';

const FOLDER = new URL('../../assets/articles/', import.meta.url);

/** It stays true after a professional validates the article, which must not change the text. */
const ORIGIN =
  'This starter article was written by a language model from the sources above. No clinician had reviewed it when it was added to the app.';

type Starter = ArticleText & { starter: string };

/** A folder for each category, and in each file a first line of `# Title`. */
export async function readStarters(): Promise<Starter[]> {
  const starters: Starter[] = [];
  for (const category of ARTICLE_CATEGORIES) {
    const names = await readdir(new URL(`${category}/`, FOLDER));
    for (const name of names.filter(each => each.endsWith('.md')).sort()) {
      const file = await readFile(new URL(`${category}/${name}`, FOLDER), 'utf8');
      const [heading = '', ...lines] = file.trim().split(/\r?\n/);
      const body_markdown = [...lines, '', ORIGIN].join('\n');
      const text = articleTextSchema.parse({ title: heading.slice(2), category, body_markdown });
      starters.push({ ...text, starter: name });
    }
  }
  return starters;
}

/** Adds those that are missing. Articles are never deleted, so an edit or an unpublishing lasts. */
export async function installStarters(db: Db): Promise<void> {
  const rows = (await readStarters()).map((starter, index) => {
    // Lists put the newest first, so this keeps them in the order of their files.
    const at = sql`now() - ${index}::int * interval '1 millisecond'`;
    return { ...starter, published: true, published_at: at, created_at: at };
  });
  await db.insert(articles).values(rows).onConflictDoNothing({ target: articles.starter });
}

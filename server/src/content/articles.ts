import type { Article, ArticleEdit } from '@marea/core';
import { and, eq, sql } from 'drizzle-orm';
import { isApproved } from '../booking/sql';
import type { Db } from '../db/database';
import { ApiError, notFound } from '../errors';
import { articles } from './tables';

const { id, title, category, body_markdown, version, published, published_at } = articles;

/** A badge counts only while its validator is approved, which ends when she asks for deletion. */
const isValidated = isApproved(articles.validated_by);
const validated_by = sql<string | null>`case when ${isValidated} then ${articles.validated_by} end`;

export const summaryColumns = {
  id,
  title,
  category,
  version,
  validated_by,
  published,
  published_at,
};
export const articleColumns = { ...summaryColumns, body_markdown };

export function foundArticle([article]: Article[]): Article {
  if (!article) throw notFound('That article');
  return article;
}

/** Holds the article until the transaction ends, if it is still the version that she read. */
async function lockVersion(
  tx: Db,
  articleId: string,
  read: number,
  onlyPublished = false,
): Promise<Article> {
  const article = foundArticle(
    await tx
      .select(articleColumns)
      .from(articles)
      .where(and(eq(id, articleId), onlyPublished ? eq(published, true) : undefined))
      .for('update'),
  );
  if (article.version !== read)
    throw new ApiError(409, 'article_changed', 'This article was edited after you opened it.');
  return article;
}

export function editArticle(db: Db, articleId: string, edit: ArticleEdit): Promise<Article> {
  return db.transaction(async tx => {
    const before = await lockVersion(tx, articleId, edit.version);
    const fields = ['title', 'category', 'body_markdown'] as const;
    if (fields.every(field => edit[field] === before[field])) return before;
    return foundArticle(
      await tx
        .update(articles)
        .set({ ...edit, version: before.version + 1, validated_by: null })
        .where(eq(id, articleId))
        .returning(articleColumns),
    );
  });
}

/** `db` is the server's handle, since a policy cannot limit a professional to this one column. */
export function validateArticle(
  db: Db,
  articleId: string,
  read: number,
  professionalId: string,
): Promise<Article> {
  return db.transaction(async tx => {
    const article = await lockVersion(tx, articleId, read, true);
    if (article.validated_by) return article;
    return foundArticle(
      await tx
        .update(articles)
        .set({ validated_by: professionalId })
        .where(eq(id, articleId))
        .returning(articleColumns),
    );
  });
}

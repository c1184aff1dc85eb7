import type { Article, ArticleCategory, ArticleSummary, Page } from '@marea/core';
import { storage } from '@platform/storage';
import { accountKey } from '@store/accountData';
import { useConnection } from '@store/connection';
import { signedInId } from '@store/session';
import { isTemporary, SignedOutError, statusOf } from '../errors';
import { fetchArticle, fetchArticles } from './content';

/** What she has read says something about her, so it is stored under her account and goes with it. */
function keyOf(articleId: string): string {
  const accountId = signedInId();
  if (!accountId) throw new SignedOutError();
  return accountKey(accountId, `article:${articleId}`);
}

const keep = (article: Article): Promise<void> =>
  storage.setItem(keyOf(article.id), JSON.stringify(article));

const forget = (id: string): Promise<void> => storage.removeItem(keyOf(id));

/** A full device must not stop her reading online. */
const ignore = (): void => {};

async function keptArticle(id: string): Promise<Article | null> {
  return JSON.parse((await storage.getItem(keyOf(id))) ?? 'null');
}

/** The articles that she has opened on this device, by title. */
export async function keptArticles(): Promise<Article[]> {
  const prefix = keyOf('');
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  return Object.values(await storage.getMany(keys))
    .flatMap<Article>(text => (text ? [JSON.parse(text)] : []))
    .sort((a, b) => a.title.localeCompare(b.title));
}

/** From the server if it answers, or else from the device. Null once it has been withdrawn. */
export async function openArticle(id: string): Promise<Article | null> {
  const kept = await keptArticle(id);
  if (kept && !useConnection.getState().online) return kept;
  try {
    const article = await fetchArticle(id);
    await (article.published ? keep(article) : forget(id)).catch(ignore);
    return article;
  } catch (error) {
    if (kept && isTemporary(error)) return kept;
    if (statusOf(error) !== 404) throw error;
    await forget(id);
    return null;
  }
}

/** A copy must not outlive its article, or keep a badge that the article has lost. */
async function reviseKept(listed: ArticleSummary[], isWholeLibrary: boolean): Promise<void> {
  for (const kept of await keptArticles()) {
    const current = listed.find(({ id }) => id === kept.id);
    if (!current) {
      if (isWholeLibrary) await forget(kept.id);
      continue;
    }
    const validated_by = current.version === kept.version ? current.validated_by : null;
    if (validated_by !== kept.validated_by) await keep({ ...kept, validated_by });
  }
}

export async function listArticles(
  category?: ArticleCategory,
  cursor?: string,
): Promise<Page<ArticleSummary>> {
  const page = await fetchArticles(category, cursor);
  await reviseKept(page.items, !category && !cursor && !page.more).catch(ignore);
  return page;
}

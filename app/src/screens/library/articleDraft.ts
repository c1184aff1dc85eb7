import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { fetchArticle } from '@api/services/content';
import type { Article, ArticleText } from '@marea/core';
import { storage } from '@platform/storage';
import { accountKey } from '@store/accountData';
import { signedInId } from '@store/session';

/** What the editor holds and has not saved. It outlasts a closed tab or a crash. */
export interface ArticleDraft {
  text: Partial<ArticleText>;
  /** The version that she began from. */
  version?: number;
}

const keyOf = (accountId: string, articleId: string = 'new'): string =>
  accountKey(accountId, `article-draft:${articleId}`);

/** Null removes it. A failure is passed over, since the text is still on the screen. */
export function storeDraft(articleId: string | undefined, draft: ArticleDraft | null): void {
  const accountId = signedInId();
  if (!accountId) return;
  const key = keyOf(accountId, articleId);
  (draft ? storage.setItem(key, JSON.stringify(draft)) : storage.removeItem(key)).catch(() => {});
}

export interface EditorStart {
  article?: Article;
  draft: ArticleDraft | null;
}

export function useEditorStart(articleId: string | undefined): UseQueryResult<EditorStart> {
  return useQuery({
    queryKey: queryKeys.articles('editor', articleId),
    queryFn: async () => ({
      draft: JSON.parse((await storage.getItem(keyOf(signedInId() ?? '', articleId))) ?? 'null'),
      article: articleId ? await fetchArticle(articleId) : undefined,
    }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

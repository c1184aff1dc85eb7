import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import * as service from '@api/services/content';
import { keptArticles, listArticles, openArticle } from '@api/services/keptArticles';
import type { Article, ArticleCategory, ArticleSummary, ArticleText, Reel } from '@marea/core';
import { useOnline } from '@store/connection';
import { useChange } from './useChange';
import { type Pages, usePages } from './usePages';

export interface Shelf extends Pages<ArticleSummary> {
  /** The items are the ones that she has opened, since the server is out of reach. */
  fromDevice: boolean;
}

export function useShelf(category?: ArticleCategory): Shelf {
  const online = useOnline();
  const pages = usePages(queryKeys.articles('list', 'published', category), cursor =>
    listArticles(category, cursor),
  );
  const fromDevice = !online || (!!pages.error && !pages.items);
  const kept = useQuery({
    queryKey: queryKeys.articles('kept'),
    queryFn: keptArticles,
    enabled: fromDevice,
    staleTime: 0,
  });
  if (!fromDevice) return { ...pages, fromDevice };
  return {
    ...pages,
    fromDevice,
    items: kept.data?.filter(article => !category || article.category === category),
    error: online ? pages.error : kept.error,
    more: false,
  };
}

export function useArticle(id: string): UseQueryResult<Article | null> {
  return useQuery({
    queryKey: queryKeys.articles('opened', id),
    queryFn: () => openArticle(id),
    staleTime: 0,
  });
}

/** For reviewing: fetched once, so that the text never changes under her as she reads. */
export function useArticleVersion(id: string): UseQueryResult<Article> {
  return useQuery({
    queryKey: queryKeys.articles('version', id),
    queryFn: () => service.fetchArticle(id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useReviewQueue(): Pages<ArticleSummary> {
  return usePages(queryKeys.articles('list', 'review'), service.fetchReviewQueue);
}

export function useAllArticles(): Pages<ArticleSummary> {
  return usePages(queryKeys.articles('list', 'all'), service.fetchAllArticles);
}

export function useReels(): Pages<Reel> {
  return usePages(queryKeys.reels('published'), service.fetchReels);
}

export function useAllReels(): Pages<Reel> {
  return usePages(queryKeys.reels('all'), service.fetchAllReels);
}

type Change<Input> = UseMutationResult<unknown, Error, Input>;

const articleLists = [queryKeys.articles('list')];
const reelLists = [queryKeys.reels()];

interface ArticleSave {
  text: ArticleText;
  /** Left out for a new article. With no version, her text replaces whichever is the latest. */
  over?: { id: string; version?: number };
}

export function useSaveArticle(): Change<ArticleSave> {
  return useChange(articleLists, async ({ text, over }) => {
    if (!over) return service.createArticle(text);
    const version = over.version ?? (await service.fetchArticle(over.id)).version;
    return service.editArticle(over.id, { ...text, version });
  });
}

export function usePublishArticle(id: string): Change<boolean> {
  return useChange(articleLists, published => service.publishArticle(id, published));
}

export function useValidateArticle(): Change<Article> {
  return useChange(articleLists, service.validateArticle);
}

export function useUploadReel(): Change<service.ReelUpload> {
  return useChange(reelLists, service.uploadReel);
}

export function usePublishReel(id: string): Change<boolean> {
  return useChange(reelLists, published => service.publishReel(id, published));
}

export function useDeleteReel(): Change<string> {
  return useChange(reelLists, service.deleteReel);
}

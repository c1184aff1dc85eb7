import type { ReactElement } from 'react';
import type { ArticleCategory } from '@marea/core';
import { ArticleShelf } from './components/ArticleShelf';

/** One category's articles under the educational label, for a page that does its own scrolling. */
export function CategoryArticles({ category }: { category: ArticleCategory }): ReactElement {
  return <ArticleShelf category={category} />;
}

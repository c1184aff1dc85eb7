import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ShowMore } from '@components/ShowMore';
import { EmptyState, ErrorState, Notice, RowGroup, Section, Skeleton, Stack } from '@components/ui';
import { useShelf } from '@hooks/queries/content';
import { categoryNames, library } from '@i18n/content';
import { ARTICLE_CATEGORIES, type ArticleCategory, type ArticleSummary } from '@marea/core';
import { ArticleRow } from './ArticleRow';

function Rows({ articles }: { articles: ArticleSummary[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {articles.map(article => (
        <ArticleRow
          key={article.id}
          article={article}
          onPress={() => navigation.navigate('Article', { id: article.id })}
        />
      ))}
    </RowGroup>
  );
}

function Groups({ articles }: { articles: ArticleSummary[] }): ReactElement[] {
  return ARTICLE_CATEGORIES.flatMap(category => {
    const group = articles.filter(article => article.category === category);
    if (group.length === 0) return [];
    return (
      <Section key={category} title={categoryNames[category]}>
        <Rows articles={group} />
      </Section>
    );
  });
}

/** Published articles under the educational label: one category's, or all of them in groups. */
export function ArticleShelf({ category }: { category?: ArticleCategory }): ReactElement {
  const shelf = useShelf(category);
  const { items, error, fromDevice } = shelf;
  const List = category ? Rows : Groups;
  return (
    <Stack gap="lg">
      <Notice message={library.educational} />
      {error && <ErrorState error={error} onRetry={shelf.refetch} />}
      {!items && !error && <Skeleton />}
      {items?.length === 0 && !error && (
        <EmptyState
          icon={fromDevice ? 'offline' : 'article'}
          title={fromDevice ? library.noneKeptTitle : library.emptyTitle}
          body={fromDevice ? library.noneKeptBody : library.emptyBody}
        />
      )}
      {!!items?.length && <List articles={items} />}
      <ShowMore pages={shelf} />
    </Stack>
  );
}

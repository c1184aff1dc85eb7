import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PagedList } from '@components/PagedList';
import { EmptyState, Notice, RowGroup } from '@components/ui';
import { useReviewQueue } from '@hooks/queries/content';
import { categoryNames, review } from '@i18n/content';
import { ArticleRow } from './components/ArticleRow';

export function ReviewPanel(): ReactElement {
  const navigation = useNavigation();
  const pages = useReviewQueue();
  return (
    <PagedList
      pages={pages}
      header={!!pages.items?.length && <Notice message={review.intro} />}
      empty={<EmptyState icon="validated" title={review.emptyTitle} body={review.emptyBody} />}
      renderItem={article => (
        <RowGroup>
          <ArticleRow
            article={article}
            detail={categoryNames[article.category]}
            onPress={() => navigation.navigate('ArticleReview', { id: article.id })}
          />
        </RowGroup>
      )}
    />
  );
}

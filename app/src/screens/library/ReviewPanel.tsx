import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PagedList } from '@components/PagedList';
import { EmptyState, Notice, RowGroup } from '@components/ui';
import { useOwnProfessional } from '@hooks/queries/booking';
import { useReviewQueue } from '@hooks/queries/content';
import { categoryNames, review } from '@i18n/content';
import { ArticleRow } from './components/ArticleRow';

function Queue(): ReactElement {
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

export function ReviewPanel(): ReactElement {
  const waiting = useOwnProfessional().data?.approved === false;
  return waiting ? <EmptyState icon="validated" {...review.unapproved} /> : <Queue />;
}

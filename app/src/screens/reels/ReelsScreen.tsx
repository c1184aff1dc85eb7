import type { ReactElement } from 'react';
import { EmptyState, ErrorState, Screen, Skeleton } from '@components/ui';
import { useReels } from '@hooks/queries/content';
import { reels } from '@i18n/content';
import { ReelPager } from './components/ReelPager';

export function ReelsScreen(): ReactElement {
  const { items, error, more, loadMore, refetch } = useReels();
  return (
    <Screen title={reels.title} offlineMessage={reels.offline} scroll={!items?.length}>
      {!!items?.length && <ReelPager items={items} more={more} onNearEnd={loadMore} />}
      {items?.length === 0 && (
        <EmptyState icon="reel" title={reels.emptyTitle} body={reels.emptyBody} />
      )}
      {!items &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton rows={1} height={420} />
        ))}
    </Screen>
  );
}

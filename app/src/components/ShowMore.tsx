import type { ReactElement } from 'react';
import type { Pages } from '@hooks/queries/usePages';
import { common } from '@i18n/common';
import { Button } from './ui';

export function ShowMore({ pages }: { pages: Pages<unknown> }): ReactElement | null {
  if (!pages.more) return null;
  return (
    <Button
      variant="plain"
      label={common.showMore}
      busy={pages.loadingMore}
      onPress={pages.loadMore}
    />
  );
}

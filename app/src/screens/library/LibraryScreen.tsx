import type { ReactElement } from 'react';
import { Screen } from '@components/ui';
import { library } from '@i18n/content';
import { ArticleShelf } from './components/ArticleShelf';

export function LibraryScreen(): ReactElement {
  return (
    <Screen title={library.title} offlineMessage={library.offline}>
      <ArticleShelf />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { ErrorState, Screen, Skeleton } from '@components/ui';
import { editor } from '@i18n/content';
import { useParams } from '@navigation/routes';
import { useEditorStart } from './articleDraft';
import { ArticleEditor } from './components/ArticleEditor';

export function ArticleEditorScreen(): ReactElement {
  const { id } = useParams<'ArticleEditor'>();
  const { data, error, refetch } = useEditorStart(id);
  const title = id ? editor.editTitle : editor.newTitle;
  if (data) return <ArticleEditor title={title} start={data} />;
  return (
    <Screen title={title} offlineMessage={editor.offline}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}

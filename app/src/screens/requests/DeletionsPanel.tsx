import { type ReactElement, useState } from 'react';
import { PagedList } from '@components/PagedList';
import { Button, Card, EmptyState, Notice, Segments, Stack, Text } from '@components/ui';
import { useCompleteDeletion, useDeletions } from '@hooks/queries/requests';
import { deletions } from '@i18n/requests';
import { dayAndTime } from '@i18n/time';
import type { DeletionRequest } from '@marea/core';
import { askToConfirm, showFailure, showToast } from '@store/overlays';
import { optionsOf } from './options';

function Deletion({ request }: { request: DeletionRequest }): ReactElement {
  const complete = useCompleteDeletion();

  async function ask(): Promise<void> {
    if (!(await askToConfirm(deletions.question))) return;
    await complete.mutateAsync(request.id).then(() => showToast(deletions.done), showFailure);
  }

  return (
    <Card>
      <Stack gap={0}>
        <Text variant="strong">{deletions.account(request.user_id)}</Text>
        <Text variant="small" color="quiet">
          {deletions.requested(dayAndTime(request.requested_at))}
        </Text>
      </Stack>
      {request.status === 'pending' && (
        <Button
          variant="secondary"
          icon="remove"
          label={deletions.complete}
          busy={complete.isPending}
          onPress={ask}
        />
      )}
    </Card>
  );
}

export function DeletionsPanel(): ReactElement {
  const [status, setStatus] = useState<DeletionRequest['status']>('pending');
  const pages = useDeletions(status);
  return (
    <PagedList
      pages={pages}
      header={
        <>
          <Segments
            label={deletions.filter}
            options={optionsOf(deletions.statuses)}
            value={status}
            onChange={setStatus}
          />
          {status === 'pending' && !!pages.items?.length && <Notice message={deletions.about} />}
        </>
      }
      renderItem={request => <Deletion request={request} />}
      empty={<EmptyState icon="privacy" {...deletions.empty[status]} />}
    />
  );
}

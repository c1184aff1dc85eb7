import { type ReactElement, useState } from 'react';
import { SegmentedList } from '@components/SegmentedList';
import { Button, Card, Stack, Text } from '@components/ui';
import { useCompleteDeletion, useDeletions } from '@hooks/queries/requests';
import { deletions } from '@i18n/requests';
import { dayAndTime } from '@i18n/time';
import type { DeletionRequest } from '@marea/core';
import { askToConfirm, showFailure, showToast } from '@store/overlays';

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
  return (
    <SegmentedList
      text={deletions}
      segment={status}
      onSegment={setStatus}
      pages={useDeletions(status)}
      note={status === 'pending' ? deletions.about : undefined}
      emptyIcon="privacy"
      renderItem={request => <Deletion request={request} />}
    />
  );
}

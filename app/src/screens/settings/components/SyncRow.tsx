import { IconButton, ListRow } from '@components/ui';
import { syncNow } from '@diary/device';
import { useSyncStatus } from '@hooks/diary';
import { syncText } from '@i18n/account';
import { useOnline } from '@store/connection';
import type { ReactElement } from 'react';

export function SyncRow(): ReactElement {
  const { pending, syncing, failure } = useSyncStatus();
  // Offline, the banner has already said why.
  const problem = useOnline() ? failure?.message : undefined;
  const trailing = (
    <IconButton
      icon="retry"
      color="brand"
      label={syncText.now}
      disabled={syncing}
      onPress={() => syncNow()}
    />
  );
  if (pending === 0 && !problem) {
    return <ListRow icon="synced" tone="success" title={syncText.synced} trailing={trailing} />;
  }
  return (
    <ListRow
      icon="waiting"
      tone="premenstrual"
      title={pending > 0 ? syncText.waiting(pending) : syncText.failed}
      detail={problem ?? syncText.waitingDetail}
      trailing={trailing}
    />
  );
}

import type { ReactElement } from 'react';
import { Text } from '@components/ui';
import { useSyncStatus } from '@hooks/diary';
import { home } from '@i18n/home';
import { useOnline } from '@store/connection';

/** Silent while sync is keeping up, so that it does not flicker after every tap. */
export function SyncNote(): ReactElement | null {
  const { pending, failure } = useSyncStatus();
  const online = useOnline();
  if (pending === 0 || (online && !failure)) return null;
  return (
    <Text variant="small" color="quiet" centred>
      {home.waiting(pending)}
    </Text>
  );
}

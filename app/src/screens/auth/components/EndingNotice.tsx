import { Button, Notice } from '@components/ui';
import { leaving, welcome } from '@i18n/account';
import { askToConfirm, showFailure } from '@store/overlays';
import { endSession, keptAccountId, useSession } from '@store/session';
import { countUnsynced } from '@store/unsynced';
import type { ReactElement } from 'react';

async function removeKeptData(): Promise<void> {
  const accountId = await keptAccountId();
  if (!accountId) return;
  const unsynced = await countUnsynced(accountId);
  const confirmed = await askToConfirm({
    title: welcome.removeQuestion,
    body: unsynced > 0 ? leaving.unsynced(unsynced) : leaving.body,
    confirmLabel: welcome.removeConfirm,
    destructive: true,
  });
  if (confirmed && accountId === (await keptAccountId())) await endSession(accountId, 'signedOut');
}

/** Why she is back on Welcome. */
export function EndingNotice(): ReactElement | null {
  const ending = useSession(session => session.ending);
  if (!ending) return null;
  return (
    <Notice message={welcome.ending[ending]}>
      {ending === 'expired' && (
        <Button
          variant="plain"
          label={welcome.remove}
          onPress={() => removeKeptData().catch(showFailure)}
        />
      )}
    </Notice>
  );
}

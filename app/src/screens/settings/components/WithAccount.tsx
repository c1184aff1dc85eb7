import { ErrorState, Skeleton } from '@components/ui';
import { useAccount } from '@hooks/queries/account';
import type { Account } from '@marea/core';
import type { ReactElement } from 'react';

/** Its children once the account has loaded. A failed refetch leaves them, and her typing, alone. */
export function WithAccount({
  children,
}: {
  children: (account: Account) => ReactElement;
}): ReactElement {
  const { data, error, refetch } = useAccount();
  if (data) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={2} />;
}

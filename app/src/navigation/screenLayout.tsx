import { type ReactElement, type ReactNode, Suspense } from 'react';
import { ErrorBoundary, Screen, Skeleton } from '@components/ui';
import { OffStage } from '@platform/OffStage';
import { common } from '@i18n/common';

/** Around every screen: a crash stays inside it, and one that loads on demand shows its frame. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  const loading = (
    <Screen title={common.loading}>
      <Skeleton />
    </Screen>
  );
  return (
    <OffStage>
      <ErrorBoundary>
        <Suspense fallback={loading}>{children}</Suspense>
      </ErrorBoundary>
    </OffStage>
  );
}

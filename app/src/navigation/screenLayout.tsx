import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '@components/ui';
import { OffStage } from '@platform/OffStage';

/** Around every screen, so that a crash stays inside it. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <OffStage>
      <ErrorBoundary>{children}</ErrorBoundary>
    </OffStage>
  );
}

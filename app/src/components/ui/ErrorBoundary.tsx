import { Component, type ReactNode } from 'react';
import { common } from '@i18n/common';
import { Button } from './Button';
import { EmptyState } from './States';

/** Keeps a crash to the part of the app that it wraps. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState icon="warning" title={common.crashTitle} body={common.crashBody}>
        <Button
          variant="secondary"
          label={common.retry}
          onPress={() => this.setState({ crashed: false })}
        />
      </EmptyState>
    );
  }
}

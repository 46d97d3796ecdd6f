import { Component, type ReactNode } from 'react';

import { Column } from '@/components/primitives/stack';

import { ErrorState } from './empty-state';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces a subtree that failed to render with a message, and mounts it again on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Column fill justify="center">
        <ErrorState
          title="Something went wrong"
          message="Your saved records and pending edits are safe."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Column>
    );
  }
}

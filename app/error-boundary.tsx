import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './screens/recovery-screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces the screens after a render error. Retrying mounts them again from the root. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen reason="renderError" onRetry={() => this.setState({ hasError: false })} />
    );
  }
}

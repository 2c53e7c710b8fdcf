import {Component, type ReactNode} from 'react';

import {FatalErrorScreen} from './FatalErrorScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return (
        <FatalErrorScreen
          cause="crash"
          onRetry={() => this.setState({hasError: false})}
        />
      );
    }
    return this.props.children;
  }
}

import { Component, type ReactNode } from 'react';
import type { Capabilities } from '../../ports/device';
import { getErrorCode, type ErrorCode } from '../../ports/errors';
import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps {
  capabilities: Capabilities;
  children: ReactNode;
}

interface ErrorBoundaryState {
  errorCode: ErrorCode | null;
}

/** Restart mounts the children afresh, with an empty query cache and navigation stack. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { errorCode: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorCode: getErrorCode(error) };
  }

  render() {
    const { errorCode } = this.state;
    if (errorCode === null) return this.props.children;
    const restartScreens = () => {
      this.setState({ errorCode: null });
    };
    return (
      <ErrorScreen
        title="Something went wrong"
        errorCode={errorCode}
        capabilities={this.props.capabilities}
        action={{ label: 'Restart', onPress: restartScreens }}
      />
    );
  }
}

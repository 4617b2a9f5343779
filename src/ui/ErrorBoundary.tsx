import { Component, type ReactNode } from 'react';
import type { Logger } from '../core/platform/Logger';
import { RenderErrorScreen } from './screens/setup/RenderErrorScreen';

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** In a release build, an uncaught render error ends the process, and monitoring with it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.logger.logError('renderScreen', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

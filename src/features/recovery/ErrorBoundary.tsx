import { Component, type ReactNode } from 'react';

type ErrorBoundaryProps = { onError(error: unknown): void; children: ReactNode };

/** React commits a state update from `onError` before it paints, so the parent's replacement shows at once. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}

import { Component, type ReactNode } from 'react';

interface CrashGuardProps {
  fallback?(retry: () => void): ReactNode;
  children: ReactNode;
}

/** Keeps a crash inside one part of the screen. Calls live outside React, so they go on. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed
      ? this.props.fallback?.(() => this.setState({ crashed: false }))
      : this.props.children;
  }
}

import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Retry remounts the children, which rebuilds every store from the database. */
export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Everything you saved is still on this device."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}

import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** A screen that throws leaves a way back, where React alone would leave a blank page. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title="Something went wrong"
        message="Everything that you saved is still there."
      >
        <Button label="Try again" onPress={() => this.setState({ crashed: false })} />
      </EmptyState>
    );
  }
}

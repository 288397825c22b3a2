import { Component, type ReactNode } from 'react';

import { StartProblemScreen } from './StartProblemScreen';

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <StartProblemScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        text="What you saved is still on this device."
        action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
      />
    );
  }
}

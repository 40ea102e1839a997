import { Component, type ReactNode } from "react";

import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

interface State {
  hasError: boolean;
}

export class AppErrorBoundary extends Component<
  { children: ReactNode },
  State
> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="build-outline"
          title="Something went wrong"
          message="Everything you saved is still on this device."
          action={{
            label: "Restart Hoistbook",
            icon: "refresh",
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}

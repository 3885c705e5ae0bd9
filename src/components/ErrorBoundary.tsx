import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { CircleAlertIcon } from './icons';
import { Screen, ScreenContent } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScreenContent>
          <EmptyState
            icon={CircleAlertIcon}
            title="Something went wrong"
            message="Fairmile hit a problem it didn’t expect. Your saved trips are still on your phone."
            action={{
              label: 'Back to my trips',
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScreenContent>
      </Screen>
    );
  }
}

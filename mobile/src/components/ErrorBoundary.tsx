import { Component, type ReactNode } from 'react';

import { commonText } from '../i18n/commonText';
import { IllustratedState } from './IllustratedState';
import { Page } from './Page';

type ErrorBoundaryState = { hasFailed: boolean };

/** A class, because React has no hook for render errors. React logs the error itself. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Page testID="crash.screen">
        <IllustratedState
          illustration="error"
          title={commonText.crashTitle}
          message={commonText.crashMessage}
          action={{
            label: commonText.tryAgain,
            onPress: () => this.setState({ hasFailed: false }),
          }}
        />
      </Page>
    );
  }
}

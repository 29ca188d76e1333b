import { Component } from 'react';

import { ErrorState } from '@components/molecules/QueryBoundary';

/** Replaces a screen that throws while rendering, which would otherwise close the app. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ErrorState error={error} onRetry={() => this.setState({ error: null })} />;
  }
}

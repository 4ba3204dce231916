import { Component, type ReactNode } from 'react';
import { Failed } from './Loaded';
import { Page } from './Page';

interface State {
  error: Error | null;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Page>
        <Failed
          title="This screen stopped working. Your saved records are untouched."
          error={this.state.error}
          onRetry={() => this.setState({ error: null })}
        />
      </Page>
    );
  }
}

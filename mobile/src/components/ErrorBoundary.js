import { Component } from 'react';

import Button from './Button.js';
import MessageScreen from './MessageScreen.js';

/** Replaces its children with a recovery screen after a render error. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <MessageScreen
        icon="construct-outline"
        title="Something went wrong"
        message="Tercet couldn’t show that screen. Your plan and logs are safe on this phone."
      >
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
      </MessageScreen>
    );
  }
}

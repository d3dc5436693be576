import { Component } from 'react';

import { AppContext } from '../store/hooks.js';
import Button from './Button.js';
import MessageScreen from './MessageScreen.js';

/** Reports a render error of its children, and replaces them with a recovery screen. */
export default class ErrorBoundary extends Component {
  static contextType = AppContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.services.reportError(error);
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

import { Component } from 'react';
import { closeCall } from '@services/call';
import { reportCrash } from '@services/app/crashReports';
import FatalError from './FatalError';

export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
    // The call's controls went with the screen, and its microphone would stay on.
    closeCall();
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <FatalError onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

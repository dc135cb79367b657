import { Component } from 'react';
import { reportCrash } from '@services/crashReports';
import Breakdown from './Breakdown';

export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Breakdown onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

import { Component } from 'react';
import Breakdown from './Breakdown';

export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Breakdown onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

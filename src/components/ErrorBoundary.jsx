import {Component} from 'react';

/** Shows `renderFailure(error, retry)` in place of a subtree that threw. */
class ErrorBoundary extends Component {
  state = {error: null};

  static getDerivedStateFromError(error) {
    return {error};
  }

  render() {
    const {error} = this.state;
    const {renderFailure, children} = this.props;
    return error ? renderFailure(error, () => this.setState({error: null})) : children;
  }
}

export default ErrorBoundary;

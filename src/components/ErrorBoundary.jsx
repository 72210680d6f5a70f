import { Component } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/theme';
import { ErrorState } from './ui';

function CrashMessage({ onRetry }) {
  return (
    <View style={useStyles().screen}>
      <ErrorState
        title="Something went wrong"
        message="Forelock couldn’t show this screen. Everything you saved is still on this phone."
        onRetry={onRetry}
      />
    </View>
  );
}

/** Catches a render error. Sync runs outside it, so queued edits keep sending. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashMessage onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createStyles(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.background } }));

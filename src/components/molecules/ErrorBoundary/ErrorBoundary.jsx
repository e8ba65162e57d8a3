import { Component } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../EmptyState/EmptyState';
import { useStyles } from './styles';

function ErrorFallback({ onRetry }) {
  return (
    <View style={useStyles().fallback}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        hint="Sorry about that. Your lists and your card are safe."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

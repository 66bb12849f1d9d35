import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../i18n';
import { SCREEN_PADDING, useTheme } from '../theme';
import { ErrorState } from './ErrorState';

type ErrorBoundaryState = { hasError: boolean };

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      role="alert"
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <ErrorState message={t('common.crashMessage')} onRetry={onRetry} />
    </ScrollView>
  );
}

/** Replaces children that throw during rendering with a message and a retry button. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SCREEN_PADDING } });

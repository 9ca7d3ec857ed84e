import { defineStyles, EmptyState, spacing } from '@hoverbook/ui';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../i18n/common.strings';
import { useStrings } from '../i18n/useLocale';
import { appStrings } from './app.strings';

interface ErrorBoundaryState {
  hasError: boolean;
}

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const styles = useStyles();
  const t = useStrings(appStrings);
  const tCommon = useStrings(commonStrings);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('errorTitle')}
        message={t('errorMessage')}
        action={{ label: tCommon('tryAgain'), onPress: onRetry }}
      />
    </View>
  );
}

/** A retry mounts `children` again, so navigation starts from the first tab. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, padding: spacing.gutter, backgroundColor: colors.background },
}));

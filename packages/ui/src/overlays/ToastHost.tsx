import { toast, useToaster } from '@backpackapp-io/react-native-toast';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { defineStyles, useTheme } from '../theme/theme';
import { durationMs, FLOATING_SHADOW, radius, spacing } from '../theme/tokens';

const SUCCESS_DURATION_MS = 2500;
const MESSAGE_DURATION_MS = 6000;

/** Shows one toast at a time: a new one replaces the current one. */
export function showToast(message: string, kind: 'success' | 'error' | 'info' = 'success'): void {
  const createToast = kind === 'info' ? toast : toast[kind];
  toast.remove();
  createToast(message, {
    duration: kind === 'success' ? SUCCESS_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const current = useToaster().toasts.find(({ visible }) => visible);

  // The library's store is global and would otherwise outlive the host.
  useEffect(() => () => toast.remove(), []);

  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      {current && (
        <Animated.View
          key={current.id}
          role="status"
          entering={FadeInUp.duration(durationMs.transition)}
          exiting={FadeOut.duration(durationMs.press)}
          style={styles.toast}
        >
          {current.type === 'success' && (
            <Icon name="check-circle" tintColor={colors.success.solid} />
          )}
          {current.type === 'error' && <Icon name="alert-circle" tintColor={colors.danger.solid} />}
          <Text variant="callout" color="inverse">
            {String(current.message)}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceInverse,
    boxShadow: FLOATING_SHADOW,
  },
}));

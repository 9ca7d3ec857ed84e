import { type ReactNode, use, useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { defineStyles } from '../theme/theme';
import { durationMs, radius, spacing } from '../theme/tokens';
import { Overlay } from './Overlay';
import { OverlayPresenceContext } from './OverlayHost';

interface DialogPanelProps {
  title: string;
  message?: string;
  /** The buttons, stacked so that long labels fit. */
  children: ReactNode;
}

interface DialogProps extends DialogPanelProps {
  isOpen: boolean;
  onClose: () => void;
}

export function Dialog({ isOpen, onClose, ...panelProps }: DialogProps): ReactNode {
  return (
    <Overlay isOpen={isOpen} title={panelProps.title} onRequestClose={onClose}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}

function DialogPanel({ title, message, children }: DialogPanelProps): ReactNode {
  const styles = useStyles();
  const { isOpen, unmountOverlay } = use(OverlayPresenceContext);

  useLayoutEffect(() => {
    if (!isOpen) unmountOverlay();
  }, [isOpen, unmountOverlay]);

  return (
    <Animated.View entering={FadeIn.duration(durationMs.press)} style={styles.backdrop}>
      <View role="alertdialog" aria-label={title} style={styles.panel}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="secondary">{message}</Text> : null}
        </ScrollView>
        <Stack gap="sm">{children}</Stack>
      </View>
    </Animated.View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  panel: {
    width: '100%',
    maxWidth: 330,
    maxHeight: '85%',
    gap: spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceElevated,
  },
  text: { gap: spacing.sm, paddingHorizontal: spacing.xxs, paddingTop: spacing.xxs },
}));

import { COLORS_BY_SCHEME, radius, spacing } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { FakeModes } from '../fake-modes';

/** Neither area holds app controls. A phone's own status bar passes no touches to the app. */
export type ButtonPlacement = 'status-bar' | 'gutter';

const BUTTON_WIDTH = 92;
const GUTTER_BUTTON_HEIGHT = 16;
const STATUS_BAR_BUTTON_HEIGHT = 22;
const { light: colors } = COLORS_BY_SCHEME;

interface ControlPanelButtonProps {
  modes: FakeModes;
  placement: ButtonPlacement;
  onPress: () => void;
}

/** Turns amber while any fake is not in its normal mode. */
export function ControlPanelButton({
  modes,
  placement,
  onPress,
}: ControlPanelButtonProps): ReactNode {
  const top = (useSafeAreaInsets().top - STATUS_BAR_BUTTON_HEIGHT) / 2;
  const hasFault = useStore(modes.store, (selection) =>
    Object.values(selection).some((mode) => mode !== 'normal'),
  );
  return (
    <Pressable
      role="button"
      aria-label="Sample data"
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[
        styles.button,
        placement === 'gutter' ? styles.inGutter : [styles.inStatusBar, { top }],
      ]}
    >
      <Text allowFontScaling={false} style={[styles.label, hasFault && styles.faultLabel]}>
        Sample data
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceInverse,
  },
  inStatusBar: { alignSelf: 'center', height: STATUS_BAR_BUTTON_HEIGHT },
  inGutter: {
    top: '30%',
    right: (GUTTER_BUTTON_HEIGHT - BUTTON_WIDTH) / 2,
    height: GUTTER_BUTTON_HEIGHT,
    transform: [{ rotate: '-90deg' }],
  },
  label: { color: colors.textInverse, fontSize: 11, fontWeight: '600' },
  faultLabel: { color: colors.warning.solid },
});

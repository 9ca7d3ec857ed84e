import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { defineStyles } from '../theme/theme';
import { durationMs, FLOATING_SHADOW, MIN_TOUCH_TARGET, radius, spacing } from '../theme/tokens';

/** Used until the header is measured. */
export const ESTIMATED_HEADER_HEIGHT = 64;

/** Passes the header element to the library's handle slot, which accepts only a component. */
export const SheetHeaderContext = createContext<ReactNode>(null);

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** A badge or button beside the title. */
  headerAccessory?: ReactNode;
}

export function SheetHeader({ title, subtitle, headerAccessory }: SheetHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <Row align="flex-start">
        <Text role="heading" variant="heading" numberOfLines={3} fill>
          {title}
        </Text>
        <Row style={styles.accessory}>{headerAccessory}</Row>
      </Row>
      {subtitle ? (
        <Text variant="caption" color="tertiary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

function SheetHandle(): ReactNode {
  return use(SheetHeaderContext);
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export const SHARED_SHEET_PROPS = {
  // Content panning makes the library call scrollTo from its scroll handler, which can overflow
  // the native stack. The header drags the sheet, and the content keeps its own gestures.
  enableContentPanningGesture: false,
  handleComponent: SheetHandle,
  backgroundComponent: SheetBackground,
  animationConfigs: { duration: durationMs.transition, easing: Easing.out(Easing.cubic) },
  // The defaults merge the content into one element with an English label.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
} satisfies Partial<BottomSheetProps>;

export function useMeasuredHeight(
  initialHeight: number,
): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  function measureHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a height of 0.
    if (layout.height > 0) setHeight(layout.height);
  }
  return [height, measureHeight];
}

const useStyles = defineStyles(({ colors }) => ({
  header: { gap: spacing.xxs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  // Centred on the first line of the title, without making the row taller.
  accessory: { minHeight: MIN_TOUCH_TARGET, marginVertical: -spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: 10,
    borderRadius: radius.full,
    backgroundColor: colors.neutral.solid,
    opacity: 0.35,
  },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surfaceElevated,
    boxShadow: FLOATING_SHADOW,
  },
}));

import { defineStyles, IconButton, Row, spacing, Stack } from '@hoverbook/ui';
import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../i18n/common.strings';
import { useStrings } from '../i18n/useLocale';
import { useAppNavigation } from '../navigation/useAppNavigation';

interface MapScreenProps {
  /** Fills the screen. */
  map: ReactNode;
  /** Between the back button and `actions`. */
  center?: ReactNode;
  /** Floating icon buttons at the top right. */
  actions?: ReactNode;
  /** Below the top row. */
  banner?: ReactNode;
  /** Floating icon buttons at the right, above the sheet. */
  controls?: ReactNode;
  /** The height that the `MapSheet` reports. */
  sheetHeight?: number;
  /** Reports the height that the top row and the banner cover, including the status bar. */
  onTopHeightChange?: (height: number) => void;
  /** The `MapSheet`. */
  children?: ReactNode;
}

/** The frame of a full-screen map. It hides the native header. */
export function MapScreen({
  map,
  center,
  actions,
  banner,
  controls,
  sheetHeight = 0,
  onTopHeightChange,
  children,
}: MapScreenProps): ReactNode {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    navigation.setOptions({ headerShown: false });
  }, [navigation]);

  return (
    <View style={styles.screen}>
      {map}
      <Stack
        gap="sm"
        onLayout={(event) => onTopHeightChange?.(event.nativeEvent.layout.height)}
        style={[styles.top, { paddingTop: insets.top + spacing.xs }]}
      >
        <Row style={styles.passThrough}>
          <IconButton
            icon="chevron-left"
            variant="floating"
            label={t('back')}
            onPress={navigation.goBack}
          />
          <Stack fill align="center" style={styles.passThrough}>
            {center}
          </Stack>
          {actions}
        </Row>
        {banner}
      </Stack>
      <Stack gap="sm" style={[styles.controls, { bottom: Math.max(sheetHeight, insets.bottom) }]}>
        {controls}
      </Stack>
      {children}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  passThrough: { pointerEvents: 'box-none' },
  top: {
    position: 'absolute',
    top: 0,
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  controls: { position: 'absolute', right: spacing.gutter, marginBottom: spacing.md },
}));

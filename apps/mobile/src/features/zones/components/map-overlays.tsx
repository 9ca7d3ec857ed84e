import type { ZoneType } from '@hoverbook/core/zone-type';
import {
  defineStyles,
  FLOATING_SHADOW,
  Icon,
  radius,
  spacing,
  Text,
  useTheme,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { APPEARANCE_BY_LAYER } from '../zone-appearance';

export function AirfieldMarker({ type }: { type: ZoneType }): ReactNode {
  const styles = useStyles();
  const { icon, accent } = APPEARANCE_BY_LAYER[type];
  return (
    <View style={[styles.marker, { backgroundColor: useTheme().colors.accent[accent] }]}>
      <Icon name={icon} size={16} color="onSolid" />
    </View>
  );
}

/** A short text that stays legible over any part of the map. */
export function MapLabel({ text }: { text: string }): ReactNode {
  return (
    <View style={useStyles().label}>
      <Text variant="label" color="secondary" align="center">
        {text}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.textOnSolid,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  label: {
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceElevated,
    pointerEvents: 'none',
  },
}));

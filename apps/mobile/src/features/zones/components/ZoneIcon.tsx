import { Icon, radius, useTheme } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { APPEARANCE_BY_LAYER } from '../zone-appearance';
import type { ZoneLayerId } from '../zone-map.rules';

const TINT_ALPHA_HEX = '22';

interface ZoneIconProps {
  layerId: ZoneLayerId;
  /** Adds the outline with which the map draws the layer. */
  hasOutline?: boolean;
}

/** A tile in the layer's map colour, so that each row is also a legend entry. */
export function ZoneIcon({ layerId, hasOutline = false }: ZoneIconProps): ReactNode {
  const { icon, accent, isDashed } = APPEARANCE_BY_LAYER[layerId];
  const color = useTheme().colors.accent[accent];
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: `${color}${TINT_ALPHA_HEX}` },
        hasOutline && {
          borderWidth: 1.5,
          borderColor: color,
          borderStyle: isDashed ? 'dashed' : 'solid',
        },
      ]}
    >
      <Icon name={icon} size={22} tintColor={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});

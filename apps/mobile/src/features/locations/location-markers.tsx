import type { Coordinates } from '@hoverbook/core/geodesy';
import { defineStyles, Icon, radius } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../../platform/map-view';

const PIN_SIZE = 44;
/** The tip of the icon is at 22 on its 24-unit grid. */
const PIN_ANCHOR = { x: 0.5, y: 22 / 24 };

function PinIcon(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <Icon name="map-marker" size={PIN_SIZE} color="primary" />
    </View>
  );
}

function PositionDot(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={styles.halo} />
      <View style={styles.dot} />
    </View>
  );
}

/** Marks a chosen or fallback location. */
export function createPinMarker(coordinates: Coordinates): MapMarker {
  return { id: 'pin', coordinates, anchor: PIN_ANCHOR, view: <PinIcon /> };
}

/** Marks a fresh GPS position. */
export function createPositionMarker(coordinates: Coordinates): MapMarker {
  return { id: 'position', coordinates, view: <PositionDot /> };
}

const useStyles = defineStyles(({ colors }) => ({
  marker: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: {
    position: 'absolute',
    inset: 4,
    borderRadius: radius.full,
    backgroundColor: colors.brand.solid,
    opacity: 0.22,
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderRadius: radius.full,
    borderColor: colors.textOnSolid,
    backgroundColor: colors.brand.solid,
  },
}));

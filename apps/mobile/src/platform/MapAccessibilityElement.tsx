import type { Coordinates } from '@hoverbook/core/geodesy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_INSETS } from './map-geometry';
import type { MapViewProps } from './map-view';

interface MapAccessibilityElementProps extends MapViewProps {
  getCenter: () => Coordinates | null;
}

/** Represents the map to screen readers. As a sibling of the map, it leaves markers focusable. */
export function MapAccessibilityElement({
  accessibilityLabel,
  insets = NO_INSETS,
  longPressLabel,
  onLongPress,
  getCenter,
}: MapAccessibilityElementProps): ReactNode {
  function longPressCenter(): void {
    const center = getCenter();
    if (center) onLongPress?.(center);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      accessibilityActions={onLongPress ? [{ name: 'longpress', label: longPressLabel }] : []}
      onAccessibilityAction={longPressCenter}
      style={[styles.element, insets]}
    />
  );
}

const styles = StyleSheet.create({
  element: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});

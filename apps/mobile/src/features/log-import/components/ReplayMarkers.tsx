import { defineStyles, FLOATING_SHADOW, Icon, radius } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface AircraftMarkerProps {
  label: string;
  /** `null` draws no arrow. */
  headingDeg: number | null;
}

export function AircraftMarker({ label, headingDeg }: AircraftMarkerProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={[styles.marker, styles.aircraft]}>
      {headingDeg !== null && (
        <View style={{ transform: [{ rotate: `${Math.round(headingDeg)}deg` }] }}>
          <Icon name="navigation" size={18} color="onSolid" />
        </View>
      )}
    </View>
  );
}

/** A flag, not a home symbol: a video's track can start far from the take-off point. */
export function StartMarker({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={[styles.marker, styles.start]}>
      <Icon name="flag-variant" size={13} color="inverse" />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  marker: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  aircraft: {
    width: 36,
    height: 36,
    borderWidth: 3,
    borderColor: colors.textOnSolid,
    backgroundColor: colors.brand.solid,
    boxShadow: FLOATING_SHADOW,
  },
  start: { width: 22, height: 22, backgroundColor: colors.surfaceInverse },
}));

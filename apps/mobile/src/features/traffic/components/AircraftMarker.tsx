import { defineStyles, Icon, radius, spacing, Text, useTheme } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n/useLocale';
import type { MapMarker } from '../../../platform/map-view';
import { describeMotion } from '../traffic.presenter';
import type { Contact } from '../traffic.rules';

const ICON_SIZE = 28;
const MARKER_WIDTH = 200;
const MARKER_HEIGHT = 72;
const MAX_FONT_SCALE = 1.15;
/** The direction in which the unrotated `airplane` icon points. */
const ICON_HEADING_DEG = 45;

function AircraftMarker({
  contact,
  isLabelAbove,
}: {
  contact: Contact;
  isLabelAbove: boolean;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { headingDeg, isStale, isAlert } = contact;
  const freshColor = isAlert ? colors.warning.text : colors.textPrimary;
  const tintColor = isStale ? colors.neutral.solid : freshColor;

  return (
    <View aria-hidden style={[styles.marker, isLabelAbove && styles.reversed]}>
      <View style={styles.icon}>
        {headingDeg === null ? (
          <Icon name="rhombus" size={16} tintColor={tintColor} />
        ) : (
          <Icon
            name="airplane"
            size={ICON_SIZE}
            tintColor={tintColor}
            style={{ transform: [{ rotate: `${headingDeg - ICON_HEADING_DEG}deg` }] }}
          />
        )}
      </View>
      <View style={[styles.label, isAlert && styles.alertLabel]}>
        <Text
          variant="label"
          weight="bold"
          color={isStale ? 'tertiary' : 'primary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {contact.callsign}
        </Text>
        <Text
          variant="label"
          color={isAlert ? 'warning' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {describeMotion(contact, formatter)}
        </Text>
      </View>
    </View>
  );
}

/** The label is on the side away from the site, so that it never covers the pilot's position. */
export function createAircraftMarker(contact: Contact): MapMarker {
  const isLabelAbove = contact.bearingDeg < 90 || contact.bearingDeg > 270;
  const iconFraction = ICON_SIZE / 2 / MARKER_HEIGHT;
  return {
    id: contact.id,
    coordinates: { lat: contact.lat, lon: contact.lon },
    anchor: { x: 0.5, y: isLabelAbove ? 1 - iconFraction : iconFraction },
    view: <AircraftMarker contact={contact} isLabelAbove={isLabelAbove} />,
  };
}

const useStyles = defineStyles(({ colors }) => ({
  marker: {
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  reversed: { flexDirection: 'column-reverse' },
  icon: { width: ICON_SIZE, height: ICON_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: {
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
    backgroundColor: colors.surfaceElevated,
  },
  alertLabel: { backgroundColor: colors.warning.tint },
}));

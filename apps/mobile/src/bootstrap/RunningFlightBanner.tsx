import { SECOND_MS } from '@hoverbook/core/time';
import {
  defineStyles,
  FLOATING_SHADOW,
  Icon,
  MIN_TOUCH_TARGET,
  Pressable,
  radius,
  spacing,
  Text,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Flight } from '../features/flights/flight.schema';
import { useFormatter, useStrings } from '../i18n/useLocale';
import { useNow } from '../platform/useNow';
import { appStrings } from './app.strings';

export const RUNNING_FLIGHT_BANNER_HEIGHT = MIN_TOUCH_TARGET;
const MAX_FONT_SCALE = 1.4;

interface RunningFlightBannerProps {
  flight: Flight;
  onPress: () => void;
}

export function RunningFlightBanner({ flight, onPress }: RunningFlightBannerProps): ReactNode {
  const styles = useStyles();
  const t = useStrings(appStrings);
  const formatter = useFormatter();
  const nowMs = useNow(SECOND_MS);
  const endMs = flight.endAt === null ? nowMs : Date.parse(flight.endAt);
  const label = t(flight.endAt === null ? 'flightInProgress' : 'flightNotSaved');

  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.banner}>
      <View style={[styles.statusDot, flight.endAt !== null && styles.landedStatusDot]} />
      <Text
        color="inverse"
        weight="medium"
        fill
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
      <Text color="inverse" weight="bold" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatter.formatTimer((endMs - Date.parse(flight.startAt)) / SECOND_MS)}
      </Text>
      <Icon name="chevron-right" size={20} color="inverse" />
    </Pressable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: RUNNING_FLIGHT_BANNER_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceInverse,
    boxShadow: FLOATING_SHADOW,
  },
  statusDot: {
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.success.solid,
  },
  landedStatusDot: { backgroundColor: colors.warning.solid },
}));

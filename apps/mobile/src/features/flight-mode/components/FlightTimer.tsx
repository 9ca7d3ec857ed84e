import { preventLineBreaks } from '@hoverbook/core/text';
import { SECOND_MS } from '@hoverbook/core/time';
import { spacing, Stack, Text, typography } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useNow } from '../../../platform/useNow';
import type { Flight } from '../../flights/flight.schema';
import { flightModeStrings } from '../flight-mode.strings';

/** The mean advance of the timer's digits and colons, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.58;

export function FlightTimer({
  flight,
  droneName,
}: {
  flight: Flight;
  droneName: string;
}): ReactNode {
  const t = useStrings(flightModeStrings);
  const { formatTime, formatTimer } = useFormatter();
  const availableWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const nowMs = useNow(SECOND_MS);
  const { startAt, endAt, timeZone, placeName } = flight;

  const time = formatTimer(((endAt ? Date.parse(endAt) : nowMs) - Date.parse(startAt)) / SECOND_MS);
  const fontSize = Math.min(
    typography.timer.fontSize,
    availableWidth / (time.length * CHARACTER_WIDTH_EM),
  );
  const startTime = formatTime(startAt, timeZone);
  const period = endAt
    ? `${startTime}–${formatTime(endAt, timeZone)}`
    : t('since', { time: startTime });

  return (
    <Stack gap="xs" justify="center" style={styles.container}>
      <Text
        role="timer"
        aria-label={t('flightTime', { time })}
        variant="timer"
        align="center"
        isTabular
        style={{ fontSize }}
      >
        {time}
      </Text>
      <Text color="secondary" align="center">
        {[droneName, placeName, preventLineBreaks(period)].filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, paddingVertical: spacing.md } });

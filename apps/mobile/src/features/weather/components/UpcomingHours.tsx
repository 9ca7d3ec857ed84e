import { Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { findNextSunEvent, listUpcomingHours, type Outlook } from '../outlook.rules';
import { weatherStrings } from '../weather.strings';
import { SunEventLabel } from './SunEventLabel';
import { VerdictStrip } from './VerdictStrip';

/** The space under the later hours belongs to the sunrise or sunset time. */
const LABELED_HOUR_INDEXES = [0, 3, 6];

export function UpcomingHours({ outlook }: { outlook: Outlook }): ReactNode {
  const t = useStrings(weatherStrings);
  const { formatTime } = useFormatter();
  const hours = listUpcomingHours(outlook);
  const sunEvent = findNextSunEvent(outlook);
  return (
    <Stack gap="xs">
      <VerdictStrip hours={hours} size="large" />
      <Row justify="flex-end" style={styles.axis}>
        {hours.map(
          ({ startMs }, index) =>
            LABELED_HOUR_INDEXES.includes(index) && (
              <Text
                key={startMs}
                variant="label"
                color="tertiary"
                maxFontSizeMultiplier={1.3}
                style={[styles.label, { left: `${(index / hours.length) * 100}%` }]}
              >
                {index === 0 ? t('now') : formatTime(startMs, outlook.timeZone)}
              </Text>
            ),
        )}
        {sunEvent && <SunEventLabel event={sunEvent} timeZone={outlook.timeZone} />}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ axis: { minHeight: 18 }, label: { position: 'absolute' } });

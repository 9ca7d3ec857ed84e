import {
  Card,
  Divider,
  Icon,
  MIN_TOUCH_TARGET,
  Pressable,
  Row,
  spacing,
  Text,
} from '@hoverbook/ui';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { formatMeasurement } from '../measurement.presenter';
import type { HourAssessment } from '../verdict.rules';
import { weatherStrings } from '../weather.strings';
import { TABLE_PADDING, useHourTableLayout, VALUE_COLUMNS } from './hour-table-layout';
import { HourRow } from './HourRow';

interface HourTableProps {
  hours: readonly HourAssessment[];
  timeZone: string;
  /** Today's table always starts with the current hour. Other days start at dawn. */
  isToday: boolean;
  onSelectHour: (startMs: number) => void;
}

/** Memoized, so that opening a sheet does not render the rows again. */
export const HourTable = memo(function HourTable({
  hours,
  timeZone,
  isToday,
  onSelectHour,
}: HourTableProps): ReactNode {
  const t = useStrings(weatherStrings);
  const formatter = useFormatter();
  const layout = useHourTableLayout();
  const [areEarlyHoursShown, setAreEarlyHoursShown] = useState(false);
  const firstDaylightIndex = Math.max(
    0,
    hours.findIndex(({ hour }) => !hour.isNight),
  );
  const firstShownIndex = isToday || areEarlyHoursShown ? 0 : firstDaylightIndex;
  const headerMargins = { marginLeft: layout.timeWidth, marginRight: layout.verdictWidth };

  return (
    <Card gap="none" style={styles.card}>
      <Row
        aria-hidden
        gap="none"
        align="flex-start"
        style={[styles.header, layout.variant !== 'wrapped' && headerMargins]}
      >
        {VALUE_COLUMNS.map(({ factor, minWidth }) => (
          <View key={factor} style={{ flex: minWidth }}>
            <Text variant="label" color="tertiary" align="right" maxFontSizeMultiplier={1.4}>
              {t(`column.${factor}`)}
              {'\n'}
              {formatMeasurement(factor, 0, formatter).unit}
            </Text>
          </View>
        ))}
      </Row>
      {firstShownIndex > 0 && (
        <>
          <Divider />
          <Pressable
            aria-label={t('showEarlyHours')}
            onPress={() => setAreEarlyHoursShown(true)}
            style={styles.expander}
          >
            <Text variant="caption" weight="semibold" color="brand">
              {t('showEarlyHours')}
            </Text>
            <Icon name="chevron-down" size={18} color="brand" />
          </Pressable>
        </>
      )}
      {hours.slice(firstShownIndex).map((assessment) => (
        <HourRow
          key={assessment.startMs}
          assessment={assessment}
          timeZone={timeZone}
          layout={layout}
          onPress={() => onSelectHour(assessment.startMs)}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  expander: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: TABLE_PADDING,
    borderRadius: 0,
  },
  header: { paddingHorizontal: TABLE_PADDING, paddingTop: spacing.md, paddingBottom: spacing.sm },
});

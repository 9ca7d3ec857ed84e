import { Card, Row, spacing, Text } from '@hoverbook/ui';
import { memo, type ReactNode } from 'react';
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
  onSelectHour: (startMs: number) => void;
}

/** Memoized, so that opening a sheet does not render the rows again. */
export const HourTable = memo(function HourTable({
  hours,
  timeZone,
  onSelectHour,
}: HourTableProps): ReactNode {
  const t = useStrings(weatherStrings);
  const formatter = useFormatter();
  const layout = useHourTableLayout();
  const headerMargins = { marginLeft: layout.timeWidth, marginRight: layout.verdictWidth };

  return (
    <Card gap="none" style={styles.card}>
      <Row
        aria-hidden
        gap="none"
        align="flex-start"
        style={[styles.header, !layout.isWrapped && headerMargins]}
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
      {hours.map((assessment) => (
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
  header: { paddingHorizontal: TABLE_PADDING, paddingTop: spacing.md, paddingBottom: spacing.sm },
});

import { defineStyles, Icon, Pressable, Row, spacing, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { VerdictBadge } from '../../../components/VerdictBadge';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { formatMeasurement } from '../measurement.presenter';
import { describeHourForScreenReader } from '../outlook.presenter';
import type { HourAssessment } from '../verdict.rules';
import { weatherStrings } from '../weather.strings';
import { getAlertColor } from './CheckStat';
import { CompactVerdictBadge } from './CompactVerdictBadge';
import { type HourTableLayout, TABLE_PADDING, VALUE_COLUMNS } from './hour-table-layout';

interface HourRowProps {
  assessment: HourAssessment;
  timeZone: string;
  layout: HourTableLayout;
  onPress: () => void;
}

/** Points downwind. `directionDeg` is the direction that the wind comes from. */
function WindArrow({ directionDeg }: { directionDeg: number }): ReactNode {
  return (
    <View style={{ transform: [{ rotate: `${directionDeg + 180}deg` }] }}>
      <Icon name="navigation" size={11} color="tertiary" />
    </View>
  );
}

function ValueCells({ assessment: { hour, checks } }: { assessment: HourAssessment }): ReactNode {
  const formatter = useFormatter();
  const defaultColor = hour.isNight ? 'tertiary' : 'primary';
  return VALUE_COLUMNS.map(({ factor, minWidth }) => {
    const alertColor = getAlertColor(checks[factor]);
    return (
      <Row key={factor} gap="xxs" justify="flex-end" style={{ flex: minWidth }}>
        {factor === 'wind' && hour.windDirectionDeg !== null && (
          <WindArrow directionDeg={hour.windDirectionDeg} />
        )}
        <Text
          variant="callout"
          weight={alertColor ? 'bold' : 'regular'}
          color={alertColor ?? defaultColor}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMeasurement(factor, checks[factor].value, formatter).value}
        </Text>
      </Row>
    );
  });
}

export function HourRow({ assessment, timeZone, layout, onPress }: HourRowProps): ReactNode {
  const styles = useStyles();
  const t = useStrings(weatherStrings);
  const formatter = useFormatter();
  const { hour, startMs, verdict, checks } = assessment;

  const timeAndTemperature = (
    <>
      <Text
        variant="callout"
        weight="semibold"
        color={hour.isNight ? 'tertiary' : 'primary'}
        isTabular
      >
        {formatter.formatTime(startMs, timeZone)}
      </Text>
      <Row gap="xxs">
        <Text variant="label" color={getAlertColor(checks.temperature) ?? 'tertiary'}>
          {formatter.temperature.formatValue(hour.tempC)}°
        </Text>
        {hour.isNight && <Icon name="moon-waning-crescent" size={10} color="tertiary" />}
      </Row>
    </>
  );

  return (
    <Pressable
      aria-label={describeHourForScreenReader(assessment, timeZone, formatter)}
      accessibilityHint={t('explainHour')}
      onPress={onPress}
      style={styles.row}
    >
      {hour.isNight && <View style={styles.nightFill} />}
      {layout.variant === 'wrapped' ? (
        <Stack gap="xs">
          <Row justify="space-between">
            <Row>{timeAndTemperature}</Row>
            <VerdictBadge verdict={verdict} />
          </Row>
          <Row gap="none">
            <ValueCells assessment={assessment} />
          </Row>
        </Stack>
      ) : (
        <Row gap="none">
          <View style={{ width: layout.timeWidth }}>{timeAndTemperature}</View>
          <ValueCells assessment={assessment} />
          <Row justify="flex-end" style={{ width: layout.verdictWidth }}>
            {layout.variant === 'compact' ? (
              <CompactVerdictBadge verdict={verdict} />
            ) : (
              <VerdictBadge verdict={verdict} />
            )}
          </Row>
        </Row>
      )}
    </Pressable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: TABLE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: 0,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  nightFill: { position: 'absolute', inset: 0, opacity: 0.55, backgroundColor: colors.background },
}));

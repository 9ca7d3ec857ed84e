import { Icon, type IconName, ProgressBar, Row, spacing, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Translate } from '../../../i18n/strings';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { formatAgainstLimit, isMeasuredFactor, joinMeasurement } from '../measurement.presenter';
import { measurementStrings } from '../measurement.strings';
import type { Check, Factor } from '../verdict.rules';
import { weatherStrings } from '../weather.strings';

const ICON_BY_FACTOR: Record<Factor, IconName> = {
  thunderstorm: 'weather-lightning',
  freezingPrecipitation: 'snowflake-alert',
  wind: 'weather-windy',
  gust: 'weather-windy-variant',
  modelWind: 'windsock',
  rain: 'weather-pouring',
  visibility: 'weather-fog',
  cloud: 'weather-cloudy',
  temperature: 'thermometer',
  kp: 'satellite-variant',
};

/** Returns `null` unless the limit is a maximum on a scale that starts at zero. */
function calculateLimitFraction({ factor, value, limit }: Check): number | null {
  if (factor === 'temperature' || factor === 'visibility' || value === null || !limit) return null;
  return value / limit;
}

function describeLimit(check: Check, limit: string, t: Translate<typeof weatherStrings>): string {
  if (check.factor === 'visibility') return t('minimumDetail', { limit });
  if (check.factor === 'cloud') return t('cautionFromDetail', { limit });
  if (check.factor === 'kp') return t('noGoFromDetail', { limit });
  const fraction = calculateLimitFraction(check);
  if (fraction === null || fraction > 1) return t('limitDetail', { limit });
  return t('fractionDetail', { percent: Math.round(fraction * 100) });
}

/** A factor that gives Caution or No-go, beside its limit. */
export function LimitRow({ check }: { check: Check }): ReactNode {
  const t = useStrings(weatherStrings);
  const formatter = useFormatter();
  const { factor } = check;
  const label = useStrings(measurementStrings)(factor);
  const tone = check.verdict === 'no_go' ? 'danger' : 'warning';
  const comparison = isMeasuredFactor(factor) ? formatAgainstLimit(factor, check, formatter) : null;
  const valueText = comparison ? joinMeasurement(comparison.measurement) : t('forecastHazard');
  const limitText = comparison && describeLimit(check, comparison.limitText, t);
  const fraction = calculateLimitFraction(check);

  return (
    <Stack
      accessible
      aria-label={[label, valueText, limitText].filter(Boolean).join(', ')}
      gap="sm"
      style={styles.row}
    >
      <Row wrap justify="space-between">
        <Row>
          <Icon name={ICON_BY_FACTOR[factor]} size={20} color="secondary" />
          <Text variant="rowTitle">{label}</Text>
        </Row>
        <Row align="baseline">
          <Text weight="semibold" color={tone}>
            {valueText}
          </Text>
          {limitText && (
            <Text variant="caption" color="tertiary">
              {limitText}
            </Text>
          )}
        </Row>
      </Row>
      {fraction !== null && <ProgressBar fraction={fraction} label={label} tone={tone} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });

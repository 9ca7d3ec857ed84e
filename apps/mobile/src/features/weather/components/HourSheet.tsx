import { Callout, Card, List, Stack, Stat, StatRow, Sheet, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { VerdictBadge } from '../../../components/VerdictBadge';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { formatPercentage, STANDARD_FACTORS } from '../measurement.presenter';
import { measurementStrings } from '../measurement.strings';
import { explainHour } from '../verdict.presenter';
import { type HourAssessment, listChecksWithVerdict } from '../verdict.rules';
import { weatherStrings } from '../weather.strings';
import { CheckStat } from './CheckStat';
import { LimitRow } from './LimitRow';

interface HourSheetProps {
  assessment: HourAssessment;
  timeZone: string;
  droneName: string | null;
  onClose: () => void;
}

function StatGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="caption" color="tertiary">
        {title}
      </Text>
      <Card>
        <StatRow>{children}</StatRow>
      </Card>
    </Stack>
  );
}

export function HourSheet({ assessment, timeZone, droneName, onClose }: HourSheetProps): ReactNode {
  const t = useStrings(weatherStrings);
  const tMeasurement = useStrings(measurementStrings);
  const formatter = useFormatter();
  const { hour, startMs, checks } = assessment;

  // The explanation names the factors that have no value.
  const alerts = [
    ...listChecksWithVerdict(assessment, 'no_go'),
    ...listChecksWithVerdict(assessment, 'caution'),
  ].filter((check) => check.value !== null);
  const otherFactors = STANDARD_FACTORS.filter(
    (factor) => checks[factor].value !== null && !alerts.includes(checks[factor]),
  );
  const groups = [
    {
      title: t('withinLimits'),
      factors: otherFactors.filter((factor) => checks[factor].verdict === 'go'),
    },
    {
      title: t('notEvaluated'),
      factors: otherFactors.filter((factor) => checks[factor].verdict !== 'go'),
    },
  ].filter(({ factors }) => factors.length > 0);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`${formatter.formatDate(startMs, timeZone, 'weekday')} ${formatter.formatTime(startMs, timeZone)}`}
      headerAccessory={<VerdictBadge verdict={assessment.verdict} />}
    >
      <Stack gap="xs">
        <Text color="secondary">{explainHour(assessment, droneName, formatter)}</Text>
        <List>
          {alerts.map((check) => (
            <LimitRow key={check.factor} check={check} />
          ))}
        </List>
      </Stack>
      {groups.map(({ title, factors }) => (
        <StatGroup key={title} title={title}>
          {factors.map((factor) => (
            <CheckStat key={factor} assessment={assessment} factor={factor} />
          ))}
        </StatGroup>
      ))}
      <StatGroup title={t('otherConditions')}>
        <Stat
          label={tMeasurement('windDirection')}
          value={formatter.formatCompassPoint(hour.windDirectionDeg)}
        />
        <Stat
          label={tMeasurement('rainProbability')}
          {...formatPercentage(hour.precipProbabilityPct, formatter)}
        />
        <Stat label={tMeasurement('humidity')} {...formatPercentage(hour.humidityPct, formatter)} />
      </StatGroup>
      {hour.isNight && <Callout tone="neutral" icon="weather-night" message={t('nightNote')} />}
    </Sheet>
  );
}

import { type ForegroundColor, Stat } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { APPEARANCE_BY_VERDICT } from '../../../components/verdict-appearance';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { formatMeasurement, type MeasuredFactor } from '../measurement.presenter';
import { measurementStrings } from '../measurement.strings';
import type { Check, HourAssessment } from '../verdict.rules';

/** Returns the colour of a value that gives Caution or No-go. */
export function getAlertColor({ verdict }: Check): ForegroundColor | undefined {
  const isAlert = verdict === 'caution' || verdict === 'no_go';
  return isAlert ? APPEARANCE_BY_VERDICT[verdict].tone : undefined;
}

interface CheckStatProps {
  assessment: HourAssessment;
  factor: MeasuredFactor;
}

export function CheckStat({ assessment, factor }: CheckStatProps): ReactNode {
  const t = useStrings(measurementStrings);
  const formatter = useFormatter();
  const check = assessment.checks[factor];
  return (
    <Stat
      label={t(factor === 'temperature' ? 'temperatureShort' : factor)}
      color={getAlertColor(check)}
      {...formatMeasurement(factor, check.value, formatter)}
    />
  );
}

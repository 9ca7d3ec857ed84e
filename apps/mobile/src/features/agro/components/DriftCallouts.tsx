import { Callout, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { weatherCreditStrings } from '../../weather/weather-credit.strings';
import type { SprayConditions } from '../agro-report.schema';
import { describeDrift } from '../spray-conditions.presenter';
import { sprayConditionStrings } from '../spray-conditions.strings';

export function DriftCallouts({ conditions }: { conditions: SprayConditions }): ReactNode {
  const t = useStrings(sprayConditionStrings);
  const tCredit = useStrings(weatherCreditStrings);
  const formatter = useFormatter();
  const credit = ` ${tCredit('provider')} (${tCredit('licence')}).`;
  return (
    <>
      {describeDrift(conditions, formatter).map(({ kind, ...callout }) => (
        <Callout key={kind} {...callout} />
      ))}
      <Text variant="caption" color="tertiary">
        {t('labelPrecedence')}
        {conditions.forecastConditionNames.length > 0 && credit}
      </Text>
    </>
  );
}

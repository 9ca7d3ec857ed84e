import { ListRow, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { APPEARANCE_BY_VERDICT } from '../../components/verdict-appearance';
import { verdictStrings } from '../../components/verdict.strings';
import { VerdictBadge } from '../../components/VerdictBadge';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeUpdate } from './outlook.presenter';
import type { OutlookState } from './useOutlook';
import { summarizeOutlook } from './verdict.presenter';
import { weatherStrings } from './weather.strings';

/** The verdict of the current hour as one list row, which opens the forecast. */
export function WeatherRow({ state }: { state: OutlookState }): ReactNode {
  const t = useStrings(weatherStrings);
  const tVerdict = useStrings(verdictStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { outlook, status, isStale } = state;
  const verdict = outlook?.current.verdict ?? 'unknown';
  const emptySummary = t(status === 'loading' ? 'loading' : 'unavailable');
  const summary = outlook ? summarizeOutlook(outlook, formatter) : emptySummary;
  const ageWarning = outlook && isStale ? describeUpdate(outlook, formatter) : null;

  return (
    <ListRow
      icon="weather-windy"
      tone={APPEARANCE_BY_VERDICT[verdict].tone}
      title={t('rowTitle')}
      subtitle={summary}
      trailing={outlook && <VerdictBadge verdict={verdict} />}
      aria-label={[t('rowTitle'), tVerdict(verdict), summary, ageWarning]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Weather')}
    >
      {ageWarning && (
        <Text variant="caption" weight="medium" color="warning">
          {ageWarning}
        </Text>
      )}
    </ListRow>
  );
}

import {
  Button,
  Icon,
  IconTile,
  Pressable,
  radius,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
  StatRow,
  Text,
  useTheme,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { APPEARANCE_BY_VERDICT } from '../../components/verdict-appearance';
import { verdictStrings } from '../../components/verdict.strings';
import { commonStrings } from '../../i18n/common.strings';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsOnline } from '../../platform/useIsOnline';
import { CheckStat } from './components/CheckStat';
import { ForecastAgeNotice } from './components/ForecastAgeNotice';
import { UpcomingHours } from './components/UpcomingHours';
import type { Outlook } from './outlook.rules';
import type { OutlookState } from './useOutlook';
import { summarizeOutlook } from './verdict.presenter';
import { weatherStrings } from './weather.strings';

const SUMMARY_FACTORS = ['wind', 'gust', 'rain', 'temperature', 'kp'] as const;

function OutlookSummary({ outlook }: { outlook: Outlook }): ReactNode {
  const t = useStrings(weatherStrings);
  const tVerdict = useStrings(verdictStrings);
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const summary = summarizeOutlook(outlook, useFormatter());
  const { verdict } = outlook.current;
  const { icon, tone } = APPEARANCE_BY_VERDICT[verdict];

  return (
    <Pressable
      aria-label={`${tVerdict(verdict)}, ${summary}`}
      accessibilityHint={t('openForecast')}
      onPress={() => navigation.navigate('Weather')}
    >
      <Stack>
        <Row gap="md">
          <Icon name={icon} size={52} tintColor={colors[tone].solid} />
          <Stack gap="none" fill>
            <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
              {tVerdict(verdict)}
            </Text>
            <Text color="secondary">{summary}</Text>
          </Stack>
        </Row>
        <StatRow>
          {SUMMARY_FACTORS.map((factor) => (
            <CheckStat key={factor} assessment={outlook.current} factor={factor} />
          ))}
        </StatRow>
        <UpcomingHours outlook={outlook} />
      </Stack>
    </Pressable>
  );
}

function SummarySkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Row gap="md">
        <Skeleton width={52} height={52} borderRadius={radius.full} />
        <Stack gap="sm" fill>
          <Skeleton width="40%" height={34} />
          <Skeleton width="75%" height={18} />
        </Stack>
      </Row>
      <StatRow>
        {SUMMARY_FACTORS.map((factor) => (
          <Skeleton key={factor} width="16%" height={38} />
        ))}
      </StatRow>
      <Skeleton height={20} />
      <Skeleton width="60%" height={10} />
    </SkeletonGroup>
  );
}

function UnavailableSummary({ state }: { state: OutlookState }): ReactNode {
  const t = useStrings(weatherStrings);
  const tCommon = useStrings(commonStrings);
  const isOnline = useIsOnline();
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon="cloud-off-outline" size={48} />
      <Stack gap="sm" align="flex-start" fill>
        <Stack gap="xxs">
          <Text variant="heading">{t('unavailable')}</Text>
          <Text variant="caption" color="secondary">
            {t(isOnline ? 'unavailableOnline' : 'unavailableOffline')}
          </Text>
        </Stack>
        <Button
          label={tCommon('tryAgain')}
          variant="tint"
          size="small"
          isLoading={state.isRefreshing}
          onPress={state.refreshOutlook}
        />
      </Stack>
    </Row>
  );
}

/** The verdict of the current hour with its main values, for use inside a card. */
export function CurrentWeather({ state }: { state: OutlookState }): ReactNode {
  if (state.status === 'loading') return <SummarySkeleton />;
  if (!state.outlook) return <UnavailableSummary state={state} />;
  return (
    <>
      <OutlookSummary outlook={state.outlook} />
      <ForecastAgeNotice state={state} />
    </>
  );
}

import { Callout } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { commonStrings } from '../../../i18n/common.strings';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useIsOnline } from '../../../platform/useIsOnline';
import type { OutlookState } from '../useOutlook';
import { weatherStrings } from '../weather.strings';

/** Warns that the forecast on screen is a cached one that could not be refreshed. */
export function ForecastAgeNotice({ state }: { state: OutlookState }): ReactNode {
  const t = useStrings(weatherStrings);
  const tCommon = useStrings(commonStrings);
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const { outlook, hasRefreshFailed, refreshOutlook } = state;
  if (!outlook || !hasRefreshFailed) return null;

  return (
    <Callout
      icon={isOnline ? 'clock-alert-outline' : 'cloud-off-outline'}
      title={t(isOnline ? 'refreshFailed' : 'refreshOffline')}
      message={t('forecastAge', {
        time: formatter.formatDateTime(outlook.fetchedAt, outlook.timeZone),
        age: formatter.formatAge(outlook.nowMs - Date.parse(outlook.fetchedAt)),
      })}
      action={isOnline ? { label: tCommon('tryAgain'), onPress: refreshOutlook } : undefined}
    />
  );
}

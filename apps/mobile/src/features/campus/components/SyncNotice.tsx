import type { CampusFailure } from '@hoverbook/core/campus-error';
import { Callout } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { getDeviceTimeZone } from '../../../platform/device-time-zone';
import { useCampusContent } from '../campus.store';
import { campusStrings } from '../campus.strings';
import { failureStrings } from '../failure.strings';
import { useRefreshCampus } from '../useCampusSync';
import { useRecoveryAction } from './useRecoveryAction';

export function useSyncTimeText(): string {
  const t = useStrings(campusStrings);
  const { formatDateTime } = useFormatter();
  const content = useCampusContent();
  return content
    ? t('syncedAt', { time: formatDateTime(content.syncedAt, getDeviceTimeZone()) })
    : '';
}

/** Explains why the screen shows saved content. Renders nothing if `failure` is `null`. */
export function SyncNotice({ failure }: { failure: CampusFailure | null }): ReactNode {
  const t = useStrings(campusStrings);
  const describeFailure = useStrings(failureStrings);
  const syncTimeText = useSyncTimeText();
  const action = useRecoveryAction(failure, useRefreshCampus());

  if (failure === null) return null;
  if (failure === 'offline') {
    return <Callout icon="cloud-off-outline" title={t('offlineTitle')} message={syncTimeText} />;
  }
  return <Callout title={describeFailure(failure)} message={syncTimeText} action={action} />;
}

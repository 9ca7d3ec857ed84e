import type { CampusFailure } from '@hoverbook/core/campus-error';
import { EmptyState } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { campusStrings } from '../campus.strings';
import { failureStrings } from '../failure.strings';
import { useOpenCampusPage } from '../useCampusActions';
import { useRecoveryAction } from './useRecoveryAction';

interface FailureStateProps {
  title: string;
  failure: CampusFailure;
  /** The campus page that has the same content. */
  campusUrl?: string;
  onRetry: () => void;
}

export function FailureState({ title, failure, campusUrl, onRetry }: FailureStateProps): ReactNode {
  const t = useStrings(campusStrings);
  const describeFailure = useStrings(failureStrings);
  const openCampusPage = useOpenCampusPage();
  const action = useRecoveryAction(failure, onRetry);
  const isOffline = failure === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={title}
      message={describeFailure(failure)}
      action={action}
      secondaryAction={
        campusUrl && !isOffline
          ? { label: t('openOnCampus'), onPress: () => openCampusPage(campusUrl) }
          : undefined
      }
    />
  );
}

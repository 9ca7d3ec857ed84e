import type { CampusFailure } from '@hoverbook/core/campus-error';
import { EmptyState } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { failureStrings } from '../failure.strings';
import { useRecoveryAction } from './useRecoveryAction';

interface FailureStateProps {
  title: string;
  failure: CampusFailure;
  onRetry: () => void;
}

export function FailureState({ title, failure, onRetry }: FailureStateProps): ReactNode {
  const describeFailure = useStrings(failureStrings);
  const action = useRecoveryAction(failure, onRetry);
  const icon = failure === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline';
  return (
    <EmptyState icon={icon} title={title} message={describeFailure(failure)} action={action} />
  );
}

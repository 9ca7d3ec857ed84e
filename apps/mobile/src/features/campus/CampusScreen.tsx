import { EmptyState, radius, Skeleton, SkeletonGroup, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { TabScreen } from '../../components/TabScreen';
import { useStrings } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/useDependencies';
import type { Session } from '../auth/session.schema';
import { useSession } from '../auth/useSession';
import { useCampusContent } from './campus.store';
import { campusStrings } from './campus.strings';
import { AccountButton } from './components/AccountButton';
import { CourseOverview } from './components/CourseOverview';
import { FailureState } from './components/FailureState';
import { SignInForm } from './components/SignInForm';
import { SyncNotice, useSyncTimeText } from './components/SyncNotice';
import { signInStrings } from './sign-in.strings';
import { useCampusSync } from './useCampusSync';

function StudentCampus({ session }: { session: Session }): ReactNode {
  const t = useStrings(campusStrings);
  const content = useCampusContent();
  const syncTimeText = useSyncTimeText();
  const { failure, refresh } = useCampusSync();

  function renderBody(): ReactNode {
    if (content) {
      return (
        <>
          <SyncNotice failure={failure} />
          <CourseOverview content={content} />
          {!failure && (
            <Text variant="caption" color="tertiary" align="center">
              {syncTimeText}
            </Text>
          )}
        </>
      );
    }
    if (failure)
      return <FailureState title={t('loadFailedTitle')} failure={failure} onRetry={refresh} />;
    return (
      <SkeletonGroup>
        <Skeleton height={148} borderRadius={radius.card} />
        <Skeleton width={140} height={28} />
        <Skeleton height={92} borderRadius={radius.card} />
        <Skeleton height={92} borderRadius={radius.card} />
      </SkeletonGroup>
    );
  }

  return (
    <TabScreen
      title={t('campus')}
      actions={<AccountButton session={session} />}
      onRefresh={refresh}
    >
      {renderBody()}
    </TabScreen>
  );
}

export function CampusScreen(): ReactNode {
  const t = useStrings(campusStrings);
  const tSignIn = useStrings(signInStrings);
  const { isConfigured } = useDependencies().auth;
  const session = useSession();

  if (session) return <StudentCampus session={session} />;
  return (
    <TabScreen title={t('campus')}>
      {isConfigured ? (
        <SignInForm />
      ) : (
        <EmptyState
          icon="school-outline"
          title={tSignIn('notConfiguredTitle')}
          message={tSignIn('notConfiguredMessage')}
        />
      )}
    </TabScreen>
  );
}

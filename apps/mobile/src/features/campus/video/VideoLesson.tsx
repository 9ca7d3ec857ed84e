import { getCampusFailure } from '@hoverbook/core/campus-error';
import type { Lesson } from '@hoverbook/core/course';
import { Button, EmptyState, radius, Skeleton, SkeletonGroup, ThemeProvider } from '@hoverbook/ui';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Screen } from '../../../components/Screen';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import { useDatabase } from '../../../storage/useDatabase';
import { ACCOUNT_QUERY_KEY } from '../../auth/session.schema';
import { runWithSession } from '../../auth/session.service';
import { campusStrings } from '../campus.strings';
import { FailureState } from '../components/FailureState';
import { LessonProgressButton } from '../components/LessonProgressButton';
import { useOpenCampusPage } from '../useCampusActions';
import { AttemptPanel } from './AttemptPanel';
import { PlayerPanel } from './PlayerPanel';
import { QuestionButton } from './QuestionPanel';
import { useVideoAttempt } from './useVideoAttempt';
import type { VideoAttempt } from './video-attempt';
import { videoStrings } from './video.strings';

interface VideoPlaybackProps {
  lesson: Lesson;
  attempt: VideoAttempt;
  onReload: () => void;
}

function VideoPlayback({ lesson, attempt, onReload }: VideoPlaybackProps): ReactNode {
  const t = useStrings(videoStrings);
  const tCommon = useStrings(commonStrings);
  const { openQuestion, submission } = useStore(attempt.store);
  const hasFailed = useStore(attempt.player.store, (state) => state.status === 'error');

  function renderFooter(): ReactNode {
    if (openQuestion) return <QuestionButton attempt={attempt} openQuestion={openQuestion} />;
    if (submission === 'failed')
      return <Button label={t('sendAgain')} onPress={() => attempt.submitResult()} />;
    return submission === 'sent' && <LessonProgressButton lesson={lesson} />;
  }

  if (hasFailed) {
    return (
      <Screen title={lesson.title}>
        <EmptyState
          icon="video-off-outline"
          title={t('failedTitle')}
          message={t('playbackFailed')}
          action={{ label: tCommon('tryAgain'), onPress: onReload }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={lesson.title} body="fixed" footer={renderFooter()}>
      <ThemeProvider scheme="dark">
        <PlayerPanel attempt={attempt} />
      </ThemeProvider>
      <AttemptPanel attempt={attempt} />
    </Screen>
  );
}

export function VideoLesson({ lesson }: { lesson: Lesson }): ReactNode {
  const t = useStrings(videoStrings);
  const tCampus = useStrings(campusStrings);
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { campus } = useDependencies();
  const openCampusPage = useOpenCampusPage();

  const queryKey = [ACCOUNT_QUERY_KEY, 'video', lesson.id];
  const { data: video, error } = useQuery({
    queryKey,
    queryFn: () => runWithSession(database, () => campus.fetchVideo(lesson.id)),
    staleTime: Infinity,
    // The URL holds the student's file access key.
    gcTime: 0,
  });
  const attempt = useVideoAttempt(lesson.id, video?.status === 'playable' ? video : null);
  const reloadVideo = (): void => void queryClient.resetQueries({ queryKey });

  if (attempt) return <VideoPlayback lesson={lesson} attempt={attempt} onReload={reloadVideo} />;
  if (video?.status === 'campus-only') {
    return (
      <Screen title={lesson.title} footer={<LessonProgressButton lesson={lesson} variant="text" />}>
        <EmptyState
          icon="play-box-outline"
          title={t('campusOnlyTitle')}
          message={t(video.reason)}
          action={{
            label: tCampus('openOnCampus'),
            onPress: () => openCampusPage(lesson.campusUrl),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={lesson.title}>
      {error ? (
        <FailureState
          title={t('failedTitle')}
          failure={getCampusFailure(error)}
          campusUrl={lesson.campusUrl}
          onRetry={reloadVideo}
        />
      ) : (
        <SkeletonGroup>
          <Skeleton height={220} borderRadius={radius.card} />
          <Skeleton width="80%" />
          <Skeleton width="50%" />
        </SkeletonGroup>
      )}
    </Screen>
  );
}

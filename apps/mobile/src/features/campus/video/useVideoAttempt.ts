import type { PlayableVideo } from '@hoverbook/core/lesson-video';
import { useEffect, useEffectEvent } from 'react';
import { createStore, useStore } from 'zustand';
import { useSaveAction } from '../../../components/useSaveAction';
import { useDependencies } from '../../../platform/useDependencies';
import { useDatabase } from '../../../storage/useDatabase';
import { sessionValue } from '../../auth/session.schema';
import { runWithSession } from '../../auth/session.service';
import { videoProgressValue } from '../campus.schema';
import { useRefreshCampus } from '../useCampusSync';
import { INITIAL_PROGRESS, VideoAttempt } from './video-attempt';

/** Shares the attempt of the lesson screen with the full-screen route above it. */
const activeAttemptStore = createStore<{ attempt: VideoAttempt | null }>(() => ({ attempt: null }));

export function useActiveAttempt(): VideoAttempt | null {
  return useStore(activeAttemptStore, (state) => state.attempt);
}

/** Owns a player for `video` while the calling component is mounted. */
export function useVideoAttempt(
  lessonId: string,
  video: PlayableVideo | null,
): VideoAttempt | null {
  const database = useDatabase();
  const { campus, createVideoPlayer } = useDependencies();
  const refreshCampus = useRefreshCampus();
  const save = useSaveAction();
  const activeAttempt = useActiveAttempt();

  const createAttempt = useEffectEvent((playableVideo: PlayableVideo) => {
    const storedProgress = database.getValue(videoProgressValue);
    const getUserId = (): string | undefined => database.getValue(sessionValue).get()?.userId;
    const userId = getUserId();
    return new VideoAttempt(playableVideo, createVideoPlayer(playableVideo.url), {
      savedProgress: storedProgress.get()[lessonId] ?? INITIAL_PROGRESS,
      saveProgress(progress) {
        if (getUserId() !== userId) return;
        void save(() => storedProgress.set({ ...storedProgress.get(), [lessonId]: progress }));
      },
      async submitResult(result) {
        await runWithSession(database, () => campus.submitVideoResult(lessonId, result));
        void refreshCampus();
      },
    });
  });

  useEffect(() => {
    if (!video) return undefined;
    const attempt = createAttempt(video);
    activeAttemptStore.setState({ attempt });
    return () => {
      attempt.release();
      // The next lesson can mount before this one unmounts.
      activeAttemptStore.setState((state) =>
        state.attempt === attempt ? { attempt: null } : state,
      );
    };
  }, [video]);

  return activeAttempt?.video === video ? activeAttempt : null;
}

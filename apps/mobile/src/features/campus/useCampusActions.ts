import { getCampusFailure } from '@hoverbook/core/campus-error';
import type { LiveClass } from '@hoverbook/core/course';
import { playHaptic, showToast } from '@hoverbook/ui';
import { useMutation } from '@tanstack/react-query';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase } from '../../storage/useDatabase';
import { runWithSession } from '../auth/session.service';
import { markLessonDone } from './campus.service';
import { campusStrings } from './campus.strings';
import { failureStrings } from './failure.strings';
import { useReadOnlyReason, useRefreshCampus } from './useCampusSync';

/** The props of the button that starts a request. */
interface CampusAction {
  onPress: () => void;
  isLoading: boolean;
  isDisabled: boolean;
}

function useCampusAction(runAction: () => Promise<void>): CampusAction {
  const describeFailure = useStrings(failureStrings);
  const isDisabled = useReadOnlyReason() !== null;
  const { mutate, isPending } = useMutation({
    mutationFn: runAction,
    onError: (error) => showToast(describeFailure(getCampusFailure(error)), 'error'),
  });
  return { onPress: () => mutate(), isLoading: isPending, isDisabled };
}

export function useCompleteLesson(lessonId: string): CampusAction {
  const t = useStrings(campusStrings);
  const database = useDatabase();
  const { campus } = useDependencies();
  const refreshCampus = useRefreshCampus();
  return useCampusAction(async () => {
    await runWithSession(database, () => campus.completeLesson(lessonId));
    markLessonDone(database, lessonId);
    playHaptic('success');
    showToast(t('lessonCompleted'));
    void refreshCampus();
  });
}

/** The link goes to the system, so that an installed meeting app can handle it. */
export function useJoinClass({
  lessonId,
  joinUrl,
}: Pick<LiveClass, 'lessonId' | 'joinUrl'>): CampusAction {
  const database = useDatabase();
  const { campus, links } = useDependencies();
  return useCampusAction(async () => {
    const url =
      lessonId === null
        ? joinUrl
        : await runWithSession(database, () => campus.fetchJoinUrl(lessonId));
    await links.openExternalUrl(url);
  });
}

/** Returns a function that opens a campus page, and then syncs what the student did there. */
export function useOpenCampusPage(): (url: string) => void {
  const t = useStrings(commonStrings);
  const { links } = useDependencies();
  const refreshCampus = useRefreshCampus();
  return (url) => {
    links.openInAppBrowser(url).then(refreshCampus, () => showToast(t('linkFailed'), 'error'));
  };
}

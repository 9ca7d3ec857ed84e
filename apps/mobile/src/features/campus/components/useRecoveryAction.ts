import type { CampusFailure } from '@hoverbook/core/campus-error';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDependencies } from '../../../platform/useDependencies';
import { campusStrings } from '../campus.strings';
import { useOpenCampusPage } from '../useCampusActions';

/** Returns the button action that can resolve `failure`. */
export function useRecoveryAction(
  failure: CampusFailure | null,
  retry: () => void,
): { label: string; onPress: () => void } {
  const t = useStrings(campusStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const openCampusPage = useOpenCampusPage();
  const { campusUrl } = useDependencies().auth;

  if (failure === 'session-expired') {
    return { label: t('signInAgain'), onPress: () => navigation.navigate('CampusSignIn') };
  }
  if (failure === 'account-needs-action' && campusUrl) {
    return { label: t('openWebsite'), onPress: () => openCampusPage(campusUrl) };
  }
  return { label: tCommon('tryAgain'), onPress: retry };
}

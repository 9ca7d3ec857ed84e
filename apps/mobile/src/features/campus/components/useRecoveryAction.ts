import type { CampusFailure } from '@hoverbook/core/campus-error';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { campusStrings } from '../campus.strings';
import { useWebsiteAction } from './useWebsiteAction';

/** Returns the button action that can resolve `failure`. */
export function useRecoveryAction(
  failure: CampusFailure | null,
  retry: () => void,
): { label: string; onPress: () => void } {
  const t = useStrings(campusStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const websiteAction = useWebsiteAction();

  if (failure === 'session-expired') {
    return { label: t('signInAgain'), onPress: () => navigation.navigate('CampusSignIn') };
  }
  if (failure === 'account-needs-action' && websiteAction) return websiteAction;
  return { label: tCommon('tryAgain'), onPress: retry };
}

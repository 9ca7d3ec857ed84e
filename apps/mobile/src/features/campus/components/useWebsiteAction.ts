import { useStrings } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import { campusStrings } from '../campus.strings';
import { useOpenCampusPage } from '../useCampusActions';

/** Returns the button action that opens the campus website, or `undefined` without `campusUrl`. */
export function useWebsiteAction(): { label: string; onPress: () => void } | undefined {
  const t = useStrings(campusStrings);
  const openCampusPage = useOpenCampusPage();
  const { campusUrl } = useDependencies().auth;
  if (!campusUrl) return undefined;
  return { label: t('openWebsite'), onPress: () => openCampusPage(campusUrl) };
}

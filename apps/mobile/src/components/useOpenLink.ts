import { showToast } from '@hoverbook/ui';
import { commonStrings } from '../i18n/common.strings';
import { useStrings } from '../i18n/useLocale';
import { useDependencies } from '../platform/useDependencies';

/** Returns a function that opens `url` in the in-app browser and shows a failure in a toast. */
export function useOpenLink(): (url: string) => void {
  const t = useStrings(commonStrings);
  const { links } = useDependencies();
  return (url) => {
    links.openInAppBrowser(url).catch(() => showToast(t('linkFailed'), 'error'));
  };
}

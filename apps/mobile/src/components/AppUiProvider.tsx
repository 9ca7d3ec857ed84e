import { type ColorScheme, type UiLabels, UiProvider } from '@hoverbook/ui';
import { type ReactNode, useMemo } from 'react';
import { commonStrings } from '../i18n/common.strings';
import { useStrings } from '../i18n/useLocale';
import { componentStrings } from './components.strings';

interface AppUiProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** The design system's provider, with its labels in the pilot's language. */
export function AppUiProvider(props: AppUiProviderProps): ReactNode {
  const t = useStrings(componentStrings);
  const tCommon = useStrings(commonStrings);
  const labels = useMemo<UiLabels>(
    () => ({
      cancel: tCommon('cancel'),
      clear: tCommon('clear'),
      close: tCommon('close'),
      loading: tCommon('loading'),
      toggleSign: tCommon('toggleSign'),
      decrease: t('decrease'),
      increase: t('increase'),
      resizePanel: t('resizePanel'),
    }),
    [t, tCommon],
  );
  return <UiProvider labels={labels} {...props} />;
}

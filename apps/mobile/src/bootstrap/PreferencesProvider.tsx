import { COLORS_BY_SCHEME, ThemeProvider } from '@hoverbook/ui';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSettings } from '../features/settings/settings.store';
import { createFormatter } from '../i18n/formatter';
import { selectLanguage } from '../i18n/language';
import { FormatterContext } from '../i18n/useLocale';

/** Resolves language, units and colour scheme from the settings and the device. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useSettings();
  const deviceLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = settings.language === 'system' ? deviceLanguage : settings.language;
  const scheme = settings.appearance === 'system' ? deviceScheme : settings.appearance;

  const { windUnit, distanceUnit, temperatureUnit } = settings;
  const formatter = useMemo(
    () => createFormatter(language, { windUnit, distanceUnit, temperatureUnit }),
    [language, windUnit, distanceUnit, temperatureUnit],
  );

  useEffect(() => {
    // The root view shows during screen transitions and rotation.
    void setBackgroundColorAsync(COLORS_BY_SCHEME[scheme].background);
  }, [scheme]);

  return (
    <FormatterContext value={formatter}>
      <ThemeProvider scheme={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </FormatterContext>
  );
}

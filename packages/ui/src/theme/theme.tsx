import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from './tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEME_BY_SCHEME: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: COLORS_BY_SCHEME.light },
  dark: { scheme: 'dark', colors: COLORS_BY_SCHEME.dark },
};

const ThemeContext = createContext(THEME_BY_SCHEME.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Can be nested to fix the scheme of a subtree. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={THEME_BY_SCHEME[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that selects the style sheet of the current scheme. Each is built once. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEME_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(THEME_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

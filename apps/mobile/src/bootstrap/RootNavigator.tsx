import { fontFamilies, type Theme, useTheme } from '@hoverbook/ui';
import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, type Ref, useMemo } from 'react';
import { AppUiProvider } from '../components/AppUiProvider';
import { ScreenOverlayScope } from '../components/ScreenOverlayScope';
import { commonStrings } from '../i18n/common.strings';
import { useStrings } from '../i18n/useLocale';
import type { StackRoutes } from '../navigation/routes';
import { stackScreens } from './stack-screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export interface RootNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<StackRoutes>>;
}

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.textPrimary,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.danger.solid,
    },
  };
}

export function RootNavigator({ navigationRef }: RootNavigatorProps): ReactNode {
  const t = useStrings(commonStrings);
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <AppUiProvider scheme={theme.scheme}>
        <Stack.Navigator
          screenLayout={({ children }) => <ScreenOverlayScope>{children}</ScreenOverlayScope>}
          screenOptions={{
            title: '', // Each screen sets its own translated title.
            orientation: 'portrait_up',
            // From iOS 26 the default back swipe starts anywhere and competes with maps and charts.
            fullScreenGestureEnabled: false,
            headerTitleAlign: 'center',
            headerTitleStyle: {
              fontFamily: fontFamilies.semibold,
              fontSize: 17,
              fontWeight: 'normal',
            },
            headerShadowVisible: false,
            headerBackButtonDisplayMode: 'minimal',
            headerBackTitle: t('back'),
          }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
          {Object.entries(stackScreens).map(([name, { component, options }]) => (
            // ScreenTable has checked each component against the parameters of its route.
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              options={options}
            />
          ))}
        </Stack.Navigator>
      </AppUiProvider>
    </NavigationContainer>
  );
}

import { FONT_ASSETS } from '@hoverbook/ui';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { AppDependencies } from '../platform/app-dependencies';
import { DependenciesContext } from '../platform/useDependencies';
import { Database } from '../storage/database';
import { DatabaseContext } from '../storage/useDatabase';
import { BackgroundTasks } from './BackgroundTasks';
import { ErrorBoundary } from './ErrorBoundary';
import { PreferencesProvider } from './PreferencesProvider';
import { QueryProvider } from './QueryProvider';
import { RootNavigator, type RootNavigatorProps } from './RootNavigator';

interface AppProps extends RootNavigatorProps {
  dependencies: AppDependencies;
}

/** The entry provides the safe-area context. */
export function App({ dependencies, navigationRef }: AppProps): ReactNode {
  const [database] = useState(() => new Database(dependencies));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // Without Inter, the app is still usable in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DependenciesContext value={dependencies}>
          <DatabaseContext value={database}>
            <PreferencesProvider>
              <QueryProvider>
                <ErrorBoundary>
                  <RootNavigator navigationRef={navigationRef} />
                  <BackgroundTasks />
                </ErrorBoundary>
              </QueryProvider>
            </PreferencesProvider>
          </DatabaseContext>
        </DependenciesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

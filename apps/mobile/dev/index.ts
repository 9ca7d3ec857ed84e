import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Metro resolves a static import for every platform, and Mapbox does not bundle for the browser.
const Root = lazy(async () => {
  const { createRootComponent } =
    Platform.OS === 'web' ? await import('./web/web-root') : await import('./phone-root');
  return { default: await createRootComponent() };
});

void preventAutoHideAsync();
registerRootComponent(() => createElement(Suspense, null, createElement(Root)));

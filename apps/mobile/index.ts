import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/bootstrap/App';
import { createServiceDependencies } from './src/bootstrap/service-dependencies';
import { readAppSettings } from './src/platform/app-settings';
import { createDeviceDependencies } from './src/platform/device-dependencies';

const settings = readAppSettings();
const device = createDeviceDependencies(settings);
const dependencies = { ...device, ...createServiceDependencies(settings, device) };

void preventAutoHideAsync();
registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { dependencies }),
  ),
);

import type { ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { readAppSettings } from '../src/platform/app-settings';
import { createDeviceDependencies } from '../src/platform/device-dependencies';
import { createDevSession } from './dev-session';
import { DevApp } from './DevApp';
import { FakeModes } from './fake-modes';

export async function createRootComponent(): Promise<ComponentType> {
  const session = createDevSession(createDeviceDependencies(readAppSettings()), new FakeModes());
  return function PhoneRoot() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DevApp session={session} buttonPlacement="gutter" />
      </SafeAreaProvider>
    );
  };
}

import { Platform } from 'react-native';
import { createServiceDependencies } from '../src/bootstrap/service-dependencies';
import type { AppDependencies, DeviceDependencies } from '../src/platform/app-dependencies';
import { readAppSettings } from '../src/platform/app-settings';
import { bundledSampleFiles } from './bundled-sample-files';
import type { DevPreferences } from './dev-preferences';
import { injectDeviceFaults } from './device-faults';
import { createEmulatorServices } from './emulator-services';
import type { FakeModes } from './fake-modes';
import { createFakeServices } from './fake-services';
import { createFakeGps } from './fakeGps';
import { createFakeMediaStore } from './fakeMediaStore';
import { addSampleZones } from './sample-zones';

export function createDevDependencies(
  realDevice: DeviceDependencies,
  modes: FakeModes,
  { hasDeviceGps, hasLiveWeather, hasMediaStore }: DevPreferences,
): AppDependencies {
  const gps = hasDeviceGps ? realDevice.gps : createFakeGps(realDevice.getNowMs);
  const assets = addSampleZones(realDevice.assets);
  const device = injectDeviceFaults({ ...realDevice, gps, assets }, modes);
  const dependencies: AppDependencies = {
    ...device,
    ...createFakeServices(device, modes, bundledSampleFiles),
    mediaStore: hasMediaStore ? createFakeMediaStore({ modes }) : undefined,
  };
  if (hasLiveWeather) {
    dependencies.forecastSource = createServiceDependencies(
      readAppSettings(),
      device,
    ).forecastSource;
  }
  if (process.env.EXPO_PUBLIC_USE_EMULATORS !== '1') return dependencies;
  return {
    ...dependencies,
    ...createEmulatorServices(device, { isBrowser: Platform.OS === 'web' }),
  };
}

import { createForecastSource } from '../features/weather/forecast-source.client';
import type { DeviceDependencies, ServiceDependencies } from '../platform/app-dependencies';
import type { AppSettings } from '../platform/app-settings';
import { createServerServices } from './server-services';

export function createServiceDependencies(
  settings: AppSettings,
  device: DeviceDependencies,
): ServiceDependencies {
  return {
    forecastSource: createForecastSource({
      ...settings.openMeteo,
      kpBaseUrl: settings.noaaBaseUrl,
    }),
    ...createServerServices(settings, device),
  };
}

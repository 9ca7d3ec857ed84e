import type { DeviceDependencies, ServiceDependencies } from '../src/platform/app-dependencies';
import type { FakeModes } from './fake-modes';
import { createFakeAuth } from './fakeAuth';
import { createFakeCampus, type SampleFileSource } from './fakeCampus';
import { createFakeCloudBackup } from './fakeCloudBackup';
import { createFakeForecastSource } from './fakeForecastSource';
import { createFakeTrafficSource } from './fakeTrafficSource';

/** Creates a fake for each service that production binds. */
export function createFakeServices(
  { getNowMs, secureStore }: DeviceDependencies,
  modes: FakeModes,
  sampleFiles: SampleFileSource,
): ServiceDependencies {
  const environment = { modes, getNowMs };
  return {
    forecastSource: createFakeForecastSource(environment),
    trafficSource: createFakeTrafficSource(environment),
    auth: createFakeAuth(environment, secureStore),
    campus: createFakeCampus(environment, sampleFiles),
    cloudBackup: createFakeCloudBackup(environment),
  };
}

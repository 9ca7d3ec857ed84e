import type { TrafficSource } from '@hoverbook/core/traffic';
import { listSampleAircraft } from '../../functions/dev/sample-traffic';
import type { FakeEnvironment } from './fake-modes';

export function createFakeTrafficSource({ modes, getNowMs }: FakeEnvironment): TrafficSource {
  return {
    async fetchAircraft(center) {
      await modes.simulateCall('traffic');
      return listSampleAircraft(center, getNowMs());
    },
  };
}

import type { TrafficSource } from '@hoverbook/core/traffic';
import { listSampleAircraft } from '../../functions/dev/sample-traffic';
import type { FakeEnvironment } from './fake-modes';

/** The fake has no receivers in the Arctic, so a pin there shows the empty state. */
const MAX_COVERED_LAT = 66.5;

export function createFakeTrafficSource({ modes, getNowMs }: FakeEnvironment): TrafficSource {
  return {
    async fetchAircraft(center) {
      await modes.simulateCall('traffic');
      return center.lat > MAX_COVERED_LAT ? [] : listSampleAircraft(center, getNowMs());
    },
  };
}

import { calculateDistanceM } from '@hoverbook/core/geodesy';
import {
  TRAFFIC_RADIUS_M,
  trafficResponseSchema,
  type TrafficSource,
} from '@hoverbook/core/traffic';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 8000;
/** About 1 km, which keeps the pilot's exact position out of the server's request logs. */
const COORDINATE_DECIMAL_COUNT = 2;

/**
 * `proxyUrl` is `null` in a build without the setting. A request is not retried, because the next
 * poll supersedes it.
 */
export function createTrafficClient(proxyUrl: string | null): TrafficSource {
  return {
    async fetchAircraft(center, signal) {
      if (proxyUrl === null) throw new Error('proxyUrl is not set');
      const { data } = await axios.get<unknown>(proxyUrl, {
        params: {
          lat: center.lat.toFixed(COORDINATE_DECIMAL_COUNT),
          lon: center.lon.toFixed(COORDINATE_DECIMAL_COUNT),
        },
        timeout: REQUEST_TIMEOUT_MS,
        signal,
      });
      // The proxy adds a margin to the radius, because the position that it gets is rounded.
      return trafficResponseSchema
        .parse(data)
        .aircraft.filter((aircraft) => calculateDistanceM(center, aircraft) <= TRAFFIC_RADIUS_M);
    },
  };
}

import type { Coordinates } from '@hoverbook/core/geodesy';
import { MINUTE_MS } from '@hoverbook/core/time';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase } from '../../storage/useDatabase';
import { readCachedForecast } from './forecast-cache.store';
import { createLocationKey, isRefreshDue } from './forecast.rules';
import type { Forecast } from './forecast.schema';
import { refreshForecast } from './forecast.service';

const FAILURE_RETRY_INTERVAL_MS = 2 * MINUTE_MS;

/** Starts from the cached forecast for `coordinates`, and fetches only while a refresh is due. */
export function useForecast(
  coordinates: Coordinates | null,
  nowMs: number,
): UseQueryResult<Forecast> {
  const database = useDatabase();
  const { forecastSource, getNowMs } = useDependencies();
  return useQuery({
    queryKey: ['forecast', coordinates && createLocationKey(coordinates)],
    queryFn: coordinates
      ? () => refreshForecast({ database, forecastSource, getNowMs }, coordinates)
      : skipToken,
    initialData: () => (coordinates ? readCachedForecast(database, coordinates) : undefined),
    // An elapsed `staleTime` starts no request on an open screen. Becoming enabled does.
    enabled: (query) => isRefreshDue(query.state.data, nowMs),
    staleTime: 0,
    refetchInterval: FAILURE_RETRY_INTERVAL_MS,
  });
}

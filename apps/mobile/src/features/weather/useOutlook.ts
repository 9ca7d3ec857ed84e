import type { Coordinates } from '@hoverbook/core/geodesy';
import { MINUTE_MS } from '@hoverbook/core/time';
import { useMemo } from 'react';
import { useNow } from '../../platform/useNow';
import { isForecastStale } from './forecast.rules';
import type { Forecast } from './forecast.schema';
import { buildOutlook, type Outlook } from './outlook.rules';
import { useForecast } from './useForecast';
import type { DroneLimits } from './verdict.rules';

export interface OutlookState {
  /** `unavailable`: the request failed, and no cached forecast covers the current hour. */
  status: 'loading' | 'unavailable' | 'ready';
  /** `null` unless `status` is `ready`. */
  outlook: Outlook | null;
  forecast: Forecast | null;
  isStale: boolean;
  isRefreshing: boolean;
  hasRefreshFailed: boolean;
  refreshOutlook: () => Promise<unknown>;
}

export function useOutlook(
  coordinates: Coordinates | null,
  limits: DroneLimits | null,
  heightM: number,
): OutlookState {
  const nowMs = useNow(MINUTE_MS);
  const query = useForecast(coordinates, nowMs);
  const forecast = query.data ?? null;
  const outlook = useMemo(
    () => forecast && buildOutlook(forecast, { limits, heightM, nowMs }),
    [forecast, limits, heightM, nowMs],
  );
  // A retry after a failure keeps the message on screen and does not return to the skeleton.
  const emptyStatus = query.isFetching && query.errorUpdateCount === 0 ? 'loading' : 'unavailable';

  return {
    status: outlook ? 'ready' : emptyStatus,
    outlook,
    forecast,
    isStale: forecast !== null && isForecastStale(forecast, nowMs),
    isRefreshing: query.isFetching,
    hasRefreshFailed: query.isError,
    refreshOutlook: () => query.refetch({ cancelRefetch: false }),
  };
}

import type { Coordinates } from '@hoverbook/core/geodesy';
import { SECOND_MS } from '@hoverbook/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../platform/useDependencies';
import { useIsAppActive } from '../../platform/useIsAppActive';
import { useNow } from '../../platform/useNow';
import { useSiteElevationM } from '../weather/forecast-cache.store';
import { type Contact, listContacts, mergeTracks, type Track } from './traffic.rules';

const POLL_INTERVAL_MS = 5 * SECOND_MS;
/** An older response is not live, as when the screen returns from the background. */
const MAX_LIVE_AGE_MS = 3 * POLL_INTERVAL_MS;

interface TrafficData {
  tracks: Track[];
  receivedAtMs: number;
}

export interface TrafficState {
  status: 'connecting' | 'live' | 'unavailable';
  /** Nearest first. They keep ageing in every status, so only `live` makes an empty list a result. */
  contacts: Contact[];
  receivedAtMs: number | null;
  isFetching: boolean;
  retryRequest: () => void;
}

function getStatus(query: UseQueryResult<TrafficData>, nowMs: number): TrafficState['status'] {
  // A query without data leaves the error state during each retry.
  if (!query.data) return query.errorUpdateCount > 0 ? 'unavailable' : 'connecting';
  if (query.isError) return 'unavailable';
  return nowMs - query.data.receivedAtMs <= MAX_LIVE_AGE_MS ? 'live' : 'connecting';
}

/** Polls only while the calling screen is focused and the app is in the foreground. */
export function useTraffic(site: Coordinates): TrafficState {
  const { trafficSource, getNowMs } = useDependencies();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const elevationM = useSiteElevationM(site);
  const sampledNowMs = useNow(POLL_INTERVAL_MS);

  const query = useQuery({
    queryKey: ['traffic', site.lat.toFixed(2), site.lon.toFixed(2)],
    async queryFn({ client, queryKey, signal }): Promise<TrafficData> {
      const aircraft = await trafficSource.fetchAircraft(site, signal);
      const receivedAtMs = getNowMs();
      const previousTracks = client.getQueryData<TrafficData>(queryKey)?.tracks ?? [];
      return { tracks: mergeTracks(previousTracks, aircraft, receivedAtMs), receivedAtMs };
    },
    enabled: isFocused && isAppActive,
    refetchInterval: POLL_INTERVAL_MS,
  });

  const receivedAtMs = query.data?.receivedAtMs ?? null;
  const nowMs = Math.max(sampledNowMs, receivedAtMs ?? 0);
  return {
    status: getStatus(query, nowMs),
    contacts: listContacts(query.data?.tracks ?? [], { ...site, elevationM }, nowMs),
    receivedAtMs,
    isFetching: query.isFetching,
    retryRequest: () => void query.refetch({ cancelRefetch: false }),
  };
}

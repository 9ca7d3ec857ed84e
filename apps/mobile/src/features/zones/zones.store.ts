import { calculateDistanceM, type Coordinates } from '@hoverbook/core/geodesy';
import {
  keepPreviousData,
  type QueryStatus,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDependencies } from '../../platform/useDependencies';
import type { BoundingBox } from './bounding-box';
import type { Zone } from './zone';
import { checkZones, type ZoneReport } from './zone-check.service';
import { loadZones } from './zones.repository';

export type LoadStatus = 'loading' | 'error' | 'ready';

export const LOAD_STATUS_BY_QUERY_STATUS: Record<QueryStatus, LoadStatus> = {
  pending: 'loading',
  error: 'error',
  success: 'ready',
};

const QUERY_KEY_PREFIX = 'zones';

/** The repository caches the assets, and results share zone objects that must keep their identity. */
const ASSET_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0, structuralSharing: false };

/** Within this distance the previous report is the placeholder, so GPS updates cause no flicker. */
const PLACEHOLDER_RADIUS_M = 100;

export function useZoneReport(point: Coordinates | null): UseQueryResult<ZoneReport> {
  const { assets } = useDependencies();
  return useQuery<ZoneReport>({
    ...ASSET_QUERY_OPTIONS,
    queryKey: [QUERY_KEY_PREFIX, 'report', point?.lat, point?.lon],
    queryFn: point ? () => checkZones(assets, point) : skipToken,
    placeholderData: (report) =>
      report && point && calculateDistanceM(report.point, point) < PLACEHOLDER_RADIUS_M
        ? report
        : undefined,
  });
}

export function useZonesInBox(box: BoundingBox): UseQueryResult<Zone[]> {
  const { assets } = useDependencies();
  return useQuery({
    ...ASSET_QUERY_OPTIONS,
    queryKey: [QUERY_KEY_PREFIX, 'inBox', box],
    queryFn: () => loadZones(assets, box),
    placeholderData: keepPreviousData,
  });
}

/** Returns a function that reloads both the report and the zones that the map draws. */
export function useRetryZones(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] });
}

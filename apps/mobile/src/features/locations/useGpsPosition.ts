import { MINUTE_MS, SECOND_MS } from '@hoverbook/core/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { GpsFix } from '../../platform/gps';
import type { PermissionState } from '../../platform/permission-state';
import { useDependencies } from '../../platform/useDependencies';
import { suppressJitter } from './current-location.rules';

const FIX_TIMEOUT_MS = 20 * SECOND_MS;
const FIX_REFRESH_INTERVAL_MS = MINUTE_MS;

const PERMISSION_QUERY_KEY = ['gps', 'permission'];
const CURRENT_FIX_QUERY_KEY = ['gps', 'currentFix'];

interface GpsPosition {
  permission: PermissionState;
  /** The newest fix, of any age. `null` without the permission. */
  fix: GpsFix | null;
  /** `false` during the retries that follow a failure. */
  isLocating: boolean;
  /**
   * Prompts for the permission, or opens the system settings if it is blocked. Resolves to a new
   * fix, or to `null` if there is none. Never rejects.
   */
  requestFix: () => Promise<GpsFix | null>;
}

/** All callers share one position, which is polled while any of them passes `isTracking`. */
export function useGpsPosition({ isTracking }: { isTracking: boolean }): GpsPosition {
  const { gps, links } = useDependencies();
  const queryClient = useQueryClient();

  const permissionQuery = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    async queryFn() {
      const state = await gps.getPermission();
      return state === 'undetermined' ? gps.requestPermission() : state;
    },
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
  });
  const permission = permissionQuery.data ?? 'undetermined';
  const isGranted = permission === 'granted';

  const lastKnownFixQuery = useQuery({
    queryKey: ['gps', 'lastKnownFix'],
    queryFn: () => gps.getLastKnownFix(),
    enabled: isGranted && isTracking,
    staleTime: Infinity,
  });

  const currentFixQuery = useQuery({
    queryKey: CURRENT_FIX_QUERY_KEY,
    async queryFn(): Promise<GpsFix> {
      const fix = await gps.getCurrentFix(FIX_TIMEOUT_MS);
      return suppressJitter(queryClient.getQueryData<GpsFix>(CURRENT_FIX_QUERY_KEY), fix);
    },
    enabled: isGranted && isTracking,
    staleTime: FIX_REFRESH_INTERVAL_MS,
    refetchInterval: FIX_REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    retryOnMount: false,
  });

  async function requestFix(): Promise<GpsFix | null> {
    try {
      const state = await gps.requestPermission();
      queryClient.setQueryData(PERMISSION_QUERY_KEY, state);
      if (state === 'blocked' && permission === 'blocked') await links.openAppSettings();
      if (state !== 'granted') return null;
      const result = await currentFixQuery.refetch({ cancelRefetch: false, throwOnError: true });
      return result.data ?? null;
    } catch {
      return null;
    }
  }

  const hasLastRequestFailed = currentFixQuery.errorUpdatedAt > currentFixQuery.dataUpdatedAt;
  return {
    permission,
    fix: isGranted ? (currentFixQuery.data ?? lastKnownFixQuery.data ?? null) : null,
    isLocating: permissionQuery.isPending || (currentFixQuery.isFetching && !hasLastRequestFailed),
    requestFix,
  };
}

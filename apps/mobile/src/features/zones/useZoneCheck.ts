import type { Coordinates } from '@hoverbook/core/geodesy';
import { useMemo } from 'react';
import type { ZoneSnapshot } from '../flights/snapshot.schema';
import { createZoneSnapshot } from './zone-check.service';
import { LOAD_STATUS_BY_QUERY_STATUS, type LoadStatus, useZoneReport } from './zones.store';

interface ZoneCheck {
  status: LoadStatus;
  /** `null` unless `status` is `ready`. */
  snapshot: ZoneSnapshot | null;
  retry: () => void;
}

/** Works offline. The status stays `loading` while `point` is `null`. */
export function useZoneCheck(point: Coordinates | null): ZoneCheck {
  const { data: report, status, refetch } = useZoneReport(point);
  const snapshot = useMemo(() => (report ? createZoneSnapshot(report) : null), [report]);
  return { status: LOAD_STATUS_BY_QUERY_STATUS[status], snapshot, retry: () => void refetch() };
}

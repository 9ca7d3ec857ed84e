import { MINUTE_MS, toLocalDate } from '@hoverbook/core/time';
import { useMemo } from 'react';
import { getDeviceTimeZone } from './device-time-zone';
import { useNow } from './useNow';

/** Returns the device's calendar date as YYYY-MM-DD. */
export function useToday(): string {
  const nowMs = useNow(MINUTE_MS);
  return useMemo(() => toLocalDate(nowMs, getDeviceTimeZone()), [nowMs]);
}

import type { Coordinates } from '@hoverbook/core/geodesy';
import lookUpTimeZone from '@photostructure/tz-lookup';

/** Returns the IANA time zone at `coordinates`, without a network request. */
export function findTimeZone({ lat, lon }: Coordinates): string {
  return lookUpTimeZone(lat, lon);
}

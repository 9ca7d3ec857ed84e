import { calculateDistanceM, type Coordinates } from '@hoverbook/core/geodesy';
import type { Flight } from './flight.schema';

/** About the grid spacing of the forecast. */
const WEATHER_SNAPSHOT_RADIUS_M = 1500;
/** About the error of a GPS fix. */
const ZONE_SNAPSHOT_RADIUS_M = 25;

export type FlightSnapshots = Pick<Flight, 'weatherSnapshot' | 'zoneSnapshot'>;

/** Returns the snapshots of `flight`, with `null` for each one that does not describe `site`. */
export function selectSnapshotsForSite(flight: Flight, site: Coordinates): FlightSnapshots {
  const { lat, lon } = flight;
  const distanceM =
    lat === null || lon === null ? Infinity : calculateDistanceM({ lat, lon }, site);
  return {
    weatherSnapshot: distanceM <= WEATHER_SNAPSHOT_RADIUS_M ? flight.weatherSnapshot : null,
    zoneSnapshot: distanceM <= ZONE_SNAPSHOT_RADIUS_M ? flight.zoneSnapshot : null,
  };
}

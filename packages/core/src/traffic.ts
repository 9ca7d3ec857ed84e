import { z } from 'zod';
import type { Coordinates } from './geodesy';

export const TRAFFIC_RADIUS_M = 30_000;

const aircraftSchema = z.object({
  /** The transponder address, which identifies the aircraft across responses. */
  id: z.string(),
  /** The callsign, else the registration, else the transponder address. */
  callsign: z.string(),
  /** The ICAO type designator, such as A320. */
  typeCode: z.string().nullable(),
  kind: z.enum(['aeroplane', 'helicopter', 'glider', 'drone', 'surface', 'unknown']),
  lat: z.number(),
  lon: z.number(),
  /** Clockwise from true north. */
  headingDeg: z.number().nullable(),
  isOnGround: z.boolean(),
  /** Pressure altitude, not height above ground. `null` if unknown or on the ground. */
  altitudeFt: z.number().nullable(),
  /** GNSS altitude above the WGS84 ellipsoid. */
  geometricAltitudeFt: z.number().nullable(),
  speedKt: z.number().nullable(),
  verticalRateFpm: z.number().nullable(),
  /** Age when the response was sent. Add the time since it arrived; no clocks are compared. */
  positionAgeS: z.number(),
});

export const trafficResponseSchema = z.object({ aircraft: z.array(aircraftSchema) });

export type Aircraft = z.infer<typeof aircraftSchema>;

export interface TrafficSource {
  /**
   * Returns the aircraft detected within `TRAFFIC_RADIUS_M` of `center`, in no defined order.
   * Rejects when the feed is unavailable: an empty array always means that none was detected.
   */
  fetchAircraft(center: Coordinates, signal?: AbortSignal): Promise<Aircraft[]>;
}

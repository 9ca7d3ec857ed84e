import { SECOND_MS } from '@hoverbook/core/time';
import type { Aircraft } from '@hoverbook/core/traffic';
import { z } from 'zod';

// A malformed field becomes unknown, so that it does not hide its aircraft.
const optionalNumber = z.number().nullable().catch(null);
const optionalText = z.string().catch('');

const recordSchema = z.object({
  hex: z.string(),
  flight: optionalText,
  r: optionalText,
  t: optionalText,
  category: optionalText,
  lat: optionalNumber,
  lon: optionalNumber,
  alt_baro: z
    .union([z.number(), z.literal('ground')])
    .nullable()
    .catch(null),
  alt_geom: optionalNumber,
  gs: optionalNumber,
  track: optionalNumber,
  true_heading: optionalNumber,
  calc_track: optionalNumber,
  mag_heading: optionalNumber,
  baro_rate: optionalNumber,
  geom_rate: optionalNumber,
  seen_pos: optionalNumber,
});

const recordsSchema = z.union([
  z.object({ ac: z.array(recordSchema) }).transform(({ ac }) => ac),
  z.object({ aircraft: z.array(recordSchema) }).transform(({ aircraft }) => aircraft),
]);

/** `now` is in milliseconds in the v2 envelope, and in seconds in readsb's own. */
const feedTimeSchema = z
  .object({ now: z.number() })
  .transform(({ now }) => (now > 1e12 ? now : now * SECOND_MS));

/** Returns the instant that the position ages in `body` refer to, if the feed states it. */
export function findFeedTimeMs(body: unknown): number | undefined {
  return feedTimeSchema.safeParse(body).data;
}

function getAircraftKind(emitterCategory: string): Aircraft['kind'] {
  if (emitterCategory === 'A7') return 'helicopter';
  if (emitterCategory === 'B1') return 'glider';
  if (emitterCategory === 'B6') return 'drone';
  if (/^A[1-6]$/.test(emitterCategory)) return 'aeroplane';
  return /^C[1-5]$/.test(emitterCategory) ? 'surface' : 'unknown';
}

/** Returns the aircraft that have a position. Throws if `body` has no list of aircraft. */
export function parseReadsbResponse(body: unknown): Aircraft[] {
  return recordsSchema.parse(body).flatMap((record) => {
    if (record.lat === null || record.lon === null) return [];
    return {
      id: record.hex,
      callsign: record.flight.replace(/[\s@]/g, '') || record.r || record.hex.toUpperCase(),
      typeCode: record.t || null,
      kind: getAircraftKind(record.category),
      lat: record.lat,
      lon: record.lon,
      headingDeg: record.track ?? record.true_heading ?? record.calc_track ?? record.mag_heading,
      isOnGround: record.alt_baro === 'ground',
      altitudeFt: record.alt_baro === 'ground' ? null : record.alt_baro,
      geometricAltitudeFt: record.alt_geom,
      speedKt: record.gs,
      verticalRateFpm: record.baro_rate ?? record.geom_rate,
      positionAgeS: record.seen_pos ?? 0,
    };
  });
}

import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Aircraft } from '@hoverbook/core/traffic';
import { listSampleAircraft } from './sample-traffic';

const CATEGORY_BY_KIND = {
  aeroplane: 'A1',
  helicopter: 'A7',
  glider: 'B1',
  drone: 'B6',
  surface: 'C1',
  unknown: 'A0',
};

/** readsb omits an unknown value and pads the callsign. */
function createRecord(aircraft: Aircraft): object {
  return {
    hex: aircraft.id,
    flight: aircraft.callsign.padEnd(8),
    t: aircraft.typeCode ?? undefined,
    category: CATEGORY_BY_KIND[aircraft.kind],
    lat: aircraft.lat,
    lon: aircraft.lon,
    alt_baro: aircraft.isOnGround ? 'ground' : (aircraft.altitudeFt ?? undefined),
    gs: aircraft.speedKt ?? undefined,
    track: aircraft.headingDeg ?? undefined,
    baro_rate: aircraft.verticalRateFpm ?? undefined,
    seen_pos: aircraft.positionAgeS,
  };
}

/** Serves the sample aircraft at `/v2/point/{lat}/{lon}/{radius}`. */
export function handleFeedRequest(request: IncomingMessage, response: ServerResponse): void {
  const point = /^\/v2\/point\/([-\d.]+)\/([-\d.]+)\/\d+$/.exec(request.url ?? '');
  if (!point) {
    response.writeHead(404).end();
    return;
  }
  const now = Date.now();
  const aircraft = listSampleAircraft({ lat: Number(point[1]), lon: Number(point[2]) }, now);
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify({ ac: aircraft.map(createRecord), now }));
}

import { readFileSync } from 'node:fs';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Position } from '../../apps/mobile/src/features/zones/bounding-box';
import type { Territory } from '../../apps/mobile/src/features/zones/zone-index';
import { createArea } from './area-builder';
import { findCountryCode } from './countries';
import { polygonsSchema } from './geometry.schema';

/** Excludes Svalbard and the overseas territories, for which the app has no airfields. */
function isInEurope([lon, lat]: Position): boolean {
  return lon > -32 && lon < 35 && lat > 27 && lat < 72;
}

/** It reaches into the European extent, but borders none of the countries that have data. */
const GREENLAND_NUMERIC_CODE = 304;

/** Russia's outline crosses the antimeridian, and the app's geometry is planar. */
function unwrapLongitude([lon, lat]: Position): Position {
  return [lon < -160 ? lon + 360 : lon, lat];
}

/** Returns the land masses of Europe and its neighbours, accurate to about 2 km. */
export function readTerritories(): Territory[] {
  const topology: Topology<{ countries: GeometryCollection }> = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
  );
  return feature(topology, topology.objects.countries)
    .features.filter(({ id }) => Number(id) !== GREENLAND_NUMERIC_CODE)
    .flatMap(({ id, geometry }) =>
      polygonsSchema
        .parse(geometry)
        .filter(([outerRing]) => outerRing?.some(isInEurope))
        .map((polygon) => ({
          countryCode: findCountryCode(Number(id)),
          ...createArea([polygon.map((ring) => ring.map(unwrapLongitude))]),
        })),
    );
}

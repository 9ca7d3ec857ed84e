/**
 * Usage: npm run --silent inspect:zones -- LAT,LON ...
 *
 * Prints one JSON line for each point: the app's zone query, overhead zones included.
 */
import type { Coordinates } from '@hoverbook/core/geodesy';
import {
  checkZones,
  toRecordedRestriction,
} from '../apps/mobile/src/features/zones/zone-check.service';
import { buildAssets } from './reference-data/asset-builder';
import { createBuildOptions } from './reference-data/build-options';
import { createDirectoryAssets } from './reference-data/directory-assets';

const POINT_PATTERN = /^\s*([+-]?\d+(?:\.\d+)?)\s*,\s*([+-]?\d+(?:\.\d+)?)\s*$/;

function parsePoint(argument: string): Coordinates {
  const match = POINT_PATTERN.exec(argument);
  const lat = Number(match?.[1]);
  const lon = Number(match?.[2]);
  if (!match || Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new RangeError(
      `point "${argument}" is not LAT,LON with LAT in [-90, 90] and LON in [-180, 180]`,
    );
  }
  return { lat, lon };
}

async function inspectZones(pointArguments: readonly string[]): Promise<void> {
  if (pointArguments.length === 0)
    throw new Error('Usage: npm run --silent inspect:zones -- LAT,LON ...');
  const points = pointArguments.map(parsePoint);
  const options = createBuildOptions(process.env);
  await buildAssets(options);

  const assets = createDirectoryAssets(options.outputDirectory);
  for (const point of points) {
    const { restrictions, coverage } = await checkZones(assets, point);
    const { coveredTypes } = coverage;
    console.log(
      JSON.stringify({ restrictions: restrictions.map(toRecordedRestriction), coveredTypes }),
    );
  }
}

// `parseArgs` would read a negative latitude as an option.
inspectZones(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

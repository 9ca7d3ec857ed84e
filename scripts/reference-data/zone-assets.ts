import { listCellKeys } from '../../apps/mobile/src/features/zones/bounding-box';
import {
  type CountryCoverage,
  getZoneFileName,
  type ReferenceSource,
  ZONE_INDEX_FILE_NAME,
  type ZoneIndex,
} from '../../apps/mobile/src/features/zones/zone-index';
import { mergeAirfields, readAirfields } from './airfields';
import { COUNTRY_CODES, type CountryCode } from './countries';
import type { Manifest, ZoneSource } from './source';
import { readTerritories } from './territories';
import type { ZoneDataset } from './zone-dataset';

function describeCoverage(
  countryCode: CountryCode,
  includedSources: readonly ZoneSource[],
  manifest: Manifest,
): CountryCoverage {
  const mapSource = manifest.zoneSources.find(
    (source) => source.countryCode === countryCode && source.officialMap,
  );
  const [oldestDate] = includedSources.map((source) => source.dataDate).sort();
  return {
    boundaryTypes: [...new Set(includedSources.flatMap((source) => source.boundaryTypes))],
    dataDate: oldestDate ?? manifest.packageSources.airfields.dataDate,
    caveats: includedSources.flatMap((source) => source.caveat ?? []),
    officialMap: mapSource?.officialMap ?? null,
  };
}

/** Returns the content of every country's asset and of the index, by file name. */
export async function createZoneAssets(
  manifest: Manifest,
  datasets: readonly ZoneDataset[],
  sources: ReferenceSource[],
): Promise<Record<string, unknown>> {
  const airfields = await readAirfields(manifest.packageSources.airfields.id);
  const index: ZoneIndex = {
    sources,
    coverageByCountry: {},
    countryCodesByCell: {},
    territories: readTerritories(),
  };
  const contentByFileName: Record<string, unknown> = {};

  for (const countryCode of COUNTRY_CODES) {
    const countryDatasets = datasets.filter(({ source }) => source.countryCode === countryCode);
    const zones = mergeAirfields(
      countryDatasets.flatMap((dataset) => dataset.zones),
      airfields.filter((airfield) => airfield.countryCode === countryCode).map(({ zone }) => zone),
    );
    contentByFileName[getZoneFileName(countryCode)] = zones;

    const includedSources = countryDatasets.map((dataset) => dataset.source);
    index.coverageByCountry[countryCode] = describeCoverage(countryCode, includedSources, manifest);
    for (const cellKey of new Set(zones.flatMap((zone) => listCellKeys(zone.box)))) {
      (index.countryCodesByCell[cellKey] ??= []).push(countryCode);
    }
  }
  return { ...contentByFileName, [ZONE_INDEX_FILE_NAME]: index };
}

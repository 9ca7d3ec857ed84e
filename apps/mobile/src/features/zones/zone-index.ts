import type { ZoneType } from '@hoverbook/core/zone-type';
import type { Language } from '../../i18n/language';
import type { Area } from './zone';

export interface ReferenceSource {
  id: string;
  title: Record<Language, string>;
  publisher: string;
  licence: Record<Language, string>;
  attribution: string;
  websiteUrl: string;
  /** YYYY-MM-DD */
  dataDate: string;
  /** `false` if the source was unavailable to the build. */
  isIncluded: boolean;
}

export interface CountryCoverage {
  /** Types whose official boundaries are in the data for the whole country. */
  boundaryTypes: ZoneType[];
  /** YYYY-MM-DD of the country's oldest source. */
  dataDate: string;
  /** Known gaps within `boundaryTypes`, in the pilot's words. */
  caveats: Record<Language, string>[];
  officialMap: { name: string; url: string } | null;
}

/** One land mass of a country. `countryCode` is `null` for a country without any zone data. */
export interface Territory extends Area {
  countryCode: string | null;
}

/** Describes the per-country zone assets, so that a query loads only those that it needs. */
export interface ZoneIndex {
  sources: ReferenceSource[];
  coverageByCountry: Record<string, CountryCoverage>;
  /** The countries that have a zone in each cell of `listCellKeys`. */
  countryCodesByCell: Record<string, string[]>;
  territories: Territory[];
}

export const ZONE_INDEX_FILE_NAME = 'zone-index.bin';

/** The asset holds a JSON array of `Zone`. */
export function getZoneFileName(countryCode: string): string {
  return `zones-${countryCode}.bin`;
}

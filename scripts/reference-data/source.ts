import type { ZoneType } from '@hoverbook/core/zone-type';
import type { ActId } from '../../apps/mobile/src/features/glossary/legal-acts';
import type { BoundingBox } from '../../apps/mobile/src/features/zones/bounding-box';
import type { ZoneKind } from '../../apps/mobile/src/features/zones/zone';
import type {
  CountryCoverage,
  ReferenceSource,
} from '../../apps/mobile/src/features/zones/zone-index';
import type { CountryCode } from './countries';

/** `dataDate` applies unless the file states its own date. */
export type SourceCredit = Omit<ReferenceSource, 'isIncluded'>;

export interface SourceFile {
  id: string;
  /** Relative to REFERENCE_DATA_DIR or to the download cache. */
  filePath: string;
  downloadUrl: string;
  /** The expected digest of the download, for a URL whose content is pinned. */
  sha256?: string;
}

export interface GeoJsonFormat {
  name: 'geojson';
  nameProperty: string;
  codeProperty: string;
  /** Without it, every feature has the empty category. */
  categoryProperty?: string;
  /** The CRS of a projected ZIP entry that declares none, by the end of its base name. */
  epsgCodeByEntrySuffix?: Record<string, number>;
}

/** A category that is not listed becomes the kind `unclassified`, of type `restricted`. */
export interface CategoryMapping {
  kindByCategory: Record<string, ZoneKind>;
  /** Takes precedence, for a kind that only the zone's name reveals. */
  kindByNamePrefix?: Record<string, ZoneKind>;
  /** Country-wide notices. They are omitted while their restriction is NO_RESTRICTION. */
  noticeCategories?: string[];
}

export interface ZoneSource extends SourceCredit, SourceFile {
  countryCode: CountryCode;
  /** The country with its waters and airspace. A position outside it fails the source. */
  bounds: BoundingBox;
  format: { name: 'ed318' } | { name: 'enaire' } | GeoJsonFormat;
  categories: CategoryMapping;
  /** The types that the source covers for the whole country. */
  boundaryTypes: readonly ZoneType[];
  caveat?: CountryCoverage['caveats'][number];
  officialMap?: NonNullable<CountryCoverage['officialMap']>;
}

export interface ActFile extends SourceFile {
  id: ActId;
}

export interface LegalSource extends SourceCredit {
  acts: ActFile[];
}

export interface Manifest {
  zoneSources: ZoneSource[];
  legalSources: LegalSource[];
  /** Data that comes from npm packages and is therefore always available. */
  packageSources: Record<'airfields' | 'towns' | 'borders', SourceCredit>;
}

export function listSourceFiles({ zoneSources, legalSources }: Manifest): SourceFile[] {
  return [...zoneSources, ...legalSources.flatMap((source) => source.acts)];
}

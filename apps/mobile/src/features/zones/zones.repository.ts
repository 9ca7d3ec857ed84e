import type { AssetLoader } from '../../platform/asset-loader';
import { type BoundingBox, listCellKeys } from './bounding-box';
import { BoxIndex } from './box-index';
import type { Zone } from './zone';
import { getZoneFileName, ZONE_INDEX_FILE_NAME, type ZoneIndex } from './zone-index';

export type TextAssets = Pick<AssetLoader, 'readText'>;

type AssetReader<Content> = (assets: TextAssets, fileName: string) => Promise<Content>;

/**
 * Returns a reader that parses each file once per loader. A failed read is not cached. The
 * reference data build has validated the content.
 */
function createCachedReader<Content>(parse: (text: string) => Content): AssetReader<Content> {
  const cacheByLoader = new WeakMap<TextAssets, Map<string, Promise<Content>>>();
  return (assets, fileName) => {
    const cache = cacheByLoader.get(assets) ?? new Map<string, Promise<Content>>();
    cacheByLoader.set(assets, cache);
    let content = cache.get(fileName);
    if (!content) {
      content = assets.readText(`reference-data/${fileName}`).then(parse);
      content.catch(() => cache.delete(fileName));
      cache.set(fileName, content);
    }
    return content;
  };
}

const readIndexFile = createCachedReader<ZoneIndex>(JSON.parse);
const readZoneFile = createCachedReader((text) => new BoxIndex<Zone>(JSON.parse(text)));

export function loadZoneIndex(assets: TextAssets): Promise<ZoneIndex> {
  return readIndexFile(assets, ZONE_INDEX_FILE_NAME);
}

/** Returns the zones whose box intersects `area`. Only the countries around `area` are read. */
export async function loadZones(assets: TextAssets, area: BoundingBox): Promise<Zone[]> {
  const { countryCodesByCell } = await loadZoneIndex(assets);
  const countryCodes = new Set(listCellKeys(area).flatMap((key) => countryCodesByCell[key] ?? []));
  const zonesByCountry = await Promise.all(
    [...countryCodes].map((countryCode) => readZoneFile(assets, getZoneFileName(countryCode))),
  );
  return zonesByCountry.flatMap((zones) => zones.findItems(area));
}

import type { TownRow } from '@hoverbook/core/reference-asset';
import { type ColorScheme, fontFamilies } from '@hoverbook/ui';
import type { GeoJSONSource, Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { webAssetLoader } from './web-files';

const PALETTE_BY_SCHEME = {
  light: {
    ground: '#EBEFE8',
    minorLine: '#F1F4EF',
    majorLine: '#FAFBF9',
    town: '#DFE3DC',
    label: '#667064',
  },
  dark: {
    ground: '#14171C',
    minorLine: '#181C22',
    majorLine: '#20252D',
    town: '#1F242C',
    label: '#8791A0',
  },
};
const GRID_SIZE_PX = 256;
const GRID_CELL_PX = 64;
const MAX_TOWN_COUNT = 24;

let townRowsPromise: Promise<TownRow[]> | undefined;

/** A grid with the bundled towns. It draws no invented roads, rivers or terrain. */
export function createGroundStyle(scheme: ColorScheme): StyleSpecification {
  const palette = PALETTE_BY_SCHEME[scheme];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: { towns: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } } },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': palette.ground } },
      {
        id: 'town-discs',
        type: 'circle',
        source: 'towns',
        paint: {
          'circle-color': palette.town,
          'circle-radius': ['*', 2.4, ['^', ['get', 'population'], 0.22]],
        },
      },
      {
        id: 'town-names',
        type: 'symbol',
        source: 'towns',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [fontFamilies.regular],
          'text-size': 11,
          'text-padding': 14,
        },
        paint: { 'text-color': palette.label },
      },
    ],
  };
}

export function addGroundGrid(map: MapLibreMap, scheme: ColorScheme): void {
  const context = new OffscreenCanvas(GRID_SIZE_PX, GRID_SIZE_PX).getContext('2d');
  if (!context) return;
  const { minorLine, majorLine } = PALETTE_BY_SCHEME[scheme];
  for (let offset = GRID_SIZE_PX - GRID_CELL_PX; offset >= 0; offset -= GRID_CELL_PX) {
    context.fillStyle = offset === 0 ? majorLine : minorLine;
    context.fillRect(offset, 0, 3, GRID_SIZE_PX);
    context.fillRect(0, offset, GRID_SIZE_PX, 3);
  }
  map.addImage('grid', context.getImageData(0, 0, GRID_SIZE_PX, GRID_SIZE_PX), { pixelRatio: 2 });
  map.addLayer(
    { id: 'grid', type: 'background', paint: { 'background-pattern': 'grid' } },
    'town-discs',
  );
}

export async function showVisibleTowns(map: MapLibreMap): Promise<void> {
  const bounds = map.getBounds();
  const source = map.getSource<GeoJSONSource>('towns');
  townRowsPromise ??= webAssetLoader.readText('reference-data/towns.bin').then(JSON.parse);
  const visibleRows = (await townRowsPromise).filter(([, , lat, lon]) =>
    bounds.contains([lon, lat]),
  );
  if (!map.getCanvas().isConnected) return;
  source?.setData({
    type: 'FeatureCollection',
    features: visibleRows.slice(0, MAX_TOWN_COUNT).map(([name, , lat, lon, population]) => ({
      type: 'Feature',
      properties: { name, population },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  });
}

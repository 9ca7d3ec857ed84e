import type { TownRow } from '@hoverbook/core/reference-asset';
import { type ColorScheme, fontFamilies } from '@hoverbook/ui';
import type {
  ExpressionSpecification,
  GeoJSONSource,
  Map as MapLibreMap,
  StyleSpecification,
} from 'maplibre-gl';
import { webAssetLoader } from './web-files';

const PALETTE_BY_SCHEME = {
  light: {
    ground: '#EDF0EA',
    cell: '#DFE9D8',
    line: '#F7F9F5',
    town: '#DFE3DC',
    label: '#667064',
  },
  dark: {
    ground: '#14171C',
    cell: '#18211D',
    line: '#1D2229',
    town: '#1F242C',
    label: '#8791A0',
  },
};
const GRID_SIZE_PX = 512;
const GRID_CELL_PX = 64;
const MAX_TOWN_COUNT = 16;
const TOWN_SIZE: ExpressionSpecification = ['^', ['get', 'population'], 0.22];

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
          'circle-opacity': 0.8,
          'circle-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            8,
            ['*', 1.4, TOWN_SIZE],
            14,
            ['*', 24, TOWN_SIZE],
          ],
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
  const { cell, line } = PALETTE_BY_SCHEME[scheme];
  for (let x = 0; x < GRID_SIZE_PX; x += GRID_CELL_PX) {
    for (let y = 0; y < GRID_SIZE_PX; y += GRID_CELL_PX) {
      // A pseudorandom tint per cell makes panning visible where there is no town.
      context.globalAlpha = Math.abs((Math.sin(x * 12.9 + y * 78.2) * 437) % 1) ** 3;
      context.fillStyle = cell;
      context.fillRect(x, y, GRID_CELL_PX, GRID_CELL_PX);
      context.globalAlpha = 1;
      context.fillStyle = line;
      context.fillRect(x, y, GRID_CELL_PX, 1);
      context.fillRect(x, y, 1, GRID_CELL_PX);
    }
  }
  map.addImage('grid', context.getImageData(0, 0, GRID_SIZE_PX, GRID_SIZE_PX), { pixelRatio: 1.5 });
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

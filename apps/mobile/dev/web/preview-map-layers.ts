import type {
  FillLayerSpecification,
  GeoJSONSource,
  LineLayerSpecification,
  Map as MapLibreMap,
} from 'maplibre-gl';
import { DASH_PATTERN } from '../../src/platform/map-geometry';
import type { MapLayer } from '../../src/platform/map-view';

type StyleLayer = FillLayerSpecification | LineLayerSpecification;

function getSourceId(layer: MapLayer): string {
  return `app-${layer.id}`;
}

function toStyleLayers(layer: MapLayer): StyleLayer[] {
  const source = getSourceId(layer);
  const createLine = (part: string, paint: LineLayerSpecification['paint']): StyleLayer => ({
    id: `${source}-${part}`,
    type: 'line',
    source,
    layout: { 'line-join': 'round', 'line-cap': paint?.['line-dasharray'] ? 'butt' : 'round' },
    paint,
  });

  if (layer.kind === 'progress-line') {
    const { color, width, progress, progressColor } = layer;
    return [
      createLine('base', { 'line-color': color, 'line-width': width }),
      createLine('progress', {
        'line-gradient': ['step', ['line-progress'], progressColor, progress, 'transparent'],
        'line-width': width,
      }),
    ];
  }

  const stroke = {
    'line-color': layer.color,
    ...(layer.isDashed && { 'line-dasharray': DASH_PATTERN }),
  };
  if (layer.kind === 'line') return [createLine('line', { ...stroke, 'line-width': layer.width })];
  return [
    {
      id: `${source}-fill`,
      type: 'fill',
      source,
      paint: { 'fill-color': layer.color, 'fill-opacity': layer.fillOpacity },
    },
    createLine('outline', { ...stroke, 'line-width': layer.outlineWidth }),
  ];
}

function addLayer(map: MapLibreMap, layer: MapLayer): void {
  map.addSource(getSourceId(layer), {
    type: 'geojson',
    data: layer.data,
    lineMetrics: layer.kind === 'progress-line',
  });
  for (const styleLayer of toStyleLayers(layer)) map.addLayer(styleLayer);
}

function updateLayer(map: MapLibreMap, previousLayer: MapLayer, layer: MapLayer): void {
  if (previousLayer.data !== layer.data) {
    map.getSource<GeoJSONSource>(getSourceId(layer))?.setData(layer.data);
  }
  for (const { id, paint = {} } of toStyleLayers(layer)) {
    for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
    map.moveLayer(id);
  }
}

function removeLayer(map: MapLibreMap, layer: MapLayer): void {
  for (const { id } of toStyleLayers(layer)) map.removeLayer(id);
  map.removeSource(getSourceId(layer));
}

export function syncLayers(
  map: MapLibreMap,
  previousLayers: readonly MapLayer[],
  layers: readonly MapLayer[],
): void {
  for (const previousLayer of previousLayers) {
    if (!layers.some(({ id }) => id === previousLayer.id)) removeLayer(map, previousLayer);
  }
  for (const layer of layers) {
    const previousLayer = previousLayers.find(({ id }) => id === layer.id);
    if (previousLayer) updateLayer(map, previousLayer, layer);
    else addLayer(map, layer);
  }
}

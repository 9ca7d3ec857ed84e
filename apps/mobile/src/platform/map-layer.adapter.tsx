import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import { createContext, type ReactNode, use } from 'react';
import { DASH_PATTERN } from './map-geometry';
import type { MapLayer } from './map-view';

interface MapboxLayerProps {
  layer: MapLayer;
  /** Mapbox otherwise draws a layer that is added later above all others. */
  previousLayerId: string | undefined;
}

const ROUND_LINE = { lineCap: 'round', lineJoin: 'round' } as const;

const LayerContext = createContext<MapboxLayerProps | null>(null);

/** The prefix prevents a collision with the ids of the base style. */
function getStyleId(layerId: string, part: 'source' | 'base' | 'line'): string {
  return `app-${layerId}-${part}`;
}

function StyleLayers(): ReactNode {
  const props = use(LayerContext);
  if (!props) return null;
  const { layer, previousLayerId } = props;
  const sourceID = getStyleId(layer.id, 'source');
  const aboveLayerID = previousLayerId && getStyleId(previousLayerId, 'line');
  const baseProps = { id: getStyleId(layer.id, 'base'), sourceID, aboveLayerID };
  const lineProps = { id: getStyleId(layer.id, 'line'), sourceID, aboveLayerID: baseProps.id };

  if (layer.kind === 'progress-line') {
    const lineStyle = { ...ROUND_LINE, lineWidth: layer.width };
    const lineTrimOffset = [Math.min(1, Math.max(0, layer.progress)), 1];
    return (
      <>
        <LineLayer {...baseProps} style={{ ...lineStyle, lineColor: layer.color }} />
        <LineLayer
          {...lineProps}
          style={{ ...lineStyle, lineColor: layer.progressColor, lineTrimOffset }}
        />
      </>
    );
  }

  const lineStyle = {
    lineColor: layer.color,
    ...(layer.isDashed ? { lineDasharray: DASH_PATTERN } : ROUND_LINE),
  };
  if (layer.kind === 'line') {
    return (
      <LineLayer
        {...lineProps}
        aboveLayerID={aboveLayerID}
        style={{ ...lineStyle, lineWidth: layer.width }}
      />
    );
  }
  return (
    <>
      <FillLayer
        {...baseProps}
        style={{ fillColor: layer.color, fillOpacity: layer.fillOpacity }}
      />
      <LineLayer {...lineProps} style={{ ...lineStyle, lineWidth: layer.outlineWidth }} />
    </>
  );
}

/**
 * ShapeSource serializes its shape on every render. With a constant child that reads the paint
 * values from a context, it renders only when the shape changes.
 */
const STYLE_LAYERS = <StyleLayers />;

export function MapboxLayer(props: MapboxLayerProps): ReactNode {
  const { id, data, kind } = props.layer;
  return (
    <LayerContext value={props}>
      <ShapeSource
        id={getStyleId(id, 'source')}
        shape={data}
        lineMetrics={kind === 'progress-line'}
      >
        {STYLE_LAYERS}
      </ShapeSource>
    </LayerContext>
  );
}

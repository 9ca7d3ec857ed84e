import { type Coordinates, METRES_PER_DEGREE } from '@hoverbook/core/geodesy';
import { TRAFFIC_RADIUS_M } from '@hoverbook/core/traffic';

const CELL_SIZE_DEG = 0.25;
const MAX_DISTANCE_TO_CELL_CENTER_M = CELL_SIZE_DEG * METRES_PER_DEGREE * Math.SQRT1_2;
/** The app rounds the position that it sends to 0.01°. */
const POSITION_ROUNDING_MARGIN_M = 1000;

export const RESPONSE_RADIUS_M = TRAFFIC_RADIUS_M + POSITION_ROUNDING_MARGIN_M;
/** Around the centre of a cell, it covers `RESPONSE_RADIUS_M` around every point of the cell. */
export const CELL_QUERY_RADIUS_M = RESPONSE_RADIUS_M + MAX_DISTANCE_TO_CELL_CENTER_M;

export interface GridCell {
  key: string;
  center: Coordinates;
}

export function findGridCell(position: Coordinates): GridCell {
  const lat = Math.round(position.lat / CELL_SIZE_DEG) * CELL_SIZE_DEG;
  const lon = Math.round(position.lon / CELL_SIZE_DEG) * CELL_SIZE_DEG;
  return { key: `${lat},${lon}`, center: { lat, lon } };
}

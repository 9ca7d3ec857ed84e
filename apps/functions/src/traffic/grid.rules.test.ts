import { calculateDistanceM } from '@hoverbook/core/geodesy';
import { assert, integer, property } from 'fast-check';
import { CELL_QUERY_RADIUS_M, findGridCell, RESPONSE_RADIUS_M } from './grid.rules';

it('queries a circle that contains the response radius of every point in the cell', () => {
  assert(
    property(
      integer({ min: -9000, max: 9000 }),
      integer({ min: -18_000, max: 18_000 }),
      (latCentidegrees, lonCentidegrees) => {
        const position = { lat: latCentidegrees / 100, lon: lonCentidegrees / 100 };
        const offsetM = calculateDistanceM(position, findGridCell(position).center);
        expect(offsetM + RESPONSE_RADIUS_M).toBeLessThanOrEqual(CELL_QUERY_RADIUS_M);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

import { calculateDistanceM } from '@hoverbook/core/geodesy';
import { assert, integer, property } from 'fast-check';
import { CELL_QUERY_RADIUS_M, findGridCell, RESPONSE_RADIUS_M } from './grid.rules';
import { TrafficCache } from './traffic-cache';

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

it('evicts the least recently used of more than 500 cells', async () => {
  const fetchFeed = jest.fn(async () => []);
  const cache = new TrafficCache(fetchFeed, () => 0);
  for (let index = 0; index <= 500; index += 1) await cache.getAircraft({ lat: 0, lon: index / 4 });

  await cache.getAircraft({ lat: 0, lon: 0 });

  expect(fetchFeed).toHaveBeenCalledTimes(502);
});

import { TrafficCache } from './traffic-cache';

it('evicts the least recently used of more than 500 cells', async () => {
  const fetchFeed = jest.fn(async () => []);
  const cache = new TrafficCache(fetchFeed, () => 0);
  for (let index = 0; index <= 500; index += 1) await cache.getAircraft({ lat: 0, lon: index / 4 });

  await cache.getAircraft({ lat: 0, lon: 0 });

  expect(fetchFeed).toHaveBeenCalledTimes(502);
});

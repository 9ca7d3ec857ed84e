import { listSampleAircraft } from '../../../../functions/dev/sample-traffic';
import { startLoopbackServer } from '../../../test/loopback-server';
import { createTrafficClient } from './traffic.client';

const CENTER = { lat: 40.41683, lon: -3.70379 };

async function fetchFromProxy(status, body, requestedUrls = []) {
  const proxy = await startLoopbackServer((request, response) => {
    requestedUrls.push(request.url);
    response.writeHead(status).end(JSON.stringify(body));
  });
  return createTrafficClient(proxy.baseUrl).fetchAircraft(CENTER).finally(proxy.close);
}

describe('the traffic client', () => {
  it('sends a position rounded to about 1 km', async () => {
    const requestedUrls = [];

    await fetchFromProxy(200, { aircraft: [] }, requestedUrls);

    expect(requestedUrls).toEqual(['/?lat=40.42&lon=-3.70']);
  });

  it('keeps the aircraft within 30 km', async () => {
    const aircraft = { ...listSampleAircraft(CENTER, 0)[0], lon: CENTER.lon };
    const insideAircraft = { ...aircraft, lat: 40.68 };
    const outsideAircraft = { ...aircraft, lat: 40.694 };

    expect(await fetchFromProxy(200, { aircraft: [insideAircraft, outsideAircraft] })).toEqual([
      insideAircraft,
    ]);
  });

  it.each([
    [503, { error: 'unavailable' }],
    [200, '<html>Wi-Fi login</html>'],
  ])('rejects status %i with body %j', async (status, body) => {
    await expect(fetchFromProxy(status, body)).rejects.toThrow();
  });

  it('rejects without a proxy URL', async () => {
    await expect(createTrafficClient(null).fetchAircraft(CENTER)).rejects.toThrow(
      'proxyUrl is not set',
    );
  });
});

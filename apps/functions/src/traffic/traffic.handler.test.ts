import axios from 'axios';
import { startLoopbackServer } from '../../../mobile/test/loopback-server';
import { createTrafficHandler } from './traffic.handler';

jest.mock('firebase-functions/logger');

const NEAR_RECORD = { hex: 'near', lat: 40.45, lon: -3.6, seen_pos: 2 };
const FAR_RECORD = { hex: 'far', lat: 40.85, lon: -3.7, seen_pos: 2 };

let nowMs;
let feedTimeoutMs;
let handleFeedRequest;
let feed;
let proxy;

function setFeedResponse(status, body = '<html>', headers = {}) {
  handleFeedRequest.mockImplementation((_request, response) =>
    response.writeHead(status, headers).end(body),
  );
}

function requestTraffic(query = 'lat=40.42&lon=-3.70', config = {}) {
  return axios.request({ url: `${proxy.baseUrl}/?${query}`, validateStatus: null, ...config });
}

async function countFeedRequestsAfter(...requestTimesMs) {
  for (const timeMs of requestTimesMs) {
    nowMs = timeMs;
    await requestTraffic();
  }
  return handleFeedRequest.mock.calls.length;
}

beforeEach(async () => {
  nowMs = 0;
  feedTimeoutMs = 60_000;
  handleFeedRequest = jest.fn();
  setFeedResponse(200, JSON.stringify({ ac: [NEAR_RECORD, FAR_RECORD] }));
  feed = await startLoopbackServer(handleFeedRequest);
  const getSettings = () => ({
    urlTemplate: `${feed.baseUrl}/v2/point/{lat}/{lon}/{radius}`,
    contact: 'contact@example.com',
    timeoutMs: feedTimeoutMs,
  });
  proxy = await startLoopbackServer(createTrafficHandler(getSettings, () => nowMs));
});

afterEach(() => Promise.all([feed.close(), proxy.close()]));

describe('the traffic proxy', () => {
  it('returns only the aircraft near the caller', async () => {
    expect((await requestTraffic()).data).toMatchObject({ aircraft: [{ id: 'near' }] });
  });

  it('queries the centre of the cell with a whole radius and an identifying User-Agent', async () => {
    await requestTraffic();

    const [{ url, headers }] = handleFeedRequest.mock.calls[0];
    expect([url, headers['user-agent']]).toEqual([
      '/v2/point/40.5/-3.75/28',
      'Hoverbook/1.0 (+contact@example.com)',
    ]);
  });

  it('makes one feed request for 200 concurrent requests in one cell', async () => {
    const responses = await Promise.all(
      Array.from({ length: 200 }, (_value, index) =>
        requestTraffic(`lat=${40.4 + index / 1000}&lon=-3.7`),
      ),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(200).fill(200));
    expect(handleFeedRequest).toHaveBeenCalledTimes(1);
  });

  it('caches a cell for 5 s', async () => {
    expect(await countFeedRequestsAfter(0, 4999)).toBe(1);
    expect(await countFeedRequestsAfter(5000)).toBe(2);
  });

  it('adds the time in the cache to the age of a position', async () => {
    await requestTraffic();
    nowMs = 3000;

    expect((await requestTraffic()).data.aircraft[0].positionAgeS).toBe(5);
  });

  it.each([
    '',
    'lat=40',
    'lat=&lon=',
    'lat=91&lon=0',
    'lat=0&lon=181',
    'lat=NaN&lon=0',
    'lat=1/../x&lon=0',
  ])('rejects the query "%s"', async (query) => {
    expect((await requestTraffic(query)).status).toBe(400);
  });

  it('rejects a POST', async () => {
    expect((await requestTraffic(undefined, { method: 'POST' })).status).toBe(405);
  });

  it('limits a caller to ten cells, whatever address the caller claims', async () => {
    const statuses = [];
    for (let index = 0; index <= 10; index += 1) {
      const headers = { 'X-Forwarded-For': `198.51.100.${index}, 192.0.2.1` };
      statuses.push((await requestTraffic(`lat=${index}&lon=0`, { headers })).status);
    }

    expect(statuses).toEqual([...Array(10).fill(200), 429]);
  });
});

describe('the traffic proxy with a failing feed', () => {
  it.each([
    [500, '<html>'],
    [200, '<html>'],
    [200, '{"msg":"error"}'],
  ])('reports status %i with body %s as unavailable, not as empty', async (status, body) => {
    setFeedResponse(status, body);

    expect((await requestTraffic()).status).toBe(503);
  });

  it.each([1_800_000_000_000, 1_800_000_000])(
    'responds with 503 to the stale feed timestamp %i',
    async (now) => {
      setFeedResponse(200, JSON.stringify({ ac: [], now }));
      nowMs = 1_800_000_061_000;

      expect((await requestTraffic()).status).toBe(503);
    },
  );

  it('adds the delay of the feed to the age of a position', async () => {
    setFeedResponse(200, JSON.stringify({ ac: [NEAR_RECORD], now: 1_800_000_000 }));
    nowMs = 1_800_000_020_000;

    expect((await requestTraffic()).data.aircraft[0].positionAgeS).toBe(22);
  });

  it('responds with 503 after the feed timeout', async () => {
    feedTimeoutMs = 20;
    handleFeedRequest.mockImplementation(() => undefined);

    expect((await requestTraffic()).status).toBe(503);
  });

  it('does not serve an expired entry', async () => {
    await requestTraffic();
    setFeedResponse(500);
    nowMs = 5000;

    expect((await requestTraffic()).status).toBe(503);
  });

  it('doubles the backoff after each 429', async () => {
    setFeedResponse(429);

    expect(await countFeedRequestsAfter(0, 9999)).toBe(1);
    expect(await countFeedRequestsAfter(10_000, 29_999)).toBe(2);
    expect(await countFeedRequestsAfter(30_000)).toBe(3);
  });

  it('applies the backoff to every cell', async () => {
    setFeedResponse(429);
    await requestTraffic('lat=0&lon=0');

    expect(await countFeedRequestsAfter(1)).toBe(1);
  });

  it('honours Retry-After', async () => {
    setFeedResponse(429, '', { 'Retry-After': '45' });

    expect(await countFeedRequestsAfter(0, 44_999)).toBe(1);
  });

  it('recovers after the backoff', async () => {
    setFeedResponse(429);
    await requestTraffic();
    setFeedResponse(200, '{"ac":[]}');
    nowMs = 10_000;

    expect((await requestTraffic()).data).toEqual({ aircraft: [] });
  });

  it('backs off for an hour after a 403', async () => {
    setFeedResponse(403);

    expect(await countFeedRequestsAfter(0, 10_000, 3_599_999)).toBe(1);
  });
});

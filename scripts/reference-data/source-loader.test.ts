import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startLoopbackServer } from '../../apps/mobile/test/loopback-server';
import { createSquare } from '../../apps/mobile/test/zone-builders';
import {
  buildEd318Feature,
  buildEnaireFeature,
  buildMitecoFeature,
  buildZepaFeature,
  createZip,
  encodeFeatures,
  getZoneSource,
} from './test/published-files';
import { createSourceLoader } from './source-loader';
import { parseZoneDataset } from './zone-dataset';

const ANAC_FILE = encodeFeatures([buildEd318Feature()]);

let server;
let inputDirectory;
let handleRequest;

beforeEach(async () => {
  handleRequest = jest.fn();
  server = await startLoopbackServer((_request, response) => handleRequest(response));
  inputDirectory = mkdtempSync(path.join(tmpdir(), 'reference-cache-'));
});

afterEach(async () => {
  await server.close();
  rmSync(inputDirectory, { recursive: true });
});

const serveBody = (body) => handleRequest.mockImplementation((response) => response.end(body));

async function loadSource(
  sourceId,
  { sha256 = undefined, isOffline = false, ...downloadOptions } = {},
) {
  const source = { ...getZoneSource(sourceId), downloadUrl: server.baseUrl, sha256 };
  const download = {
    idleTimeoutMs: 30_000,
    totalTimeoutMs: 60_000,
    reportProgress: () => {},
    ...downloadOptions,
  };
  const loader = await createSourceLoader([source], {
    inputDirectory,
    download: isOffline ? null : download,
  });
  const dataset = await loader.parseFile(source, (bytes) => parseZoneDataset(bytes, source));
  return { dataset, reason: loader.failures[0]?.reason };
}

it("reads ENAIRE's ZIP archive", async () => {
  serveBody(createZip({ 'ZGUAS_Aero.json': encodeFeatures([buildEnaireFeature()]) }));

  expect((await loadSource('enaire')).dataset.zones).toMatchObject([{ code: 'LEXX' }]);
});

it.each([
  ['declared', { crs: { properties: { name: 'urn:ogc:def:crs:EPSG::25830' } } }, 'Enp.geojson', -3],
  ['undeclared mainland', {}, 'Enp2025_p.json', -3],
  ['undeclared Canary Islands', {}, 'Enp2025_c.json', -15],
])(
  "reprojects %s UTM coordinates in MITECO's ZIP archive",
  async (_, members, entryName, centralMeridian) => {
    const feature = buildMitecoFeature(createSquare(500_000, 4_427_757, 1000));
    serveBody(createZip({ [entryName]: encodeFeatures([feature], members) }));

    const { dataset } = await loadSource('miteco');

    expect(dataset.zones[0].box).toMatchObject({ west: centralMeridian, south: 40 });
  },
);

it('reads every JSON file of a ZIP archive', async () => {
  const file = encodeFeatures([buildMitecoFeature(createSquare(-4, 40, 0.1))]);
  serveBody(createZip({ 'north.geojson': file, 'south.geojson': file }));

  expect((await loadSource('miteco')).dataset.zones).toHaveLength(2);
});

it('reads a WFS response and its date', async () => {
  const members = {
    numberMatched: 1,
    timeStamp: '2027-01-05T10:00:00.000Z',
    crs: { properties: { name: 'urn:ogc:def:crs:EPSG::4326' } },
  };
  serveBody(encodeFeatures([buildZepaFeature(createSquare(-4, 40, 0.1))], members));

  expect((await loadSource('madrid-zepa')).dataset).toMatchObject({
    source: { dataDate: '2027-01-05' },
    zones: [{ name: 'Test steppe', type: 'protected' }],
  });
});

it('downloads a file only once', async () => {
  serveBody(ANAC_FILE);
  await loadSource('anac');

  expect((await loadSource('anac')).dataset.zones).toHaveLength(1);
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

it('reports progress', async () => {
  const reportProgress = jest.fn();
  serveBody(ANAC_FILE);

  await loadSource('anac', { reportProgress });

  expect(reportProgress).toHaveBeenCalledWith('downloaded anac: 0.0 MB');
});

it('makes no request when downloads are off', async () => {
  expect((await loadSource('anac', { isOffline: true })).reason).toMatch(/^not found in /);
  expect(handleRequest).not.toHaveBeenCalled();
});

it('does not cache an error page that has status 200', async () => {
  serveBody('<html>Try again later</html>');
  expect((await loadSource('anac')).dataset).toBeNull();

  serveBody(ANAC_FILE);

  expect((await loadSource('anac')).dataset.zones).toHaveLength(1);
});

it('reports an HTTP error', async () => {
  handleRequest.mockImplementation((response) => response.writeHead(403).end());

  expect((await loadSource('enaire')).reason).toBe('HTTP 403');
});

it('names the field that does not match the format', async () => {
  serveBody('{"error":{"code":400}}');

  expect((await loadSource('enaire')).reason).toMatch(/^invalid features: /);
});

it.each(['idleTimeoutMs', 'totalTimeoutMs'])(
  'abandons a stalled body after %s',
  async (optionName) => {
    handleRequest.mockImplementation((response) => response.write('{'));

    expect((await loadSource('anac', { [optionName]: 50 })).reason).toBe('timeout after 50 ms');
  },
);

it('rejects a pinned download whose digest differs', async () => {
  serveBody(ANAC_FILE);

  expect((await loadSource('anac', { sha256: '00' })).reason).toMatch(
    /^SHA-256 is \w+, expected 00$/,
  );
});

import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '@hoverbook/core/time';
import { ZONE_TYPES } from '@hoverbook/core/zone-type';
import { addSampleZones } from '../../apps/mobile/dev/sample-zones';
import { checkZones } from '../../apps/mobile/src/features/zones/zone-check.service';
import { loadZoneIndex } from '../../apps/mobile/src/features/zones/zones.repository';
import { startLoopbackServer } from '../../apps/mobile/test/loopback-server';
import { createSquare } from '../../apps/mobile/test/zone-builders';
import {
  ACT_MARKDOWN,
  buildEd318Feature,
  buildEnaireFeature,
  createPolygon,
  createTexts,
  encodeFeatures,
  getZoneSource,
} from './test/published-files';
import { buildAssets } from './asset-builder';
import { createDirectoryAssets } from './directory-assets';
import { writeFileAtomically } from './files';
import { MANIFEST } from './manifest';

const BARAJAS = { lat: 40.49, lon: -3.57 };

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'reference-build-'));

function createOptions(overrides = {}) {
  const directory = mkdtempSync(path.join(rootDirectory, 'case-'));
  return {
    manifest: MANIFEST,
    inputDirectory: path.join(directory, 'input'),
    outputDirectory: path.join(directory, 'output'),
    download: null,
    isRelease: false,
    isForced: false,
    nowMs: 0,
    log: jest.fn(),
    ...overrides,
  };
}

const emptyBuild = createOptions();

function copyEmptyBuild(overrides?) {
  const options = createOptions(overrides);
  cpSync(emptyBuild.outputDirectory, options.outputDirectory, { recursive: true });
  return options;
}

const getAssets = (options) => createDirectoryAssets(options.outputDirectory);
const getAssetPath = (options, fileName) => path.join(options.outputDirectory, fileName);

beforeAll(() => buildAssets(emptyBuild));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

describe('a development build without sources', () => {
  it('names them in one line', () => {
    expect(emptyBuild.log.mock.calls).toEqual([
      [expect.stringMatching(/^continuing without enaire, miteco, .*$/)],
    ]);
  });

  it('still finds aerodromes', async () => {
    const { restrictions } = await checkZones(getAssets(emptyBuild), BARAJAS);

    expect(restrictions).toMatchObject([{ zone: { code: 'LEMD', type: 'aerodrome' } }]);
  });

  it.each([
    ['Madrid', BARAJAS, ['aerodrome', 'heliport']],
    ['Rome, beside the Vatican', { lat: 41.9, lon: 12.46 }, ['aerodrome', 'heliport']],
    ['northern Iceland', { lat: 65.68, lon: -18.1 }, ['aerodrome', 'heliport']],
    ['Ceuta, beside Morocco', { lat: 35.89, lon: -5.34 }, []],
    ['French Guiana', { lat: 4.9, lon: -52.3 }, []],
    ['the North Pole', { lat: 90, lon: 0 }, []],
  ])('reports the coverage at %s', async (_, point, coveredTypes) => {
    expect((await checkZones(getAssets(emptyBuild), point)).coverage.coveredTypes).toEqual(
      coveredTypes,
    );
  });

  it('marks only the packaged sources as included', async () => {
    const { sources } = await loadZoneIndex(getAssets(emptyBuild));

    expect(sources.filter((source) => source.isIncluded).map((source) => source.id)).toEqual([
      'airfields',
      'towns',
      'borders',
    ]);
  });

  it('gets a sample of every type from the dev entry, without gaining coverage', async () => {
    const report = await checkZones(addSampleZones(getAssets(emptyBuild)), {
      lat: 40.5712,
      lon: -3.531,
    });
    const samples = report.restrictions.filter(({ zone }) => zone.name.startsWith('Sample '));

    expect(new Set(samples.map(({ zone }) => zone.type)).size).toBe(6);
    expect(report.coverage.coveredTypes).toEqual(['aerodrome', 'heliport']);
  });
});

describe('a second build', () => {
  it('leaves current assets untouched', async () => {
    const options = copyEmptyBuild();
    const { mtimeMs } = statSync(getAssetPath(options, 'towns.bin'));

    await buildAssets(options);

    expect(statSync(getAssetPath(options, 'towns.bin')).mtimeMs).toBe(mtimeMs);
  });

  it('restores a deleted asset', async () => {
    const options = copyEmptyBuild();
    rmSync(getAssetPath(options, 'towns.bin'));

    await buildAssets(options);

    expect(readFileSync(getAssetPath(options, 'towns.bin'), 'utf8')).toContain(
      '["Madrid","ES",40.4165,-3.7026,',
    );
  });

  it('fails in release mode although the development assets are current', async () => {
    await expect(buildAssets(copyEmptyBuild({ isRelease: true }))).rejects.toThrow(
      /^a release build needs every source; unavailable: enaire/,
    );
  });

  it('retries a failed download only after an hour', async () => {
    const handleRequest = jest.fn((_request, response) => response.writeHead(503).end());
    const server = await startLoopbackServer(handleRequest);
    const zoneSources = [{ ...getZoneSource('anac'), downloadUrl: server.baseUrl }];
    const options = createOptions({
      manifest: { ...MANIFEST, zoneSources, legalSources: [] },
      download: { idleTimeoutMs: 30_000, totalTimeoutMs: 30_000, reportProgress: () => {} },
    });

    const requestCounts = [];
    for (const nowMs of [0, HOUR_MS, HOUR_MS + 1]) {
      await buildAssets({ ...options, nowMs });
      requestCounts.push(handleRequest.mock.calls.length);
    }
    await server.close();

    expect(requestCounts).toEqual([1, 1, 2]);
  });
});

describe('a build after sources were added', () => {
  const swedishSource = {
    ...getZoneSource('anac'),
    id: 'sweden',
    filePath: 'se/zones.json',
    countryCode: 'SE',
    bounds: { west: 10, south: 54, east: 25, north: 70 },
    categories: { kindByCategory: Object.fromEntries(ZONE_TYPES.map((type) => [type, type])) },
  };
  let options;

  beforeAll(async () => {
    options = copyEmptyBuild({
      manifest: { ...MANIFEST, zoneSources: [...MANIFEST.zoneSources, swedishSource] },
    });
    const contentByFilePath = {
      [getZoneSource('enaire').filePath]: encodeFeatures([
        buildEnaireFeature({
          zone: { identifier: 'LEMD0' },
          geometry: createPolygon(createSquare(-3.6, 40.4, 0.2)),
        }),
      ]),
      [swedishSource.filePath]: encodeFeatures(
        ZONE_TYPES.map((type) =>
          buildEd318Feature({
            zone: { otherReasonInfo: createTexts(type) },
            geometry: createPolygon(createSquare(15, 62, 0.1)),
          }),
        ),
      ),
      'laws/eu/32023R0564.md': ACT_MARKDOWN,
    };
    for (const [filePath, content] of Object.entries(contentByFilePath)) {
      await writeFileAtomically(path.join(options.inputDirectory, filePath), content);
    }
    await buildAssets(options);
  });

  it('writes the same file names', () => {
    expect(readdirSync(options.outputDirectory)).toEqual(readdirSync(emptyBuild.outputDirectory));
  });

  it('lists an official zone instead of the position of its aerodrome', async () => {
    const { restrictions } = await checkZones(getAssets(options), BARAJAS);

    expect(restrictions).toMatchObject([
      { distanceM: 0, zone: { name: 'TEST FIELD', position: { lat: 40.493407 } } },
    ]);
  });

  it('covers a new ED-318 country from its manifest entry alone', async () => {
    const { restrictions, coverage } = await checkZones(getAssets(options), {
      lat: 62.05,
      lon: 15.05,
    });

    expect(restrictions[0]).toMatchObject({ distanceM: 0, zone: { sourceId: 'sweden' } });
    expect(coverage.coveredTypes).toHaveLength(6);
  });

  it('extracts the provisions of the available act', () => {
    expect(JSON.parse(readFileSync(getAssetPath(options, 'rule-texts.bin'), 'utf8'))).toEqual({
      'electronic-treatment-record': {
        versionDate: '2026-03-04',
        paragraphs: [{ depth: 0, text: 'Synthetic provision.' }],
      },
    });
  });
});

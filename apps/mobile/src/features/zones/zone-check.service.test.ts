import { ZONE_TYPES } from '@hoverbook/core/zone-type';
import { buildArea, buildZone, createSquare, createZoneAssets } from '../../../test/zone-builders';
import { zoneSnapshotSchema } from '../flights/snapshot.schema';
import { checkZones, createZoneSnapshot } from './zone-check.service';

const INLAND = { lat: 40.55, lon: -3.55 };
const NEAR_BORDER = { lat: 40.55, lon: -3.02 };

describe('coverage', () => {
  it.each([
    ['inland', INLAND, ZONE_TYPES],
    ['just off the coast', { lat: 39.99, lon: -3.5 }, ZONE_TYPES],
    ['near a country with positions only', NEAR_BORDER, ['aerodrome', 'heliport']],
    ['near a country without data', { lat: 40.55, lon: -2.02 }, []],
    ['on the open sea', { lat: 39, lon: -3.5 }, []],
  ])('lists the covered types %s', async (_, point, coveredTypes) => {
    expect((await checkZones(createZoneAssets([]), point)).coverage.coveredTypes).toEqual(
      coveredTypes,
    );
  });

  it('has the older data date near a border', async () => {
    expect((await checkZones(createZoneAssets([]), NEAR_BORDER)).coverage.dataDate).toBe(
      '2026-02-16',
    );
  });
});

describe('loading', () => {
  it('reads only the countries around the point, and each only once', async () => {
    const assets = createZoneAssets([]);

    await Promise.all([checkZones(assets, INLAND), checkZones(assets, INLAND)]);

    expect(assets.readText.mock.calls.flat()).toEqual([
      'reference-data/zone-index.bin',
      'reference-data/zones-ES.bin',
    ]);
  });

  it('finds a zone across the border', async () => {
    const zone = buildZone({ id: 'foreign', ...buildArea([createSquare(-2.99, 40.5, 0.1)]) });

    const { restrictions } = await checkZones(
      createZoneAssets([], { 'zones-FR.bin': [zone] }),
      NEAR_BORDER,
    );

    expect(restrictions).toMatchObject([{ zone: { id: 'foreign' } }]);
  });

  it('rejects instead of reporting no zones when a country is unreadable', async () => {
    await expect(checkZones(createZoneAssets(undefined), INLAND)).rejects.toThrow('JSON');
  });

  it('reads again after a failure', async () => {
    const assets = createZoneAssets([buildZone()]);
    assets.readText.mockRejectedValueOnce(new Error('read failed'));
    await expect(checkZones(assets, INLAND)).rejects.toThrow('read failed');

    expect((await checkZones(assets, INLAND)).restrictions).toHaveLength(1);
  });
});

describe('createZoneSnapshot', () => {
  it('records the restrictions and the coverage', async () => {
    const snapshot = createZoneSnapshot(await checkZones(createZoneAssets([buildZone()]), INLAND));

    expect(zoneSnapshotSchema.parse(snapshot)).toEqual({
      restrictions: [
        {
          name: 'CTR TEST',
          type: 'controlled',
          distanceM: 0,
          ruleRef: 'controlled-airspace-and-fiz-spain',
        },
      ],
      coveredTypes: ZONE_TYPES,
      dataDate: '2026-11-26',
    });
  });

  it('omits overhead zones', async () => {
    const assets = createZoneAssets([buildZone({ floor: { heightM: 305, reference: 'ground' } })]);

    expect(createZoneSnapshot(await checkZones(assets, INLAND)).restrictions).toEqual([]);
  });
});

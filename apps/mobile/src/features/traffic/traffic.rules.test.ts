import { buildAircraft, SITE } from './__fixtures__/aircraft-builder';
import { listContacts, mergeTracks } from './traffic.rules';

function listTestContacts(aircraft, { elevationM = 0, nowMs = 0 } = {}) {
  return listContacts(
    mergeTracks([], aircraft.map(buildAircraft), 0),
    { ...SITE, elevationM },
    nowMs,
  );
}

describe('mergeTracks', () => {
  const previousTracks = mergeTracks([], [buildAircraft()], 0);

  it('replaces the track that has the same identifier', () => {
    expect(mergeTracks(previousTracks, [buildAircraft({ altitudeFt: 7000 })], 5000)).toMatchObject([
      { altitudeFt: 7000, positionTimeMs: 5000 },
    ]);
  });

  it.each([
    [120_000, 1],
    [120_001, 0],
    [-3_600_000, 0],
  ])('after an empty response at %d ms retains %d tracks', (nowMs, expectedCount) => {
    expect(mergeTracks(previousTracks, [], nowMs)).toHaveLength(expectedCount);
  });
});

describe('listContacts', () => {
  it('orders by distance and omits aircraft beyond 30 km', () => {
    const contacts = listTestContacts([
      { id: 'far', northM: 29_900 },
      { id: 'outside', northM: 30_100 },
      { id: 'near', northM: 1000 },
    ]);

    expect(contacts.map(({ id }) => id)).toEqual(['near', 'far']);
  });

  it.each([
    [10_000, [false]],
    [10_001, [true]],
    [70_000, [true]],
    [70_001, []],
  ])('%d ms after a 50 s old position gives isStale %j', (nowMs, expected) => {
    const contacts = listTestContacts([{ positionAgeS: 50 }], { nowMs });

    expect(contacts.map(({ isStale }) => isStale)).toEqual(expected);
  });

  it.each([
    [{ altitudeFt: 1499 }, 0, true],
    [{ altitudeFt: 1500 }, 0, false],
    [{ altitudeFt: 3600 }, 651, true],
    [{ altitudeFt: 3700 }, 651, false],
    [{ altitudeFt: 1800, geometricAltitudeFt: 1400 }, 0, true],
    [{ altitudeFt: -50 }, 0, true],
    [{ altitudeFt: null }, 0, true],
    [{ altitudeFt: 35_000 }, null, true],
    [{ altitudeFt: null, isOnGround: true }, 0, false],
    [{ altitudeFt: 500, northM: 4990 }, 0, true],
    [{ altitudeFt: 500, northM: 5010 }, 0, false],
  ])('for %j above an elevation of %s m gives isAlert %s', (aircraft, elevationM, expected) => {
    expect(listTestContacts([aircraft], { elevationM })[0].isAlert).toBe(expected);
  });

  it.each([
    [{ headingDeg: 200 }, true],
    [{ headingDeg: 0 }, false],
    [{ headingDeg: null }, false],
    [{ headingDeg: 180, speedKt: 0 }, false],
  ])('for %j north of the site gives isApproaching %s', (aircraft, expected) => {
    expect(listTestContacts([aircraft])[0].isApproaching).toBe(expected);
  });
});

import { readFileSync } from 'node:fs';
import { describeWithCorpus, getCorpusPath } from '../../../mobile/test/corpus';
import { parseReadsbResponse } from './readsb.schema';

function parseRecord(fields) {
  return parseReadsbResponse({ ac: [{ hex: 'abc123', lat: 40, lon: -3, ...fields }] })[0];
}

describe('parseReadsbResponse', () => {
  it.each([
    [0, { isOnGround: false, altitudeFt: 0 }],
    ['ground', { isOnGround: true, altitudeFt: null }],
    [undefined, { isOnGround: false, altitudeFt: null }],
    ['malformed', { isOnGround: false, altitudeFt: null }],
  ])('reads alt_baro %j', (altitude, expected) => {
    expect(parseRecord({ alt_baro: altitude })).toMatchObject(expected);
  });

  it.each([
    [{ flight: 'TST1    ', r: 'EC-AAA' }, 'TST1'],
    [{ flight: '@@@@@@@@', r: 'EC-AAA' }, 'EC-AAA'],
    [{}, 'ABC123'],
  ])('names the aircraft with %j', (fields, callsign) => {
    expect(parseRecord(fields).callsign).toBe(callsign);
  });

  it.each([
    [{ track: 0, true_heading: 90 }, 0],
    [{ true_heading: 90 }, 90],
    [{ dir: 45 }, null],
  ])('reads the heading from %j', (fields, headingDeg) => {
    expect(parseRecord(fields).headingDeg).toBe(headingDeg);
  });

  it.each([
    ['A3', 'aeroplane'],
    ['A7', 'helicopter'],
    ['C2', 'surface'],
    [undefined, 'unknown'],
  ])('reads category %s as %s', (category, kind) => {
    expect(parseRecord({ category }).kind).toBe(kind);
  });

  it('skips an aircraft with no position', () => {
    expect(parseRecord({ lat: undefined })).toBeUndefined();
  });
});

describeWithCorpus('parseReadsbResponse with recorded responses', () => {
  function parseRecording(name) {
    return parseReadsbResponse(
      JSON.parse(readFileSync(getCorpusPath('services/fixtures/traffic', `${name}.json`), 'utf8')),
    );
  }

  it.each([
    ['adsblol-point-2026-11-17', 46],
    ['readsb-v2-sparse', 5],
    ['readsb-native-envelope', 5],
    ['readsb-v2-empty', 0],
  ])('reads %s', (name, aircraftCount) => {
    expect(parseRecording(name)).toHaveLength(aircraftCount);
  });

  it('finds the aircraft on the ground', () => {
    expect(
      parseRecording('adsblol-point-2026-11-17').filter(({ isOnGround }) => isOnGround),
    ).toHaveLength(13);
  });

  it('reads the age of a position', () => {
    expect(parseRecording('readsb-v2-aged')[0].positionAgeS).toBeCloseTo(47, 0);
  });
});

import { HOUR_MS, MINUTE_MS } from '@hoverbook/core/time';
import { TEST_NOW } from '../../../test/builders';
import { resolveLocation, suppressJitter } from './current-location.rules';

const NOW_MS = Date.parse(TEST_NOW);
const FIX = { lat: 40.5712, lon: -3.531, accuracyM: 5, timestampMs: NOW_MS };
const PIN = { lat: 39.8581, lon: -4.0226, name: 'Toledo' };
const NO_PIN = { pin: null, pinnedAt: null };
const SELECTED_PIN = { pin: PIN, pinnedAt: TEST_NOW };

describe('resolveLocation', () => {
  it('prefers a selected pin to GPS', () => {
    expect(resolveLocation(SELECTED_PIN, FIX, NOW_MS)).toMatchObject({ ...PIN, source: 'pin' });
  });

  it('returns to GPS eight hours after the pin was placed', () => {
    const laterMs = NOW_MS + 8 * HOUR_MS + 1;

    expect(resolveLocation(SELECTED_PIN, { ...FIX, timestampMs: laterMs }, laterMs).source).toBe(
      'gps',
    );
  });

  it.each([
    [5 * MINUTE_MS, 'gps'],
    [5 * MINUTE_MS + 1, 'last-fix'],
    [-HOUR_MS, 'last-fix'],
  ])('reports a fix aged %d ms as %s', (ageMs, expectedSource) => {
    expect(resolveLocation(NO_PIN, FIX, NOW_MS + ageMs).source).toBe(expectedSource);
  });

  it('falls back to the last pin without a fix', () => {
    expect(resolveLocation({ pin: PIN, pinnedAt: null }, null, NOW_MS)).toMatchObject({
      ...PIN,
      source: 'last-pin',
    });
  });

  it('falls back to Madrid without a fix or a pin', () => {
    expect(resolveLocation(NO_PIN, null, NOW_MS)).toMatchObject({
      name: 'Madrid',
      source: 'default',
    });
  });
});

describe('suppressJitter', () => {
  it('keeps the coordinates and takes the timestamp after a move of 11 m', () => {
    const nextFix = { ...FIX, lat: 40.5713, timestampMs: NOW_MS + MINUTE_MS };

    expect(suppressJitter(FIX, nextFix)).toEqual({ ...nextFix, lat: 40.5712 });
  });

  it('follows a move of 22 m', () => {
    expect(suppressJitter(FIX, { ...FIX, lat: 40.5714 }).lat).toBe(40.5714);
  });
});

import { createFormatter } from '../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { buildAircraft, SITE } from './__fixtures__/aircraft-builder';
import { describeMotion } from './traffic.presenter';
import { listContacts, mergeTracks } from './traffic.rules';

describe('describeMotion', () => {
  it.each([
    [{}, '7,400 ft · 230 kt'],
    [{ altitudeFt: 0 }, '0 ft · 230 kt'],
    [{ altitudeFt: null, isOnGround: true, speedKt: 0 }, 'On the ground · 0 kt'],
    [{ altitudeFt: null, speedKt: null, positionAgeS: 75 }, 'Altitude unknown · 75 s ago'],
  ])('formats %j as "%s"', (aircraft, expectedText) => {
    const tracks = mergeTracks([], [buildAircraft(aircraft)], 0);
    const [contact] = listContacts(tracks, { ...SITE, elevationM: 0 }, 0);

    expect(describeMotion(contact, createFormatter('en', DEFAULT_SETTINGS))).toBe(expectedText);
  });
});

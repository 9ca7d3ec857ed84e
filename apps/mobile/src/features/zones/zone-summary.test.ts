import { ZONE_TYPES } from '@hoverbook/core/zone-type';
import { createFormatter } from '../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { summarizeZones } from './zone-summary';

const formatter = createFormatter('en', DEFAULT_SETTINGS);

const buildRestriction = (distanceM, overrides = {}) => ({
  name: 'CTR MADRID',
  type: 'controlled',
  ruleRef: 'controlled-airspace-and-fiz-spain',
  distanceM,
  ...overrides,
});

const summarizeRestrictions = (restrictions, coveredTypes = ZONE_TYPES) =>
  summarizeZones({ restrictions, coveredTypes, dataDate: '2026-11-26' }, formatter);

it.each([
  [[0], 'Inside CTR Madrid'],
  [[0, 900, 3100], 'Inside CTR Madrid, 2 more nearby'],
  [[0, 0, 3100], 'Inside CTR Madrid and 1\u00a0more'],
  [[3100], 'CTR Madrid 3.1 km away'],
])('describes zones at %j m', (distancesM, text) => {
  expect(summarizeRestrictions(distancesM.map((distanceM) => buildRestriction(distanceM)))).toEqual(
    { text, tone: 'warning' },
  );
});

it.each([
  [ZONE_TYPES, 'Nothing mapped nearby. Check the official map', 'neutral'],
  [['aerodrome'], 'Zone data is incomplete here. Check the official map', 'warning'],
  [[], 'No zone data here. Check the official map', 'warning'],
])('refers to the official map for an empty list with coverage %j', (coveredTypes, text, tone) => {
  expect(summarizeRestrictions([], coveredTypes)).toEqual({ text, tone });
});

it('also mentions incomplete data when a zone was found', () => {
  expect(summarizeRestrictions([buildRestriction(0)], ['aerodrome']).text).toBe(
    'Inside CTR Madrid. Zone data is incomplete here',
  );
});

it.each([{ ruleRef: 'prohibited-area' }, { type: 'national_park' }])(
  'has the danger tone inside %j',
  (overrides) => {
    expect(summarizeRestrictions([buildRestriction(0, overrides)]).tone).toBe('danger');
  },
);

it('warns when zones were not checked', () => {
  expect(summarizeZones(null, formatter)).toEqual({ text: 'Zones not checked', tone: 'warning' });
});

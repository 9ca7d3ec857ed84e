import { buildArea, buildZone, createSquare } from '../../../test/zone-builders';
import { findRestrictions, isOverheadZone } from './zone-query.rules';

const INSIDE = { lat: 40.55, lon: -3.55 };

const listIds = (zones) => findRestrictions(zones, INSIDE).map(({ zone }) => zone.id);

it.each([
  [40.456, [4893]],
  [40.454, []],
])('at latitude %d, finds a boundary only within 5 km', (lat, distancesM) => {
  const restrictions = findRestrictions([buildZone()], { lat, lon: -3.55 });

  expect(restrictions.map(({ distanceM }) => distanceM)).toEqual(distancesM);
});

it('does not round a point just outside a zone to inside', () => {
  expect(findRestrictions([buildZone()], { lat: 40.499999, lon: -3.55 })[0].distanceM).toBe(1);
});

it('measures to the position of an airfield that has no boundary', () => {
  const position = { lat: 40.56, lon: -3.55 };
  const box = { west: -3.55, south: 40.56, east: -3.55, north: 40.56 };

  expect(
    findRestrictions([buildZone({ geometry: null, position, box })], INSIDE)[0].distanceM,
  ).toBe(1112);
});

it('lists a zone that contains the point before a stricter one nearby', () => {
  const nearbyZone = buildZone({
    id: 'nearby',
    kind: 'prohibited',
    ...buildArea([createSquare(-3.54, 40.55, 0.01)]),
  });

  expect(listIds([nearbyZone, buildZone({ id: 'containing' })])).toEqual(['containing', 'nearby']);
});

it('lists the strictest of the containing zones first', () => {
  const zones = [buildZone({ id: 'ctr' }), buildZone({ id: 'prohibited', kind: 'prohibited' })];

  expect(listIds(zones)).toEqual(['prohibited', 'ctr']);
});

it.each([
  [{ heightM: 120, reference: 'ground' }, false],
  [{ heightM: 121, reference: 'ground' }, true],
  [{ heightM: 2134, reference: 'sea' }, false],
  [{ heightM: 6401, reference: 'sea' }, true],
  [{ heightM: 150, reference: 'airfield' }, false],
  [null, false],
])('with floor %j, isOverheadZone is %s', (floor, expected) => {
  expect(isOverheadZone(buildZone({ floor }))).toBe(expected);
});

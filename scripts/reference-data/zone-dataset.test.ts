import { strToU8 } from 'fflate';
import { calculateAreaDistanceM } from '../../apps/mobile/src/features/zones/area-distance.rules';
import { createSquare } from '../../apps/mobile/test/zone-builders';
import {
  buildEd318Feature,
  buildEnaireFeature,
  buildMitecoFeature,
  buildZepaFeature,
  createPolygon,
  createTexts,
  encodeFeatures,
  getZoneSource,
} from './test/published-files';
import { parseZoneDataset } from './zone-dataset';

const parseFeatures = (sourceId, features, members?) =>
  parseZoneDataset(encodeFeatures(features, members), getZoneSource(sourceId));
const readEnaireZone = (parts?) => parseFeatures('enaire', [buildEnaireFeature(parts)]).zones[0];
const readAnacZone = (parts?) => parseFeatures('anac', [buildEd318Feature(parts)]).zones[0];
const measureDistanceM = (zone, lat, lon) => calculateAreaDistanceM(zone, { lat, lon }, 5000);

describe('ENAIRE zones', () => {
  it.each([
    ['Aeródromo', 'aerodrome', 'restricted-use-aerodrome-zone-spain'],
    ['CTR', 'controlled', 'controlled-airspace-and-fiz-spain'],
    ['P-Prohibida', 'restricted', 'prohibited-area'],
    ['RVF', 'restricted', 'conditions-in-geographical-zones'],
    ['A new category', 'restricted', 'conditions-in-geographical-zones'],
  ])('classifies %s as %s', (category, type, ruleRef) => {
    expect(readEnaireZone({ zone: { extendedProperties: category } })).toMatchObject({
      type,
      ruleRef,
    });
  });

  it('recognizes a public aerodrome by the size of its zone', () => {
    const zone = readEnaireZone({ geometry: createPolygon(createSquare(-4, 40, 0.12)) });

    expect(zone.ruleRef).toBe('public-or-military-aerodrome-zone-spain');
  });

  it('keeps no contact details and no HTML', () => {
    const zone = readEnaireZone({
      zone: { name: 'Hospital <br><b>Datos NO AIP.</b>', message: '<p>Contacto: a@example.com' },
    });

    expect(zone.name).toBe('Hospital');
    expect(JSON.stringify(zone)).not.toMatch(/[<@]|\+34/);
  });

  it('names a photography area from its message', () => {
    const message = 'Zona restringida.</font> Nombre: Noia, Hoja: 0119-4.<p>';

    expect(readEnaireZone({ zone: { name: '', message } }).name).toBe('Noia');
  });

  it('names an unnamed zone by its designator', () => {
    const zone = { name: '<Null>', identifier: 'CGLD003', extendedProperties: 'ENR_5_5' };

    expect(readEnaireZone({ zone }).name).toBe('CGLD003');
  });

  it('measures the floor of an outer aerodrome zone from the aerodrome', () => {
    expect(readEnaireZone({ layer: { lower: 45 } }).floor).toEqual({
      heightM: 45,
      reference: 'airfield',
    });
  });

  it.each([
    [0, 0],
    [60, 18],
  ])('drops the contradictory limits %d to %d', (lower, upper) => {
    expect(readEnaireZone({ layer: { lower, upper } })).toMatchObject({
      floor: null,
      ceiling: null,
    });
  });

  it('drops a floor that the message contradicts', () => {
    expect(readEnaireZone({ zone: { message: 'Nivel inferior: 3000ft ALT' } }).floor).toBeNull();
  });

  it('drops an implausibly high ceiling', () => {
    expect(readEnaireZone({ layer: { upper: 4633 } }).ceiling).toBeNull();
  });

  it('reads a ring outside the first as another polygon', () => {
    const geometry = createPolygon(createSquare(-4, 40, 0.01), createSquare(-3.9, 40, 0.1));

    expect(measureDistanceM(readEnaireZone({ geometry }), 40.05, -3.85)).toBe(0);
  });

  it('does not cut a hole where a later ring surrounds the first', () => {
    const geometry = createPolygon(createSquare(-3.96, 40.04, 0.02), createSquare(-4, 40, 0.1));

    expect(measureDistanceM(readEnaireZone({ geometry }), 40.05, -3.95)).toBe(0);
  });

  it('reads a ring inside the first as a hole', () => {
    const geometry = createPolygon(createSquare(-4, 40, 0.1), createSquare(-3.96, 40.04, 0.02));

    expect(measureDistanceM(readEnaireZone({ geometry }), 40.05, -3.95)).toBeCloseTo(851, -1);
  });

  it('takes the data date from the file', () => {
    expect(parseFeatures('enaire', [buildEnaireFeature()]).source.dataDate).toBe('2026-11-26');
  });
});

describe('ED-318 zones', () => {
  const circle = {
    type: 'Point',
    coordinates: [-8, 39],
    extent: { subType: 'Circle', radius: 1000 },
  };

  it('cites EU law outside Spain', () => {
    expect(readAnacZone().ruleRef).toBe('conditions-in-geographical-zones');
  });

  it('advises by the published restriction', () => {
    expect(readAnacZone({ zone: { type: 'PROHIBITED' } }).guidance).toBe('prohibited');
  });

  it('reads a point with an extent as a circle', () => {
    const distanceM = measureDistanceM(readAnacZone({ geometry: circle }), 39.02, -8);

    expect(Math.abs(distanceM - 1224)).toBeLessThan(25);
  });

  it.each([
    ['m', 1000],
    ['M', 1000],
    ['ft', 305],
    [undefined, 1000],
  ])('converts a limit in unit %s to metres', (uom, heightM) => {
    const zone = readAnacZone({ layer: { upper: 1000, upperReference: 'AMSL', uom } });

    expect(zone.ceiling).toEqual({ heightM, reference: 'sea' });
  });

  it('creates one zone for each layer of a geometry collection', () => {
    const geometries = [0, 60].map((lower) => ({
      ...circle,
      layer: { lower, lowerReference: 'AGL' },
    }));
    const feature = buildEd318Feature({ geometry: { type: 'GeometryCollection', geometries } });

    expect(parseFeatures('anac', [feature]).zones.map((zone) => zone.floor.heightM)).toEqual([
      0, 60,
    ]);
  });

  it('recognizes a national park by its name', () => {
    const zone = {
      name: createTexts('Parque Nacional de Teste'),
      otherReasonInfo: createTexts('Protected nature area'),
    };

    expect(readAnacZone({ zone }).type).toBe('national_park');
  });

  it('omits the country-wide notice but keeps other unrestricted zones', () => {
    const features = ['Local Conditions', 'Protected nature area'].map((category) =>
      buildEd318Feature({
        zone: { type: 'NO_RESTRICTION', otherReasonInfo: createTexts(category) },
      }),
    );

    expect(parseFeatures('anac', features).zones.map((zone) => zone.type)).toEqual(['protected']);
  });

  it.each([
    ['2026-12-31T12:00:00Z', { startDate: '2026-12-31', endDate: '2027-01-01' }],
    ['2016-12-14T00:00:00Z', null],
    [undefined, null],
  ])('keeps the period from %s only if it is temporary', (startDateTime, period) => {
    const limitedApplicability = [{ startDateTime, endDateTime: '2027-01-01T09:00:00Z' }];

    expect(readAnacZone({ zone: { limitedApplicability } }).period).toEqual(period);
  });

  it('also reads ED-269 with a byte order mark', () => {
    const volume = {
      uomDimensions: 'FT',
      upperLimit: 400,
      upperVerticalReference: 'AGL',
      horizontalProjection: { type: 'Circle', center: [-8, 39], radius: 1000 },
    };
    const zone = {
      identifier: '1',
      restriction: 'REQ_AUTHORISATION',
      otherReasonInfo: 'Heliport',
      geometry: [volume],
    };
    const bytes = strToU8(`\ufeff${JSON.stringify({ features: [zone] })}`);

    expect(parseZoneDataset(bytes, getZoneSource('anac')).zones).toMatchObject([
      { type: 'heliport', guidance: 'authorisation', ceiling: { heightM: 122 } },
    ]);
  });
});

describe('protected sites', () => {
  const ring = createSquare(-4, 40, 0.05);

  it.each([
    ['Parque Nacional', 'national_park', 'national-park-overflight-spain'],
    ['Paraje Natural de Interés Nacional', 'protected', 'environmental-restricted-zone-spain'],
    ['Espacio Protegido Red Natura 2000', 'protected', 'natura-2000-spain'],
  ])('classifies %s as %s', (designation, type, ruleRef) => {
    const { zones } = parseFeatures('miteco', [buildMitecoFeature(ring, designation)]);

    expect(zones).toMatchObject([{ type, ruleRef }]);
  });

  it('closes an open ring', () => {
    const [zone] = parseFeatures('miteco', [buildMitecoFeature(ring.slice(0, -1))]).zones;

    expect(measureDistanceM(zone, 40.025, -4.01)).toBeCloseTo(851, -1);
  });
});

describe('an unusable source', () => {
  it('fails on swapped axes', () => {
    expect(() =>
      parseFeatures('madrid-zepa', [buildZepaFeature(createSquare(40, -4, 0.1))]),
    ).toThrow('position (40, -4) of "Test steppe" is outside the country');
  });

  it('fails on a truncated WFS response', () => {
    const features = [buildZepaFeature(createSquare(-4, 40, 0.1))];

    expect(() => parseFeatures('madrid-zepa', features, { numberMatched: 7 })).toThrow(
      '1 of 7 features',
    );
  });

  it('fails on an unsupported coordinate system', () => {
    expect(() =>
      parseFeatures('miteco', [], { crs: { properties: { name: 'EPSG:3857' } } }),
    ).toThrow('EPSG:3857');
  });

  it('fails without zones, which would otherwise count as coverage', () => {
    expect(() => parseFeatures('enaire', [])).toThrow('the file has no zones');
  });
});

it('does not cover a type of which the file has no zone', () => {
  const features = [buildEnaireFeature({ zone: { extendedProperties: 'CTR' } })];

  expect(parseFeatures('enaire', features).source.boundaryTypes).toEqual(['controlled']);
});

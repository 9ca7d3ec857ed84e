import { parseCoordinateText } from './coordinate-text.rules';

function buildValidResult(lat: number, lon: number) {
  return {
    status: 'valid',
    coordinates: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
  };
}

describe('parseCoordinateText', () => {
  it.each([
    '40.5125, -3.755',
    '40.5125,-3.755',
    '40.5125 -3.755',
    '  (40.5125,\t−3.7550)\n',
    '40,5125 -3,755',
    '40,5125, -3,755',
    '40,5125,-3,755',
    '40,5125; -3,755',
    '+40.5125°, -3.755°',
    '40.5125N 3.755W',
    '40,5125° n, 3,755° o',
    'N 40.5125 W 3.755',
    '3.755W 40.5125N',
    '40°30\'45"N 3°45\'18"W',
    '40º 30′ 45,0″ N, 3º 45′ 18,0″ O',
    '40°30’45”N 3°45’18”W',
    "40°30'45''N3°45'18''W",
    '40°30\'45", -3°45\'18"',
    '40 30 45 N 3 45 18 W',
    "N40°30.75' W003°45.3'",
    '403045N 0034518W',
    'Lat: 40.5125 Lon: -3.755',
    'longitud -3,755 latitud 40,5125',
    'geo:40.5125,-3.755?z=14',
    'https://www.google.com/maps/@40.5125,-3.755,15z',
    'https://www.google.com/maps/place/Field/@41.1,-3.1,9z/data=!3m1!3d40.5125!4d-3.755',
    'https://maps.apple.com/?ll=40.5125%2C-3.755',
    'https://www.openstreetmap.org/#map=15/40.5125/-3.755',
  ])('reads %j', (text) => {
    expect(parseCoordinateText(text)).toEqual(buildValidResult(40.5125, -3.755));
  });

  it('reads the southern and eastern hemispheres', () => {
    expect(parseCoordinateText('33.9S 18.4E')).toEqual(buildValidResult(-33.9, 18.4));
  });

  it('keeps the sign of an angle with zero whole degrees', () => {
    expect(parseCoordinateText("39°30' -0°15'")).toEqual(buildValidResult(39.5, -0.25));
  });

  it.each(['', 'Toledo', 'Essen', 'Sector 3'])('treats %j as a name', (text) => {
    expect(parseCoordinateText(text)).toEqual({ status: 'not-coordinates' });
  });

  it.each([
    ['40,57', 'ambiguous'],
    ['40,5,3', 'ambiguous'],
    ['91, 3', 'out-of-range'],
    ['440291 4474254', 'out-of-range'],
    ['40.5125', 'malformed'],
    ['40 30 3 45', 'malformed'],
    ['40N 3S', 'malformed'],
    ['40N -3E', 'malformed'],
    ["40°60'N 3°45'W", 'malformed'],
    ["40.5°30'N 3°45'W", 'malformed'],
    ['https://maps.app.goo.gl/abc123', 'link-without-coordinates'],
  ])('rejects %j as %s', (text, problem) => {
    expect(parseCoordinateText(text)).toEqual({ status: 'invalid', problem });
  });
});

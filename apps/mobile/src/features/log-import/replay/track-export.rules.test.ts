import { buildSamples } from '../../../../test/log-import-builders';
import { createGpx, createKml } from './track-export.rules';

const track = {
  name: 'Field <A> & B',
  startAt: '2027-02-15T15:21:00.000Z',
  altitudeReference: 'take_off',
  fixes: buildSamples([
    { lat: 40.5, lon: -3.5, altM: 12 },
    { lat: 40.6, lon: 1e-7, altM: 30 },
  ]),
} as const;
const seaLevelTrack = { ...track, altitudeReference: 'sea_level' } as const;

it.each([createGpx, createKml])('%p escapes the name', (createDocument) => {
  expect(createDocument(track)).toContain('<name>Field &lt;A&gt; &amp; B</name>');
});

it('writes a GPX point with its elevation and UTC time', () => {
  expect(createGpx(seaLevelTrack)).toContain(
    '<trkpt lat="40.6000000" lon="0.0000001"><ele>30</ele><time>2027-02-15T15:21:01.000Z</time></trkpt>',
  );
});

it('does not write a height above take-off as a GPX elevation', () => {
  const gpx = createGpx(track);

  expect(gpx).not.toContain('<ele>');
  expect(gpx).toContain('<hb:heightAboveTakeOff>12</hb:heightAboveTakeOff>');
});

it.each([
  ['relativeToGround', track],
  ['absolute', seaLevelTrack],
])('writes KML coordinates, longitude first, as %s', (expectedMode, exportedTrack) => {
  expect(createKml(exportedTrack)).toContain(
    `${expectedMode}</altitudeMode><coordinates>\n-3.5000000,40.5000000,12`,
  );
});

import { SECOND_MS, toIsoInstant } from '@hoverbook/core/time';
import { type Html, renderHtml } from '../../../export/html';
import type { LogImport } from '../log-import.schema';
import type { GpsSample } from '../parsers/log-sample';

interface ExportedTrack extends Pick<LogImport, 'startAt' | 'altitudeReference'> {
  name: string;
  fixes: readonly GpsSample[];
}

/** XML Schema decimals have no exponent, which `String(1e-7)` would produce. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(7);
}

/** GPX defines `ele` as an elevation, so a height above take-off goes in an extension. */
function renderTrackPoint(fix: GpsSample, startMs: number, isSeaLevel: boolean): Html {
  const { t, lat, lon, altM } = fix;
  const time = toIsoInstant(startMs + Math.round(t * SECOND_MS));
  const elevation = altM !== null && isSeaLevel ? renderHtml`<ele>${altM}</ele>` : '';
  const extensions =
    altM !== null && !isSeaLevel
      ? renderHtml`<extensions><hb:heightAboveTakeOff>${altM}</hb:heightAboveTakeOff></extensions>`
      : '';
  return renderHtml`<trkpt lat="${formatDegrees(lat)}" lon="${formatDegrees(lon)}">${elevation}<time>${time}</time>${extensions}</trkpt>\n`;
}

export function createGpx({ name, startAt, altitudeReference, fixes }: ExportedTrack): string {
  const startMs = Date.parse(startAt);
  const points = fixes.map((fix) =>
    renderTrackPoint(fix, startMs, altitudeReference === 'sea_level'),
  );
  return renderHtml`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Hoverbook" xmlns="http://www.topografix.com/GPX/1/1" xmlns:hb="urn:hoverbook:gpx:1">
<trk><name>${name}</name><trkseg>
${points}</trkseg></trk>
</gpx>
`.markup;
}

/** KML has no datum at the take-off point. `relativeToGround` equals it over level terrain. */
export function createKml({ name, startAt, altitudeReference, fixes }: ExportedTrack): string {
  const fixesWithAltitude = fixes.filter(({ altM }) => altM !== null);
  const hasAltitude = fixesWithAltitude.length >= 2;
  const altitudeMode = altitudeReference === 'sea_level' ? 'absolute' : 'relativeToGround';
  const coordinates = (hasAltitude ? fixesWithAltitude : fixes)
    .map(({ lat, lon, altM }) => `${formatDegrees(lon)},${formatDegrees(lat)},${altM ?? 0}`)
    .join('\n');
  return renderHtml`<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark>
<name>${name}</name>
<TimeStamp><when>${startAt}</when></TimeStamp>
<Style><LineStyle><color>ffd84f1d</color><width>4</width></LineStyle></Style>
<LineString><altitudeMode>${hasAltitude ? altitudeMode : 'clampToGround'}</altitudeMode><coordinates>
${coordinates}
</coordinates></LineString>
</Placemark></kml>
`.markup;
}

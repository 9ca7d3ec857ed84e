import type { RawSample } from '../../src/features/log-import/parsers/log-sample';
import { formatSampleClock } from './csv-encoder';
import type { SimulatedFlight } from './flight-simulator';

const GROUND_ELEVATION_M = 650;
const CAMERA_SETTINGS = '[iso: 100] [shutter: 1/800.0] [fnum: 1.7] [ev: 0] [ct: 5500]';

interface CueFields {
  lat: string;
  lon: string;
  height: string;
  altitude: string;
  speed: string;
  dottedClock: string;
  isoClock: string;
}

const CUE_ENCODERS = {
  legacy: (cue) =>
    `HOME(1.0000,2.0000) ${cue.dottedClock}\nGPS(${cue.lon},${cue.lat},16) BAROMETER:${cue.height}\nISO:100 Shutter:60`,
  legacyWithUnits: (cue) =>
    `${cue.dottedClock}\nGPS(${cue.lat},${cue.lon},0.0M) BAROMETER:${cue.height}M`,
  singleLine: (cue) =>
    `F/2.8, ISO 100, GPS (${cue.lon}, ${cue.lat}, 18), D 12.00m, H ${cue.height}m, H.S ${cue.speed}m/s`,
  seaLevelBrackets: (cue) =>
    `<font size="36">FrameCnt : 1\n${cue.isoClock}\n${CAMERA_SETTINGS} [latitude : ${cue.lat}] [longtitude : ${cue.lon}] [altitude: ${cue.altitude}] </font>`,
  heightBrackets: (cue) =>
    `<font size="36">SrtCnt : 1\n${cue.isoClock}\n${CAMERA_SETTINGS} [latitude: ${cue.lat}] [longitude: ${cue.lon}] [altitude: ${cue.height}] </font>`,
  twoAltitudes: (cue) =>
    `<font size="28">FrameCnt: 1\n${cue.isoClock}\n${CAMERA_SETTINGS} [latitude: ${cue.lat}] [longitude: ${cue.lon}] [rel_alt: ${cue.height} abs_alt: ${cue.altitude}] </font>`,
} satisfies Record<string, (cue: CueFields) => string>;

function formatCueTime(timeS: number): string {
  return new Date(Math.round(timeS * 1000)).toISOString().slice(11, 23).replace('.', ',');
}

function formatCueFields(flight: SimulatedFlight, sample: RawSample): CueFields {
  return {
    lat: sample.lat.toFixed(6),
    lon: sample.lon.toFixed(6),
    height: sample.altM.toFixed(1),
    altitude: (sample.altM + GROUND_ELEVATION_M).toFixed(1),
    speed: sample.speedMs.toFixed(2),
    dottedClock: formatSampleClock(flight, sample, 'YYYY.MM.DD HH:mm:ss'),
    isoClock: formatSampleClock(flight, sample, 'YYYY-MM-DD HH:mm:ss.SSS'),
  };
}

/** The subtitle clock has no time zone. It shows the UTC fields of `flight.startAt`. */
export function encodeSrtLog(
  flight: SimulatedFlight,
  dialect: keyof typeof CUE_ENCODERS = 'twoAltitudes',
): string {
  return flight.samples
    .map((sample, index) => {
      const timing = `${formatCueTime(sample.t)} --> ${formatCueTime(sample.t + 1 / flight.sampleRateHz)}`;
      return `${index + 1}\n${timing}\n${CUE_ENCODERS[dialect](formatCueFields(flight, sample))}\n\n`;
    })
    .join('');
}

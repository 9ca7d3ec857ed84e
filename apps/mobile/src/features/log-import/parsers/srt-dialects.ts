import type { Coordinates } from '@hoverbook/core/geodesy';

export interface SrtDialect {
  identifier: RegExp;
  /** Returns `null` if `cue` has no readable position field. */
  readPosition: (cue: string) => Coordinates | null;
  /** Captures metres. It requires the next character, so that a truncated number is no match. */
  altitudePattern: RegExp;
  speedPattern?: RegExp;
  /** Matches a cue whose altitude is above sea level. */
  seaLevelPattern?: RegExp;
}

const GPS_PATTERN = /GPS ?\( ?(-?[\d.]+), ?(-?[\d.]+), ?([^)]{0,16})\)/;
/** The Mavic 2 spells it "longtitude". */
const BRACKET_POSITION_PATTERN = /\[latitude ?: ?(-?[\d.]+)\]\s*\[longt?itude ?: ?(-?[\d.]+)\]/;
const SATELLITE_COUNT_PATTERN = /^\d+$/;

/** `GPS(lon, lat, satellites)`, or `GPS(lat, lon, altitude)` with decimals or a unit. */
function readGpsPosition(cue: string): Coordinates | null {
  const match = GPS_PATTERN.exec(cue);
  if (!match) return null;
  const first = Number(match[1]);
  const second = Number(match[2]);
  return SATELLITE_COUNT_PATTERN.test(match[3] ?? '')
    ? { lat: second, lon: first }
    : { lat: first, lon: second };
}

function readBracketPosition(cue: string): Coordinates | null {
  const match = BRACKET_POSITION_PATTERN.exec(cue);
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
}

/** The first dialect whose `identifier` matches a cue applies to the file. */
export const SRT_DIALECTS: readonly SrtDialect[] = [
  // Mavic 3, Air 3S, Mini 5 Pro, Neo 2
  {
    identifier: /\[rel_alt ?:/,
    readPosition: readBracketPosition,
    altitudePattern: /\[rel_alt ?: ?(-?[\d.]+)[^\d.]/,
  },
  // Mavic 2, Air 2, Air 2S
  {
    identifier: /\[(?:latitude|altitude) ?:/,
    readPosition: readBracketPosition,
    altitudePattern: /\[altitude ?: ?(-?[\d.]+)[^\d.]/,
    seaLevelPattern: /longtitude|FrameCnt/,
  },
  // Phantom 4 Pro and RTK, Mavic Mini, Mini SE
  {
    identifier: /, H -?[\d.]+m/,
    readPosition: readGpsPosition,
    altitudePattern: /, H (-?[\d.]+)m/,
    speedPattern: /H\.S ([\d.]+)m\/s/,
  },
  // Mavic Pro, Matrice 300
  {
    identifier: /GPS ?\(-?\d|(?:BAROMETER|Hb): ?-?\d/,
    readPosition: readGpsPosition,
    altitudePattern: /(?:BAROMETER|Hb): ?(-?[\d.]+)[^\d.]/,
  },
];

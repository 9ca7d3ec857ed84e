import type { Coordinates } from '@hoverbook/core/geodesy';

export type CoordinateProblem =
  'malformed' | 'ambiguous' | 'out-of-range' | 'link-without-coordinates';

/** `not-coordinates` is text such as a town name. */
export type CoordinateParseResult =
  | { status: 'valid'; coordinates: Coordinates }
  | { status: 'not-coordinates' }
  | { status: 'invalid'; problem: CoordinateProblem };

interface Angle {
  degrees: number;
  axis: 'lat' | 'lon' | null;
}

const LINK_PATTERN = /https?:\/\/|^geo:/i;
const LINK_NUMBER = String.raw`(-?\d+\.\d+)`;
/** In order of precedence: a Google Maps link holds both its place and its viewport centre. */
const LINK_COORDINATE_PATTERNS = [
  `!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
  `mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  `[?&](?:q|query|ll|coordinate|destination)=${LINK_NUMBER}(?:,|%2C)(?:\\+|%20)?${LINK_NUMBER}`,
  `(?:@|^geo:)${LINK_NUMBER},${LINK_NUMBER}`,
  `#map=\\d+/${LINK_NUMBER}/${LINK_NUMBER}`,
].map((source) => new RegExp(source, 'i'));

const LABEL_PATTERN = /\b(LAT(ITUDE?)?|LON(G(ITUDE?)?)?|LNG)\b\.? ?[:=]?/g;
const COORDINATE_CHARACTERS_PATTERN = /^[-+\d.,;/ °'"NSEWO]+$/;
const MAX_COORDINATE_TEXT_LENGTH = 80;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const DECIMAL_ANGLE = `[-+]?${NUMBER}`;
const MARKED_ANGLE = `[-+]?${NUMBER} ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?`;
/** Beside a hemisphere letter, spaces can replace the unit marks. */
const SPACED_ANGLE = `-?${NUMBER}(?:[ °']+${NUMBER}){0,2}[ °'"]*`;
const PAIR_PATTERNS = [
  `(${DECIMAL_ANGLE})[ ,;/]+(${DECIMAL_ANGLE})`,
  `(${MARKED_ANGLE})[ ,;/]*(${MARKED_ANGLE})`,
  `(${SPACED_ANGLE}[NSEWO])[ ,;/]*(${SPACED_ANGLE}[NSEWO])`,
  `([NSEWO] ?${SPACED_ANGLE})[ ,;/]*([NSEWO] ?${SPACED_ANGLE})`,
].map((source) => new RegExp(`^${source}$`));

/** In "40,57" and "40,5,3", a comma can be the decimal separator or the pair separator. */
const AMBIGUOUS_PATTERN = /^[-+]?\d+(,\d+){1,2}$/;
/** Aeronautical notation: DDMM or DDMMSS, with three degree digits for a longitude. */
const COMPACT_PATTERN_BY_AXIS = {
  lat: /^(\d{2})(\d{2})(\d{2}(?:\.\d+)?)?$/,
  lon: /^(\d{3})(\d{2})(\d{2}(?:\.\d+)?)?$/,
};

function normalizeNotation(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .toUpperCase()
    .replace(LABEL_PATTERN, ' ')
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
}

function findAxis(text: string): Angle['axis'] {
  if (/[NS]/.test(text)) return 'lat';
  return /[EWO]/.test(text) ? 'lon' : null;
}

/** O is the Spanish "oeste". Returns `null` for contradictory signs or impossible components. */
function parseAngle(text: string): Angle | null {
  const axis = findAxis(text);
  const numbers = text.replaceAll(',', '.').match(/[\d.]+/g) ?? [];
  const compactMatch = axis && COMPACT_PATTERN_BY_AXIS[axis].exec(numbers.join(' '));
  const components = (compactMatch ? compactMatch.slice(1).filter(Boolean) : numbers).map(Number);
  const [degrees = 0, minutes = 0, seconds = 0] = components;

  const hasInnerFraction = !components.slice(0, -1).every(Number.isInteger);
  const hasSignConflict = text.includes('-') && /[NE]/.test(text);
  if (hasInnerFraction || hasSignConflict || minutes >= 60 || seconds >= 60) return null;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return { degrees: /[-SWO]/.test(text) ? -magnitude : magnitude, axis };
}

function validateRange(lat: number, lon: number): CoordinateParseResult {
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180)
    return { status: 'invalid', problem: 'out-of-range' };
  return { status: 'valid', coordinates: { lat, lon } };
}

function matchPair(text: string, patterns: readonly RegExp[]): string[] {
  return (
    patterns
      .map((pattern) => pattern.exec(text))
      .find(Boolean)
      ?.slice(1) ?? []
  );
}

function parseLink(link: string): CoordinateParseResult {
  const [lat, lon] = matchPair(link, LINK_COORDINATE_PATTERNS).map(Number);
  if (lat === undefined || lon === undefined) {
    return { status: 'invalid', problem: 'link-without-coordinates' };
  }
  return validateRange(lat, lon);
}

/**
 * Parses decimal degrees with a decimal point or comma, degrees with minutes and seconds,
 * aeronautical notation and map links. Latitude is first unless letters or labels say otherwise.
 */
export function parseCoordinateText(input: string): CoordinateParseResult {
  if (LINK_PATTERN.test(input.trim())) return parseLink(input.trim());
  const text = normalizeNotation(input);
  if (!/\d/.test(text) || !COORDINATE_CHARACTERS_PATTERN.test(text))
    return { status: 'not-coordinates' };
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) return { status: 'invalid', problem: 'malformed' };
  if (AMBIGUOUS_PATTERN.test(text)) return { status: 'invalid', problem: 'ambiguous' };

  const [first, second] = matchPair(text, PAIR_PATTERNS).map(parseAngle);
  if (!first || !second || (first.axis !== null && first.axis === second.axis)) {
    return { status: 'invalid', problem: 'malformed' };
  }
  const isLongitudeFirst = first.axis === 'lon' || /^\W*(lon|lng)/i.test(input);
  return isLongitudeFirst
    ? validateRange(second.degrees, first.degrees)
    : validateRange(first.degrees, second.degrees);
}

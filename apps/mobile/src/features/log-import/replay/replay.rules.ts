import { calculateBearingDeg, calculateDistanceM, type Coordinates } from '@hoverbook/core/geodesy';
import type { Feature, LineString } from 'geojson';
import type { MapBounds } from '../../../platform/map-view';
import { type GpsSample, hasPosition, type LogSample, validateSpeed } from '../parsers/log-sample';

/** A longer interval between two samples is a loss of signal, shown as a gap. */
export const MAX_SAMPLE_INTERVAL_S = 5;
const MIN_VERTEX_SPACING_M = 1;
/** About 45 m on each side of the centre, so that the map does not zoom in on a hover. */
const MIN_BOUNDS_RADIUS_DEG = 0.0004;
/** Subtitle positions can have a resolution of 11 m, so speed needs several seconds of track. */
const SPEED_WINDOW_RADIUS_S = 3;

interface TrackVertex extends Coordinates {
  t: number;
  /** The length of the track up to this vertex. */
  distanceM: number;
}

export interface ReplayTrack {
  fixes: readonly GpsSample[];
  vertices: readonly TrackVertex[];
  line: Feature<LineString>;
  start: GpsSample;
  bounds: MapBounds;
}

/** Built once per log. Scrubbing only searches it. */
export interface Replay {
  samples: readonly LogSample[];
  durationS: number;
  /** `null` with fewer than 2 GPS samples. */
  track: ReplayTrack | null;
  /** True if the file has no speed, which is then estimated from its positions. */
  isSpeedEstimated: boolean;
}

interface TrackPosition {
  coordinates: Coordinates;
  /** The recorded heading, or else the direction of travel. */
  headingDeg: number | null;
  /** The flown fraction of the track's length. */
  progress: number;
}

/** Returns the index of the last item at or before `timeS`, or 0 if all are later. */
function findIndexAtTime(items: readonly { t: number }[], timeS: number): number {
  let lowIndex = 0;
  let highIndex = items.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if ((items[middleIndex]?.t ?? 0) <= timeS) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

function estimateSpeedMs(fixes: readonly GpsSample[], timeS: number): number | null {
  const from = fixes[findIndexAtTime(fixes, timeS - SPEED_WINDOW_RADIUS_S)];
  const to = fixes[findIndexAtTime(fixes, timeS + SPEED_WINDOW_RADIUS_S)];
  if (!from || !to || to.t - from.t < SPEED_WINDOW_RADIUS_S) return null;
  return validateSpeed(calculateDistanceM(from, to) / (to.t - from.t));
}

/** Estimates once per second, because subtitles have up to 60 samples in each. */
function addEstimatedSpeeds(
  samples: readonly LogSample[],
  fixes: readonly GpsSample[],
): LogSample[] {
  const speedMsBySecond: (number | null)[] = [];
  return samples.map((sample) => {
    if (!hasPosition(sample)) return sample;
    const second = Math.round(sample.t);
    return { ...sample, speedMs: (speedMsBySecond[second] ??= estimateSpeedMs(fixes, second)) };
  });
}

/** Longitudes continue past ±180°, so that a track across the antimeridian stays one line. */
function listVertices(fixes: readonly GpsSample[], start: GpsSample): TrackVertex[] {
  let vertex: TrackVertex = { t: start.t, lat: start.lat, lon: start.lon, distanceM: 0 };
  const vertices = [vertex];
  const lastFix = fixes.at(-1);
  for (const fix of fixes) {
    const stepM = calculateDistanceM(vertex, fix);
    if (stepM < MIN_VERTEX_SPACING_M && fix !== lastFix) continue;
    const lon = fix.lon - 360 * Math.round((fix.lon - start.lon) / 360);
    vertex = { t: fix.t, lat: fix.lat, lon, distanceM: vertex.distanceM + stepM };
    vertices.push(vertex);
  }
  return vertices;
}

function calculateRange(values: readonly number[]): { min: number; max: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  const margin = Math.max(0, MIN_BOUNDS_RADIUS_DEG - (max - min) / 2);
  return { min: min - margin, max: max + margin };
}

function createTrack(fixes: readonly GpsSample[]): ReplayTrack | null {
  const [start] = fixes;
  if (!start || fixes.length < 2) return null;
  const vertices = listVertices(fixes, start);
  const latRange = calculateRange(vertices.map(({ lat }) => lat));
  const lonRange = calculateRange(vertices.map(({ lon }) => lon));
  const coordinates = vertices.map(({ lat, lon }) => [lon, lat]);
  return {
    fixes,
    vertices,
    start,
    line: { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } },
    bounds: {
      southWest: { lat: latRange.min, lon: lonRange.min },
      northEast: { lat: latRange.max, lon: lonRange.max },
    },
  };
}

export function createReplay(samples: readonly LogSample[]): Replay {
  const fixes = samples.filter(hasPosition);
  const track = createTrack(fixes);
  const isSpeedEstimated = track !== null && samples.every(({ speedMs }) => speedMs === null);
  return {
    samples: isSpeedEstimated ? addEstimatedSpeeds(samples, fixes) : samples,
    durationS: samples.at(-1)?.t ?? 0,
    track,
    isSpeedEstimated,
  };
}

/** Returns `undefined` inside a gap in the samples. */
export function findSampleAtTime(
  samples: readonly LogSample[],
  timeS: number,
): LogSample | undefined {
  const sample = samples[findIndexAtTime(samples, timeS)];
  return sample && timeS - sample.t <= MAX_SAMPLE_INTERVAL_S ? sample : undefined;
}

function calculateCourseDeg(vertices: readonly TrackVertex[], vertexIndex: number): number | null {
  const fromIndex = Math.min(vertexIndex, vertices.length - 2);
  const from = vertices[fromIndex];
  const to = vertices[fromIndex + 1];
  return from && to && to.distanceM > from.distanceM ? calculateBearingDeg(from, to) : null;
}

/** Without a fix at `timeS`, returns the last known position. */
export function findTrackPosition(
  { fixes, vertices, start }: ReplayTrack,
  timeS: number,
): TrackPosition {
  const { lat, lon, headingDeg } = fixes[findIndexAtTime(fixes, timeS)] ?? start;
  const vertexIndex = findIndexAtTime(vertices, timeS);
  const flownM = vertices[vertexIndex]?.distanceM ?? 0;
  const totalM = vertices.at(-1)?.distanceM ?? 0;
  return {
    coordinates: { lat, lon },
    headingDeg: headingDeg ?? calculateCourseDeg(vertices, vertexIndex),
    progress: totalM > 0 ? flownM / totalM : 0,
  };
}

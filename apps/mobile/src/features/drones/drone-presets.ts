import type { ClassMark } from './drone.schema';

/** `null` is a figure that was not found in a published specification. */
export interface DronePreset {
  model: string;
  weightG: number | null;
  maxWindMs: number;
  minTempC: number;
  maxTempC: number | null;
  classMark: ClassMark | null;
}

type PresetRow = [
  model: string,
  weightG: number | null,
  maxWindMs: number,
  minTempC: number,
  maxTempC: number | null,
  classMark: ClassMark | null,
];

/**
 * Mostly third-party transcriptions of manufacturers' specifications. Where they disagree, wind and
 * temperature have the more restrictive value. A sprayer's weight is its maximum take-off mass.
 */
const PRESET_ROWS: readonly PresetRow[] = [
  ['DJI Neo', 135, 8, 0, 40, 'C0'],
  ['DJI Neo 2', 151, 10.7, -10, null, 'C0'],
  ['DJI Flip', 249, 10.7, -10, 40, 'C0'],
  ['DJI Mini 2', 242, 10.5, 0, 40, null],
  ['DJI Mini 4K', 246, 10.7, 0, 40, 'C0'],
  ['DJI Mini 3', 248, 10.7, -10, 40, 'C0'],
  ['DJI Mini 3 Pro', 249, 10.7, -10, 40, 'C0'],
  ['DJI Mini 4 Pro', 249, 10.7, 0, 40, 'C0'],
  ['DJI Mini 5 Pro', 249, 12, -10, 40, 'C0'],
  ['DJI Air 2S', 595, 10.7, 0, 40, null],
  ['DJI Air 3', 720, 12, -10, 40, 'C1'],
  ['DJI Air 3S', 724, 12, -10, 40, 'C1'],
  ['DJI Avata', 410, 10.7, -10, 40, null],
  ['DJI Avata 2', 377, 10.7, -10, 40, 'C1'],
  ['DJI Mavic 3 Classic', 895, 12, -10, 40, 'C1'],
  ['DJI Mavic 3 Pro', 958, 12, -10, 40, 'C2'],
  ['DJI Mavic 4 Pro', 1063, 12, -10, 40, 'C2'],
  ['DJI Mavic 3E', 915, 12, -10, 40, 'C2'],
  ['DJI Mavic 3T', 920, 12, -10, 40, 'C2'],
  ['DJI Matrice 4E / 4T', 1219, 12, -10, 40, 'C2'],
  ['DJI Matrice 4TD', 2090, 12, -20, null, 'C2'],
  ['DJI Matrice 30T', 3770, 12, -20, 50, 'C2'],
  ['DJI Matrice 350 RTK', 9200, 12, -20, 50, 'C3'],
  ['DJI Matrice 400', 9740, 12, -20, 50, null],
  ['DJI Agras T25', 52_000, 6, 0, 45, null],
  ['DJI Agras T40', 101_000, 6, 0, 45, null],
  ['DJI Agras T50', 92_000, 6, 0, 45, null],
  ['Autel EVO Nano+', 249, 7.9, 0, 40, 'C0'],
  ['Autel EVO Lite+', 835, 10.7, 0, 40, 'C1'],
  ['Autel EVO II Pro V3', 1191, 10.7, -10, 40, 'C2'],
  ['Autel EVO Max 4T', 1999, 12, -20, 50, null],
  ['Parrot ANAFI Ai', null, 12, -10, 40, null],
  ['Parrot ANAFI USA', 500, 14.7, -36, 50, null],
  ['Skydio 2+', null, 11, -10, 40, null],
  ['Skydio X10', 2490, 12.8, -20, 45, null],
];

export const DRONE_PRESETS: readonly DronePreset[] = PRESET_ROWS.map(
  ([model, weightG, maxWindMs, minTempC, maxTempC, classMark]) => ({
    model,
    weightG,
    maxWindMs,
    minTempC,
    maxTempC,
    classMark,
  }),
);

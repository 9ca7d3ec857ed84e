/** East and north offsets from the take-off point, in arbitrary units. */
export type Waypoint = readonly [east: number, north: number];

function sampleCurve(pointCount: number, getWaypoint: (fraction: number) => Waypoint): Waypoint[] {
  return Array.from({ length: pointCount + 1 }, (_value, index) => getWaypoint(index / pointCount));
}

function createSurveyPattern(legCount: number): Waypoint[] {
  const rotation = 0.14;
  return Array.from({ length: 2 * legCount }, (_value, index): Waypoint => {
    const east = Math.floor(index / 2) * (1.2 / (legCount - 1));
    const north = Math.ceil(index / 2) % 2;
    return [east + rotation * north, north - rotation * east];
  });
}

export const FLIGHT_PATTERNS = {
  survey: createSurveyPattern(6),
  spiral: sampleCurve(60, (fraction) => {
    const angle = 3.6 * Math.PI * fraction;
    const radius = 1 - 0.8 * fraction;
    return [1 - radius * Math.cos(angle), radius * Math.sin(angle)];
  }),
  corridor: [
    [0, 0],
    [0.35, 0.8],
    [0.65, 0.45],
    [1, 0.95],
  ],
  figureEight: sampleCurve(48, (fraction) => [
    Math.sin(2 * Math.PI * fraction),
    0.5 * Math.sin(4 * Math.PI * fraction),
  ]),
} satisfies Record<string, readonly Waypoint[]>;

export type FlightPattern = keyof typeof FLIGHT_PATTERNS;

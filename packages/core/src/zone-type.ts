export const ZONE_TYPES = [
  'aerodrome',
  'heliport',
  'controlled',
  'restricted',
  'national_park',
  'protected',
] as const;

export type ZoneType = (typeof ZONE_TYPES)[number];

import type { Drone } from '../src/features/drones/drone.schema';
import type { FlightPhoto } from '../src/features/flights/flight-photo.schema';
import { createFlightContent } from '../src/features/flights/flight.rules';
import type { Flight } from '../src/features/flights/flight.schema';
import type { WeatherSnapshot } from '../src/features/flights/snapshot.schema';
import type { StoredRecord } from '../src/storage/record.schema';

/** Tuesday, 09:41 in Madrid. */
export const TEST_NOW = '2027-02-16T08:41:00.000Z';

let recordCount = 0;

export function buildRecordHeader(idPrefix: string): StoredRecord {
  recordCount += 1;
  return {
    id: `${idPrefix}-${recordCount}`,
    schemaVersion: 1,
    updatedAt: '2027-02-01T12:00:00.000Z',
  };
}

/** The default `id` is the default `droneId` of `buildFlight`. */
export function buildDrone(overrides: Partial<Drone> = {}): Drone {
  return {
    ...buildRecordHeader('drone'),
    id: 'drone',
    name: 'Mini 4 Pro',
    model: 'DJI Mini 4 Pro',
    serialNumber: '',
    classMark: 'C0',
    weightG: 249,
    maxWindKmh: 38,
    maxGustKmh: 38,
    minTempC: 0,
    maxTempC: 40,
    rainOk: false,
    archived: false,
    createdAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Builds a completed flight whose `endAt` follows from `startAt` and `durationMin`. */
export function buildFlight(overrides: Partial<Flight> = {}): Flight {
  const { startAt = '2027-02-15T15:20:00.000Z', durationMin = 27 } = overrides;
  return {
    ...buildRecordHeader('flight'),
    ...createFlightContent({
      droneId: 'drone',
      startAt,
      endAt: new Date(Date.parse(startAt) + durationMin * 60_000).toISOString(),
      lat: 40.5712,
      lon: -3.531,
      placeName: 'Solar plant, Cobeña',
      timeZone: 'Europe/Madrid',
    }),
    ...overrides,
  };
}

export function buildRunningFlight(overrides: Partial<Flight> = {}): Flight {
  return buildFlight({
    status: 'in_progress',
    startAt: '2027-02-16T08:28:12.000Z',
    endAt: null,
    durationMin: 0,
    ...overrides,
  });
}

export function buildFlightPhoto(overrides: Partial<FlightPhoto> = {}): FlightPhoto {
  const header = buildRecordHeader('photo');
  return {
    ...header,
    flightId: 'flight',
    localUri: `photos/${header.id}.jpg`,
    remoteUrl: null,
    takenAt: '2027-02-15T15:30:00.000Z',
    ...overrides,
  };
}

export function buildWeatherSnapshot(overrides: Partial<WeatherSnapshot> = {}): WeatherSnapshot {
  return {
    verdict: 'go',
    heightM: 60,
    windKmh: 14.2,
    gustKmh: 22,
    wind10mKmh: 11,
    windDirectionDeg: 225,
    precipMm: 0,
    visKm: 24,
    cloudPct: 10,
    tempC: 12,
    humidityPct: 55,
    kp: 2,
    fetchedAt: '2027-02-15T15:05:00.000Z',
    ...overrides,
  };
}

import {
  DAY_MS,
  fromWallClockMs,
  MINUTE_MS,
  toIsoInstant,
  toLocalDate,
} from '@hoverbook/core/time';
import {
  activeDroneIdValue,
  type Drone,
  droneCollection,
} from '../../src/features/drones/drone.schema';
import { flightPhotoCollection } from '../../src/features/flights/flight-photo.schema';
import { createFlightContent } from '../../src/features/flights/flight.rules';
import { flightCollection } from '../../src/features/flights/flight.schema';
import type { WeatherSnapshot } from '../../src/features/flights/snapshot.schema';
import {
  PILOT_PROFILE_ID,
  pilotProfileCollection,
} from '../../src/features/settings/pilot-profile.schema';
import type { RecordInput } from '../../src/storage/record.schema';
import type { SampleContext } from './sample-context';

const FLIGHT_COUNT = 60;
const TIME_ZONE = 'Europe/Madrid';

const MINI: RecordInput<Drone> = {
  id: 'sample-drone-mini',
  name: 'Mini 4 Pro',
  model: 'DJI Mini 4 Pro',
  serialNumber: 'SAMPLE0001',
  classMark: 'C0',
  weightG: 249,
  maxWindKmh: 38,
  maxGustKmh: 38,
  minTempC: 0,
  maxTempC: 40,
  rainOk: false,
  archived: false,
  createdAt: '2025-01-01T12:00:00.000Z',
};
const AGRAS: RecordInput<Drone> = {
  ...MINI,
  id: 'sample-drone-agras',
  name: 'Agras T25',
  model: 'DJI Agras T25',
  serialNumber: 'SAMPLE0002',
  classMark: null,
  weightG: 52_000,
  maxWindKmh: 21,
  maxGustKmh: 21,
  maxTempC: 45,
  createdAt: '2025-02-01T12:00:00.000Z',
};
const MAVIC: RecordInput<Drone> = {
  ...MINI,
  id: 'sample-drone-mavic',
  name: 'Mavic 3E',
  model: 'DJI Mavic 3E',
  serialNumber: 'SAMPLE0003',
  classMark: 'C2',
  weightG: 915,
  maxWindKmh: 43,
  maxGustKmh: 43,
  minTempC: -10,
  createdAt: '2025-03-01T12:00:00.000Z',
};

const FLIGHT_TEMPLATES = [
  {
    placeName: 'Solar plant, Cobeña',
    lat: 40.5712,
    lon: -3.531,
    droneId: MINI.id,
    operationType: 'open',
    startTime: '16:20',
    durationMin: 27,
    remarks: 'Visual inspection of rows 1 to 12. Two cracked panels in row 7.',
  },
  {
    placeName: 'Olive grove, Chinchón',
    lat: 40.1287,
    lon: -3.4402,
    droneId: AGRAS.id,
    operationType: 'agro',
    startTime: '08:05',
    durationMin: 48,
    remarks: '',
  },
  {
    placeName: 'Castle, Manzanares',
    lat: 40.7272,
    lon: -3.8621,
    droneId: MINI.id,
    operationType: 'open',
    startTime: '17:42',
    durationMin: 19,
    remarks: '',
  },
  {
    placeName: 'Power line, Daganzo',
    lat: 40.5531,
    lon: -3.4418,
    droneId: MAVIC.id,
    operationType: 'specific',
    startTime: '10:15',
    durationMin: 34,
    remarks: 'Towers 14 to 22. Stork nest on tower 19.',
  },
  {
    placeName: 'School field',
    lat: 40.6104,
    lon: -3.4876,
    droneId: MINI.id,
    operationType: 'training',
    startTime: '11:00',
    durationMin: 22,
    remarks: '',
  },
] as const;

function createWeatherSnapshot(flightIndex: number, startMs: number): WeatherSnapshot {
  const wind10mKmh = 5 + ((flightIndex * 3) % 4);
  return {
    verdict: 'go',
    heightM: 60,
    wind10mKmh,
    windKmh: Math.round(wind10mKmh * 1.3),
    gustKmh: wind10mKmh * 2,
    windDirectionDeg: (225 + flightIndex * 40) % 360,
    precipMm: 0,
    visKm: 24,
    cloudPct: (10 + flightIndex * 15) % 70,
    tempC: 12 + (flightIndex % 9),
    humidityPct: 55,
    kp: 2,
    fetchedAt: toIsoInstant(startMs - 12 * MINUTE_MS),
  };
}

/** Loads three drones and about a year of flights, further apart the older they are. */
export function loadLogbookSample({ database, nowMs }: SampleContext): void {
  for (const drone of [MINI, AGRAS, MAVIC]) database.getCollection(droneCollection).save(drone);
  database.getValue(activeDroneIdValue).set(MINI.id);
  database.getCollection(pilotProfileCollection).save({
    id: PILOT_PROFILE_ID,
    name: 'Sample pilot',
    operatorNumber: 'ESPsample0000001',
    certificateNumber: 'ESP-RP-sample000001',
    priorFlightMin: 720,
  });

  for (let flightIndex = 0; flightIndex < FLIGHT_COUNT; flightIndex += 1) {
    const cycleIndex = Math.floor(flightIndex / FLIGHT_TEMPLATES.length);
    const { startTime, durationMin, ...fields } =
      FLIGHT_TEMPLATES[flightIndex % FLIGHT_TEMPLATES.length] ?? FLIGHT_TEMPLATES[0];
    const ageDays = 1 + flightIndex * 2 + cycleIndex * (8 + cycleIndex);
    const localDate = toLocalDate(nowMs - ageDays * DAY_MS, TIME_ZONE);
    const startMs = fromWallClockMs(Date.parse(`${localDate}T${startTime}:00Z`), TIME_ZONE);
    const endMs = startMs + (durationMin + ((cycleIndex * 7) % 16)) * MINUTE_MS;
    database.getCollection(flightCollection).save({
      id: `sample-flight-${flightIndex}`,
      ...createFlightContent({
        ...fields,
        timeZone: TIME_ZONE,
        startAt: toIsoInstant(startMs),
        endAt: toIsoInstant(endMs),
        batteries: Math.ceil(durationMin / 30),
        weatherSnapshot: createWeatherSnapshot(flightIndex, startMs),
      }),
    });
  }
}

/** Requires `loadLogbookSample`. */
export function loadLongNamesSample({ database }: SampleContext): void {
  const drones = database.getCollection(droneCollection);
  drones.update(MINI.id, { name: 'Mini 4 Pro with the long-range batteries and strobe light' });
  drones.update(MAVIC.id, { archived: true });
  database.getCollection(flightCollection).update('sample-flight-0', {
    placeName: 'Photovoltaic plant, north-east extension, San Sebastián de los Reyes',
    remarks: 'Thermal inspection of every string, repeated after the inverter restart. '.repeat(4),
    acknowledgedWarnings: ['weather_no_go', 'checklist_incomplete'],
  });
}

export function loadUnreadableFlightSample({ database, dependencies }: SampleContext): void {
  dependencies.storage.records.set('flights/sample-flight-damaged', '{"id":"sample-fli');
  database.getCollection(flightCollection).reload();
}

export function loadAbsentPhotoSample({ database }: SampleContext): void {
  database.getCollection(flightPhotoCollection).save({
    id: 'sample-photo-absent',
    flightId: 'sample-flight-0',
    localUri: 'photos/absent.jpg',
    remoteUrl: null,
    takenAt: toIsoInstant(0),
  });
}

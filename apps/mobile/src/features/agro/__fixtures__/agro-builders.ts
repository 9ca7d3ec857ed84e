import { buildDrone, buildFlight, buildRecordHeader } from '../../../../test/builders';
import type { Flight } from '../../flights/flight.schema';
import { EMPTY_PILOT_PROFILE } from '../../settings/pilot-profile.schema';
import type { AgroExportInput } from '../agro-report.document';
import type { AgroReport } from '../agro-report.schema';
import { createFlightSnapshot, sortJobFlights } from '../report-flights.rules';

export const AGRO_DRONE = buildDrone({
  name: 'Agras',
  model: 'DJI Agras T25',
  serialNumber: 'TESTSERIAL000025',
});

/** The default `id` is the `flightId` of `buildAgroReport`. */
export function buildAgroFlight(overrides: Partial<Flight> = {}): Flight {
  return buildFlight({
    id: 'agro-flight',
    operationType: 'agro',
    placeName: 'Olive grove, Chinchón',
    startAt: '2027-02-13T07:05:00.000Z',
    durationMin: 48,
    ...overrides,
  });
}

/** Builds the simplest report: one plot of 10 ha at 2 L/ha, with unknown conditions. */
export function buildAgroReport(overrides: Partial<AgroReport> = {}): AgroReport {
  return {
    ...buildRecordHeader('report'),
    flightId: 'agro-flight',
    additionalFlightIds: [],
    flightSnapshots: [createFlightSnapshot(buildAgroFlight(), AGRO_DRONE)],
    grower: 'Test Farm',
    crop: 'Olive',
    product: 'Foliar feed',
    plots: [{ name: 'North', ha: 10, doseLHa: 2, reference: '' }],
    additionalProducts: [],
    windKmh: null,
    windDirectionDeg: null,
    tempC: null,
    humidityPct: null,
    forecastConditionNames: [],
    productAuthorizationNumber: '',
    eppoCode: '',
    bbchStage: null,
    targetPest: '',
    sprayVolumeLHa: null,
    applicatorLicence: '',
    permitNumber: '',
    remarks: '',
    ...overrides,
  };
}

/** Builds a report of two flights, two plots and two products, with every optional field. */
export function buildDetailedAgroReport(overrides: Partial<AgroReport> = {}): AgroReport {
  const laterFlight = buildAgroFlight({ id: 'later-flight', startAt: '2027-02-13T08:10:00.000Z' });
  return buildAgroReport({
    additionalFlightIds: [laterFlight.id],
    flightSnapshots: [buildAgroFlight(), laterFlight].map((flight) =>
      createFlightSnapshot(flight, AGRO_DRONE),
    ),
    plots: [
      { name: 'North', ha: 10, doseLHa: 2, reference: '28:52:0:0:12:34:1' },
      { name: 'Cañada', ha: 1.125, doseLHa: 2.4, reference: '28:52:0:0:12:35:2' },
    ],
    additionalProducts: [
      { name: 'Copper', authorizationNumber: 'TEST-00002', dosePerHa: 1.2, unit: 'kg' },
    ],
    windKmh: 12.5,
    windDirectionDeg: 225,
    tempC: 20,
    humidityPct: 50,
    forecastConditionNames: ['windDirectionDeg', 'tempC', 'humidityPct'],
    productAuthorizationNumber: 'TEST-00001',
    eppoCode: 'OLVEU',
    bbchStage: 9,
    targetPest: 'Peacock spot',
    sprayVolumeLHa: 40,
    applicatorLicence: 'LICENCE-01',
    permitNumber: 'PERMIT-01',
    remarks: 'Safety interval: 14 days.',
    ...overrides,
  });
}

export function buildAgroExportInput(report: AgroReport): AgroExportInput {
  return {
    report,
    flights: sortJobFlights(report.flightSnapshots),
    pilot: { ...EMPTY_PILOT_PROFILE, name: 'Test Pilot', operatorNumber: 'ESP-TEST-0001' },
  };
}

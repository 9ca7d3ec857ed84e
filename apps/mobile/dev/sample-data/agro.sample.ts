import { HOUR_MS, toIsoInstant } from '@hoverbook/core/time';
import { createDraftFromReport } from '../../src/features/agro/agro-draft.rules';
import type { AgroReportInput } from '../../src/features/agro/agro-form.schema';
import { agroReportCollection } from '../../src/features/agro/agro-report.schema';
import { readFlightSnapshot, saveDraft } from '../../src/features/agro/agro-report.service';
import { getForecastConditions } from '../../src/features/agro/spray-conditions.rules';
import { flightCollection } from '../../src/features/flights/flight.schema';
import { DEFAULT_SETTINGS } from '../../src/features/settings/settings.schema';
import { createFormatter } from '../../src/i18n/formatter';
import type { Database } from '../../src/storage/database';
import type { SampleContext } from './sample-context';

function createSampleReport(database: Database, flightIndex: number): AgroReportInput {
  const flightId = `sample-flight-${flightIndex}`;
  const flightSnapshot = readFlightSnapshot(database, flightId);
  if (!flightSnapshot) throw new Error(`flightId (${flightId}) is not in the sample logbook`);
  const weather = database.getCollection(flightCollection).get(flightId)?.weatherSnapshot ?? null;
  return {
    ...getForecastConditions(weather),
    id: `sample-agro-${flightIndex}`,
    flightId,
    additionalFlightIds: [],
    flightSnapshots: [flightSnapshot],
    grower: 'Sample olive farm',
    crop: 'Olive',
    product: 'Foliar feed',
    plots: [
      { name: 'North slope', ha: 10, doseLHa: 2, reference: '00:000:0:0:12:34:1' },
      { name: 'River terrace', ha: 4.35, doseLHa: 2.5, reference: '00:000:0:0:12:35:2' },
    ],
    additionalProducts: [
      { name: 'Copper hydroxide', authorizationNumber: 'SAMPLE-02', dosePerHa: 1.2, unit: 'kg' },
    ],
    productAuthorizationNumber: 'SAMPLE-01',
    eppoCode: 'OLVEU',
    bbchStage: 11,
    targetPest: 'Peacock spot',
    sprayVolumeLHa: 40,
    applicatorLicence: 'SAMPLE-LICENCE',
    permitNumber: 'SAMPLE-PERMIT',
    remarks: '',
  };
}

/** Requires `loadLogbookSample`. */
export function loadAgroSample({ database }: SampleContext): void {
  const reports = database.getCollection(agroReportCollection);
  reports.save(createSampleReport(database, 1));
  reports.save({
    ...createSampleReport(database, 11),
    grower: 'Sample cooperative',
    product: 'Fruit fly bait',
    productAuthorizationNumber: 'SAMPLE-03',
    targetPest: 'Olive fruit fly',
    bbchStage: 81,
    plots: [{ name: 'Old grove', ha: 22.4, doseLHa: 1, reference: '' }],
    additionalProducts: [],
  });
}

/** Adds drafts, and a report with long names, drift warnings and a deleted flight. */
export function loadAgroEdgeCaseSample({ database }: SampleContext): void {
  const report = database.getCollection(agroReportCollection).save({
    ...createSampleReport(database, 16),
    grower: 'Sample cooperative of the olive growers of the lower river valley',
    product: 'Concentrated suspension of copper oxychloride with wetting agent',
    plots: [
      {
        name: 'Terraces between the old mill and the main road',
        ha: 1234.56,
        doseLHa: 2.75,
        reference: '',
      },
    ],
    windKmh: 17,
    windDirectionDeg: null,
    tempC: 30,
    humidityPct: 30,
    forecastConditionNames: [],
  });
  database.getCollection(flightCollection).remove(report.flightId);

  const draft = createDraftFromReport(
    report,
    DEFAULT_SETTINGS,
    createFormatter('en', DEFAULT_SETTINGS),
  );
  saveDraft(database, { ...draft, crop: 'Olive, young trees' });
  saveDraft(database, { ...draft, reportId: 'sample-agro-draft', grower: '', product: '' });
}

/** Adds two further flights on the morning of `sample-flight-6`. */
export function loadAgroJobFlightsSample({ database }: SampleContext): void {
  const flights = database.getCollection(flightCollection);
  const flight = flights.get('sample-flight-6');
  if (!flight?.endAt) throw new Error('Flight sample-flight-6 is not in the sample logbook');
  for (const hourCount of [1, 2]) {
    flights.save({
      ...flight,
      id: `${flight.id}-${hourCount}`,
      startAt: toIsoInstant(Date.parse(flight.startAt) + hourCount * HOUR_MS),
      endAt: toIsoInstant(Date.parse(flight.endAt) + hourCount * HOUR_MS),
    });
  }
}

/** Adds a report for a flight one hour after `sample-flight-6`. */
export function loadAgroSameJobSample(context: SampleContext): void {
  const { database } = context;
  loadAgroJobFlightsSample(context);
  const flight = readFlightSnapshot(database, 'sample-flight-6-1');
  if (!flight) throw new Error('Flight sample-flight-6-1 is not in the sample logbook');
  database
    .getCollection(agroReportCollection)
    .save({ ...createSampleReport(database, 6), flightId: flight.id, flightSnapshots: [flight] });
}

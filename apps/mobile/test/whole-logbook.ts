import { buildAgroReport } from '../src/features/agro/__fixtures__/agro-builders';
import { RECORD_COLLECTIONS } from '../src/features/record-catalog/record-collections';
import { buildSoraAssessment } from '../src/features/risk/__fixtures__/assessment-builders';
import {
  EMPTY_PILOT_PROFILE,
  PILOT_PROFILE_ID,
} from '../src/features/settings/pilot-profile.schema';
import type { Database } from '../src/storage/database';
import type { StoredRecord } from '../src/storage/record.schema';
import {
  buildDrone,
  buildFlight,
  buildFlightPhoto,
  buildRecordHeader,
  buildWeatherSnapshot,
} from './builders';
import { buildRun, buildTemplate } from './checklist-builders';
import { buildLogImport } from './log-import-builders';

/** One record of every collection, attached to the flight with the id `flight` where it can be. */
export const RECORD_BY_COLLECTION_NAME = {
  pilotProfiles: { ...buildRecordHeader('profile'), ...EMPTY_PILOT_PROFILE, id: PILOT_PROFILE_ID },
  drones: buildDrone(),
  savedSites: { ...buildRecordHeader('site'), name: 'School field', lat: 40.6, lon: -3.5 },
  checklistTemplates: { ...buildRecordHeader('template'), ...buildTemplate() },
  checklistRuns: buildRun({ id: 'run', flightId: 'flight' }),
  riskAssessments: buildSoraAssessment({ id: 'assessment' }),
  flights: buildFlight({
    id: 'flight',
    weatherSnapshot: buildWeatherSnapshot(),
    checklistRunIds: ['run'],
    riskAssessmentId: 'assessment',
    logImportId: 'log',
  }),
  flightPhotos: buildFlightPhoto({ id: 'photo', flightId: 'flight', localUri: 'photos/photo.jpg' }),
  logImports: buildLogImport({ id: 'log', flightId: 'flight', samplesPath: 'logs/log.bin' }),
  agroReports: buildAgroReport({ flightId: 'flight' }),
};

export function seedWholeLogbook(database: Database): void {
  const recordByName: Record<string, StoredRecord> = RECORD_BY_COLLECTION_NAME;
  for (const definition of RECORD_COLLECTIONS) {
    const record = recordByName[definition.name];
    if (!record) throw new Error(`RECORD_BY_COLLECTION_NAME has no key ${definition.name}`);
    database.getCollection(definition).putEntries([record]);
  }
}

/** Returns the live records by storage key, without the device-specific `syncedAt`. */
export function readWholeLogbook(database: Database): Record<string, StoredRecord> {
  return Object.fromEntries(
    RECORD_COLLECTIONS.flatMap((definition) =>
      database
        .getCollection(definition)
        .list()
        .map((record) => [`${definition.name}/${record.id}`, { ...record, syncedAt: undefined }]),
    ),
  );
}

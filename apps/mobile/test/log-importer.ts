import { createMemoryFileStore } from '../dev/memory-file-store';
import { type Drone, droneCollection } from '../src/features/drones/drone.schema';
import { type Flight, flightCollection } from '../src/features/flights/flight.schema';
import {
  type ImportChoice,
  isReadyToSave,
  planImports,
} from '../src/features/log-import/import-plan.rules';
import { logImportCollection } from '../src/features/log-import/log-import.schema';
import { saveImport } from '../src/features/log-import/log-import.service';
import { readLogFiles, type ReadProgress } from '../src/features/log-import/log-reader.service';
import type { PickedFile } from '../src/platform/document-picker';
import type { FileContent } from '../src/platform/file-store';
import { buildDrone, buildRecordHeader, TEST_NOW } from './builders';
import { createLogFile } from './flight-log-files';
import { createMemoryStorage, createTestDatabase } from './memory-storage';

/** Has the default serial number of `simulateFlight`. */
export const SIMULATED_DRONE = buildDrone({ serialNumber: 'TESTSERIAL0000010001' });

export function readTestFiles(
  files: readonly PickedFile[],
  { signal = new AbortController().signal, onProgress = (_progress: ReadProgress) => {} } = {},
) {
  const environment = {
    createId: () => buildRecordHeader('import').id,
    getNowMs: () => Date.parse(TEST_NOW),
    findPlaceName: async () => 'Near Cobeña',
    fallbackTimeZone: 'Atlantic/Canary',
  };
  return readLogFiles(files, environment, { signal, onProgress });
}

/** Runs the import's services on an in-memory logbook, in the order that the screen runs them. */
export function createLogImporter({
  drones = [SIMULATED_DRONE],
  flights = [],
}: { drones?: Drone[]; flights?: Flight[] } = {}) {
  const storage = createMemoryStorage();
  const database = createTestDatabase({ storage });
  const files = createMemoryFileStore();
  database.getCollection(droneCollection).putEntries(drones);
  database.getCollection(flightCollection).putEntries(flights);
  const listFlights = () => database.getCollection(flightCollection).list();
  const listLogs = () => database.getCollection(logImportCollection).list();

  /** `choice` applies to every file. */
  async function planFiles(contents: FileContent[], choice: ImportChoice = {}) {
    const result = await readTestFiles(contents.map((content) => createLogFile(content)));
    const candidates = result?.candidates ?? [];
    return planImports(
      candidates,
      Object.fromEntries(candidates.map(({ content }) => [content.id, choice])),
      {
        logs: listLogs(),
        flights: listFlights(),
        drones,
        defaultDroneId: drones[0]?.id,
        defaultFlightId: undefined,
        defaultStartMs: Date.parse(TEST_NOW),
        hasSamplesFile: files.exists,
      },
    );
  }

  async function importFiles(contents: FileContent[], choice?: ImportChoice) {
    const plans = await planFiles(contents, choice);
    for (const plan of plans.filter(isReadyToSave)) await saveImport(database, files, plan);
    return plans;
  }

  return { storage, database, files, listFlights, listLogs, planFiles, importFiles };
}

import type { AppDependencies } from '../../platform/app-dependencies';
import type { FileReadHandle, FileStore } from '../../platform/file-store';
import type { Database } from '../../storage/database';
import { activeDroneIdValue } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { restoreRecords, selectRecordsToRestore } from '../record-catalog/restore.service';
import { DEFAULT_SETTINGS, type Settings, settingsValue } from '../settings/settings.schema';
import { BackupFileError } from './backup-file-error';
import type { Manifest } from './backup-file.schema';
import type { VerifiedBackup } from './backup-verification.service';
import type { ReportProgress } from './file-chunks';
import { streamZipEntry, type ZipEntry } from './zip-reader';

export interface RestoreResult {
  recordCount: number;
  fileCount: number;
}

function assertOneRunningFlight(database: Database, backup: VerifiedBackup): void {
  const backupFlights = backup.recordsByCollection.get(flightCollection) ?? [];
  const mergedFlightById = new Map(
    [
      ...database.getCollection(flightCollection).list(),
      ...selectRecordsToRestore(database, flightCollection, backupFlights),
    ].map((flight) => [flight.id, flight]),
  );
  const runningCount = [...mergedFlightById.values()].filter(
    (flight) => 'status' in flight && flight.status === 'in_progress',
  ).length;
  if (runningCount > 1) {
    throw new BackupFileError(
      'flightInProgress',
      `The restore would leave ${runningCount} flights in progress`,
    );
  }
}

/** Paths come from validated records, never from entry names, so they stay inside app storage. */
function selectFilePaths(
  database: Database,
  files: FileStore,
  backup: VerifiedBackup,
): Set<string> {
  const paths = [...backup.recordsByCollection].flatMap(([definition, backupRecords]) => {
    const restoredRecords = selectRecordsToRestore(database, definition, backupRecords);
    const localPaths = database
      .getCollection(definition)
      .list()
      .flatMap((record) => definition.listFilePaths(record));
    return [
      ...restoredRecords.flatMap((record) => definition.listFilePaths(record)),
      ...localPaths.filter((path) => !files.exists(path)),
    ];
  });
  return new Set(paths);
}

async function extractFile(
  handle: FileReadHandle,
  entry: ZipEntry,
  files: FileStore,
  path: string,
): Promise<void> {
  const output = await files.openWriteHandle(path);
  try {
    await streamZipEntry(handle, entry, (chunk) => output.write(chunk));
    await output.close();
  } catch (error) {
    output.abort();
    throw error;
  }
}

/** A setting that the pilot has changed on this device is kept. */
function restoreSettings(database: Database, manifest: Manifest): void {
  const storedSettings = database.getValue(settingsValue);
  const changedEntries = Object.entries(storedSettings.get()).filter(
    ([name, value]) => value !== DEFAULT_SETTINGS[name as keyof Settings],
  );
  storedSettings.set({ ...manifest.settings, ...Object.fromEntries(changedEntries) });
  const activeDroneId = database.getValue(activeDroneIdValue);
  activeDroneId.set(activeDroneId.get() ?? manifest.activeDroneId);
}

/** Writes files before the records that refer to them. Repeating it completes an interrupted run. */
export async function restoreBackup(
  database: Database,
  { files, getNowMs }: Pick<AppDependencies, 'files' | 'getNowMs'>,
  backup: VerifiedBackup,
  reportProgress: ReportProgress,
): Promise<RestoreResult> {
  assertOneRunningFlight(database, backup);
  const selectedPaths = selectFilePaths(database, files, backup);
  const fileEntries = [...backup.entryByFilePath].filter(([path]) => selectedPaths.has(path));
  const stepCount = fileEntries.length + backup.recordsByCollection.size;

  for (const [fileIndex, [path, entry]] of fileEntries.entries()) {
    await reportProgress(fileIndex / stepCount);
    await extractFile(backup.handle, entry, files, path);
  }
  let recordCount = 0;
  for (const [collectionIndex, [definition, records]] of [
    ...backup.recordsByCollection,
  ].entries()) {
    await reportProgress((fileEntries.length + collectionIndex) / stepCount);
    recordCount += restoreRecords(database, definition, records, getNowMs());
  }
  restoreSettings(database, backup.manifest);
  return { recordCount, fileCount: fileEntries.length };
}

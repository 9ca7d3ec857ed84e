import { toIsoInstant } from '@hoverbook/core/time';
import { strToU8, Zip, ZipPassThrough } from 'fflate';
import type { AppDependencies } from '../../platform/app-dependencies';
import type { FileStore, FileWriteHandle } from '../../platform/file-store';
import type { Database } from '../../storage/database';
import type { StoredRecord } from '../../storage/record.schema';
import { activeDroneIdValue } from '../drones/drone.schema';
import { RECORD_COLLECTIONS } from '../record-catalog/record-collections';
import { settingsValue } from '../settings/settings.schema';
import { BackupFileError } from './backup-file-error';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  lastBackupFileValue,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  toFileEntryName,
} from './backup-file.schema';
import { readChunks, type ReportProgress } from './file-chunks';
import { calculateLogbookChecksum } from './logbook-checksum';

const RECORDS_PER_ENTRY = 500;
/** Without ZIP64 the format ends at 4 GiB and 65,535 entries. The margins are for the records. */
const MAX_TOTAL_FILE_BYTES = 4_000_000_000;
const MAX_FILE_COUNT = 60_000;

interface BackupContent {
  manifest: Manifest;
  recordsByEntryName: Map<string, readonly StoredRecord[]>;
  missingFileCount: number;
}

/** Synchronous, so that the backup is one consistent state of the logbook. */
function collectContent(database: Database, files: FileStore, createdAt: string): BackupContent {
  const recordsByEntryName = new Map<string, readonly StoredRecord[]>();
  const recordEntries: Manifest['recordEntries'] = [];
  const unreadableRecords: Manifest['unreadableRecords'] = [];
  const referencedPaths = new Set<string>();

  for (const definition of RECORD_COLLECTIONS) {
    const collectionName = definition.name;
    const collection = database.getCollection(definition);
    const records = collection.list();
    for (let startIndex = 0; startIndex < records.length; startIndex += RECORDS_PER_ENTRY) {
      const entryName = `records/${collectionName}-${startIndex / RECORDS_PER_ENTRY + 1}.json`;
      recordEntries.push({ collectionName, entryName });
      recordsByEntryName.set(entryName, records.slice(startIndex, startIndex + RECORDS_PER_ENTRY));
    }
    for (const path of records.flatMap((record) => definition.listFilePaths(record)))
      referencedPaths.add(path);
    for (const { storedText } of collection.listUnreadable())
      unreadableRecords.push({ collectionName, storedText });
  }

  const filePaths = [...referencedPaths].filter((path) => files.exists(path));
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    settings: database.getValue(settingsValue).get(),
    activeDroneId: database.getValue(activeDroneIdValue).get(),
    recordEntries,
    filePaths,
    unreadableRecords,
  };
  return {
    manifest,
    recordsByEntryName,
    missingFileCount: referencedPaths.size - filePaths.length,
  };
}

function assertWithinLimits(files: FileStore, filePaths: string[]): void {
  const totalBytes = filePaths.reduce((sum, path) => sum + (files.getSizeBytes(path) ?? 0), 0);
  if (totalBytes > MAX_TOTAL_FILE_BYTES || filePaths.length > MAX_FILE_COUNT) {
    throw new BackupFileError(
      'tooLarge',
      `${filePaths.length} files of ${totalBytes} bytes exceed the ZIP limits`,
    );
  }
}

function addJsonEntry(zip: Zip, entryName: string, value: unknown): void {
  const entry = new ZipPassThrough(entryName);
  zip.add(entry);
  entry.push(strToU8(JSON.stringify(value)), true);
}

async function addFileEntry(zip: Zip, files: FileStore, path: string): Promise<void> {
  const entry = new ZipPassThrough(toFileEntryName(path));
  const handle = await files.openReadHandle(path);
  try {
    zip.add(entry);
    await readChunks(handle, (chunk) => entry.push(chunk));
    entry.push(new Uint8Array(), true);
  } finally {
    handle.close();
  }
}

async function writeArchive(
  { manifest, recordsByEntryName }: BackupContent,
  files: FileStore,
  output: FileWriteHandle,
  reportProgress: ReportProgress,
): Promise<void> {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    output.write(chunk);
  });
  const steps = [
    ...[...recordsByEntryName].map(
      ([entryName, records]) =>
        () =>
          addJsonEntry(zip, entryName, records),
    ),
    ...manifest.filePaths.map((path) => () => addFileEntry(zip, files, path)),
  ];

  addJsonEntry(zip, MANIFEST_ENTRY_NAME, manifest);
  for (const [stepIndex, runStep] of steps.entries()) {
    await runStep();
    await reportProgress((stepIndex + 1) / steps.length);
  }
  zip.end();
}

/**
 * Streams the backup to `output`, and deletes the partial file on failure. `missingFileCount`
 * counts the photos and tracks that are not on this device.
 */
export async function exportBackup(
  database: Database,
  { files, getNowMs }: Pick<AppDependencies, 'files' | 'getNowMs'>,
  output: FileWriteHandle,
  reportProgress: ReportProgress,
): Promise<{ missingFileCount: number; unreadableCount: number }> {
  const createdAt = toIsoInstant(getNowMs());
  const logbookChecksum = calculateLogbookChecksum(database);
  let content: BackupContent;
  try {
    content = collectContent(database, files, createdAt);
    assertWithinLimits(files, content.manifest.filePaths);
    await writeArchive(content, files, output, reportProgress);
    await output.close();
  } catch (error) {
    output.abort();
    throw error;
  }
  database.getValue(lastBackupFileValue).set({ createdAt, logbookChecksum });
  return {
    missingFileCount: content.missingFileCount,
    unreadableCount: content.manifest.unreadableRecords.length,
  };
}

import { strFromU8 } from 'fflate';
import type { FileReadHandle } from '../../platform/file-store';
import type { CollectionDefinition } from '../../storage/collection-definition';
import { parseJson } from '../../storage/parse-json';
import { isTombstone, type StoredRecord } from '../../storage/record.schema';
import { RECORD_COLLECTIONS } from '../record-catalog/record-collections';
import { BackupFileError } from './backup-file-error';
import {
  BACKUP_VERSION,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
  toFileEntryName,
} from './backup-file.schema';
import type { ReportProgress } from './file-chunks';
import { readZipDirectory, readZipEntry, streamZipEntry, type ZipEntry } from './zip-reader';

export interface VerifiedBackup {
  handle: FileReadHandle;
  manifest: Manifest;
  recordsByCollection: Map<CollectionDefinition, StoredRecord[]>;
  entryByFilePath: Map<string, ZipEntry>;
  /** Records that neither the exporting release nor this one can read. */
  unreadableCount: number;
}

async function readJsonEntry(handle: FileReadHandle, entry: ZipEntry): Promise<unknown> {
  return parseJson(strFromU8(await readZipEntry(handle, entry)));
}

function parseManifest(json: unknown): Manifest {
  const version = manifestHeaderSchema.safeParse(json).data?.version;
  if (version === undefined)
    throw new BackupFileError('foreign', 'The archive has no Hoverbook manifest');
  if (version > BACKUP_VERSION)
    throw new BackupFileError('newer', `version (${version}) is above ${BACKUP_VERSION}`);
  const result = manifestSchema.safeParse(json);
  if (!result.success) throw new BackupFileError('damaged', 'The manifest fails validation');
  return result.data;
}

function getDefinition(collectionName: string): CollectionDefinition {
  const definition = RECORD_COLLECTIONS.find(({ name }) => name === collectionName);
  if (!definition)
    throw new BackupFileError('newer', `collectionName (${collectionName}) is unknown`);
  return definition;
}

function parseRecords(definition: CollectionDefinition, json: unknown): StoredRecord[] {
  if (!Array.isArray(json))
    throw new BackupFileError('damaged', `An entry of ${definition.name} is not a JSON array`);
  return json.map((value) => {
    const result = definition.parseEntry(value);
    if (result.status === 'valid' && !isTombstone(result.entry)) return result.entry;
    const problem = result.status === 'newer' ? 'newer' : 'damaged';
    throw new BackupFileError(problem, `A record of ${definition.name} is ${problem}`);
  });
}

/** Checks the checksum of every entry and the schema of every record. It writes nothing. */
export async function verifyBackup(
  handle: FileReadHandle,
  reportProgress: ReportProgress,
): Promise<VerifiedBackup> {
  const entryByName = await readZipDirectory(handle);
  const manifestEntry = entryByName.get(MANIFEST_ENTRY_NAME);
  const manifest = parseManifest(manifestEntry && (await readJsonEntry(handle, manifestEntry)));
  const recordsByCollection = new Map<CollectionDefinition, StoredRecord[]>(
    RECORD_COLLECTIONS.map((definition) => [definition, []]),
  );
  const entryByFilePath = new Map<string, ZipEntry>();
  const entryCount = manifest.recordEntries.length + manifest.filePaths.length;
  let verifiedCount = 0;

  async function beginEntry(entryName: string): Promise<ZipEntry> {
    await reportProgress(verifiedCount / entryCount);
    verifiedCount += 1;
    const entry = entryByName.get(entryName);
    if (!entry) throw new BackupFileError('damaged', `Entry ${entryName} is missing`);
    return entry;
  }

  for (const { collectionName, entryName } of manifest.recordEntries) {
    const definition = getDefinition(collectionName);
    const json = await readJsonEntry(handle, await beginEntry(entryName));
    recordsByCollection.get(definition)?.push(...parseRecords(definition, json));
  }
  for (const filePath of manifest.filePaths) {
    const entry = await beginEntry(toFileEntryName(filePath));
    await streamZipEntry(handle, entry, () => undefined);
    entryByFilePath.set(filePath, entry);
  }
  let unreadableCount = 0;
  // This release may be able to read a record that was too new for the exporting one.
  for (const { collectionName, storedText } of manifest.unreadableRecords) {
    const definition = getDefinition(collectionName);
    const result = definition.parseEntry(parseJson(storedText));
    if (result.status !== 'valid') unreadableCount += 1;
    else if (!isTombstone(result.entry)) recordsByCollection.get(definition)?.push(result.entry);
  }
  return { handle, manifest, recordsByCollection, entryByFilePath, unreadableCount };
}

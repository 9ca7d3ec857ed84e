/**
 * Reads a ZIP file through its central directory (PKWARE APPNOTE, section 4.3), without ZIP64.
 * fflate's streaming reader checks no CRC and truncates an entry that contains a ZIP signature.
 */
import { buf as updateCrc32 } from 'crc-32';
import { inflateSync, strFromU8 } from 'fflate';
import type { FileReadHandle } from '../../platform/file-store';
import { BackupFileError } from './backup-file-error';
import { type ChunkConsumer, readChunks } from './file-chunks';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26, extraLength: 28 };
const END_RECORD = { signature: 0x06054b50, size: 22, directorySize: 12, directoryOffset: 16 };
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  size: 46,
  method: 10,
  crc32: 16,
  storedSize: 20,
  contentSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const MAX_COMMENT_LENGTH = 0xffff;
const METHOD_STORED = 0;
/** Bounds what is held in memory: the directory, a JSON entry or a compressed entry. */
const MAX_BUFFERED_BYTES = 64 * 1024 * 1024;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  crc32: number;
  storedSize: number;
  contentSize: number;
  localHeaderOffset: number;
}

function assertIntact(condition: boolean, message: string): asserts condition {
  if (!condition) throw new BackupFileError('damaged', message);
}

async function readBytes(
  handle: FileReadHandle,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  assertIntact(
    length <= MAX_BUFFERED_BYTES && offset + length <= handle.sizeBytes,
    `The range at offset ${offset} with length ${length} is out of bounds`,
  );
  return handle.read(offset, length);
}

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function readDirectoryBytes(handle: FileReadHandle): Promise<Uint8Array> {
  const tailLength = Math.min(handle.sizeBytes, END_RECORD.size + MAX_COMMENT_LENGTH);
  const tail = toDataView(await handle.read(handle.sizeBytes - tailLength, tailLength));
  for (let offset = tailLength - END_RECORD.size; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    return readBytes(
      handle,
      tail.getUint32(offset + END_RECORD.directoryOffset, true),
      tail.getUint32(offset + END_RECORD.directorySize, true),
    );
  }
  const head = toDataView(await handle.read(0, 4));
  const isTruncatedZip =
    head.byteLength === 4 && head.getUint32(0, true) === LOCAL_HEADER.signature;
  throw new BackupFileError(
    isTruncatedZip ? 'damaged' : 'foreign',
    'The file has no ZIP end record',
  );
}

export async function readZipDirectory(handle: FileReadHandle): Promise<Map<string, ZipEntry>> {
  const entryByName = new Map<string, ZipEntry>();
  let bytes = await readDirectoryBytes(handle);
  while (bytes.length > 0) {
    const header = toDataView(bytes);
    assertIntact(
      bytes.length >= DIRECTORY_HEADER.size &&
        header.getUint32(0, true) === DIRECTORY_HEADER.signature,
      `The directory header at index ${entryByName.size} is invalid`,
    );
    const nameEnd = DIRECTORY_HEADER.size + header.getUint16(DIRECTORY_HEADER.nameLength, true);
    const name = strFromU8(bytes.subarray(DIRECTORY_HEADER.size, nameEnd));
    entryByName.set(name, {
      name,
      isCompressed: header.getUint16(DIRECTORY_HEADER.method, true) !== METHOD_STORED,
      crc32: header.getInt32(DIRECTORY_HEADER.crc32, true),
      storedSize: header.getUint32(DIRECTORY_HEADER.storedSize, true),
      contentSize: header.getUint32(DIRECTORY_HEADER.contentSize, true),
      localHeaderOffset: header.getUint32(DIRECTORY_HEADER.localHeaderOffset, true),
    });
    const extraLength = header.getUint16(DIRECTORY_HEADER.extraLength, true);
    const commentLength = header.getUint16(DIRECTORY_HEADER.commentLength, true);
    bytes = bytes.subarray(nameEnd + extraLength + commentLength);
  }
  return entryByName;
}

async function findDataOffset(handle: FileReadHandle, entry: ZipEntry): Promise<number> {
  const header = toDataView(await readBytes(handle, entry.localHeaderOffset, LOCAL_HEADER.size));
  const nameLength = header.getUint16(LOCAL_HEADER.nameLength, true);
  const extraLength = header.getUint16(LOCAL_HEADER.extraLength, true);
  const dataOffset = entry.localHeaderOffset + LOCAL_HEADER.size + nameLength + extraLength;
  assertIntact(
    dataOffset + entry.storedSize <= handle.sizeBytes,
    `Entry ${entry.name} is truncated`,
  );
  return dataOffset;
}

/** The app stores entries uncompressed. An archiver that repacks the backup deflates them. */
function inflateEntry(entry: ZipEntry, storedBytes: Uint8Array): Uint8Array {
  assertIntact(
    entry.contentSize <= MAX_BUFFERED_BYTES,
    `Entry ${entry.name} has contentSize ${entry.contentSize}`,
  );
  try {
    return inflateSync(storedBytes, { out: new Uint8Array(entry.contentSize) });
  } catch {
    throw new BackupFileError('damaged', `Entry ${entry.name} is not a valid DEFLATE stream`);
  }
}

function verifyContent(entry: ZipEntry, contentSize: number, crc32: number): void {
  assertIntact(
    contentSize === entry.contentSize && crc32 === entry.crc32,
    `Entry ${entry.name} does not match its size (${entry.contentSize}) and CRC-32`,
  );
}

export async function readZipEntry(handle: FileReadHandle, entry: ZipEntry): Promise<Uint8Array> {
  const storedBytes = await readBytes(
    handle,
    await findDataOffset(handle, entry),
    entry.storedSize,
  );
  const content = entry.isCompressed ? inflateEntry(entry, storedBytes) : storedBytes;
  verifyContent(entry, content.length, updateCrc32(content));
  return content;
}

/** Rejects after the last chunk if the content is damaged. */
export async function streamZipEntry(
  handle: FileReadHandle,
  entry: ZipEntry,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  if (entry.isCompressed) {
    await consumeChunk(await readZipEntry(handle, entry));
    return;
  }
  const dataOffset = await findDataOffset(handle, entry);
  let crc32 = 0;
  const checkChunk: ChunkConsumer = (chunk) => {
    crc32 = updateCrc32(chunk, crc32);
    return consumeChunk(chunk);
  };
  await readChunks(handle, checkChunk, dataOffset, dataOffset + entry.storedSize);
  verifyContent(entry, entry.storedSize, crc32);
}

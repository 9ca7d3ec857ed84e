import { unzipSync } from 'fflate';
import type { JsonDocument } from './published-zone';

const ZIP_SIGNATURE = 'PK';
const JSON_ENTRY_PATTERN = /^(?!__MACOSX\/).*\.(geo)?json$/i;

/** `TextDecoder` removes the byte order mark that some publishers write. */
const decodeText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

/** Parses `bytes` as one JSON file, or as a ZIP archive of JSON files. */
export function parseJsonDocuments(bytes: Uint8Array): JsonDocument[] {
  const bytesByEntryName =
    decodeText(bytes.subarray(0, ZIP_SIGNATURE.length)) === ZIP_SIGNATURE
      ? unzipSync(bytes, { filter: (entry) => JSON_ENTRY_PATTERN.test(entry.name) })
      : { '': bytes };
  return Object.entries(bytesByEntryName).map(([entryName, entryBytes]) => ({
    entryName,
    content: JSON.parse(decodeText(entryBytes)),
  }));
}

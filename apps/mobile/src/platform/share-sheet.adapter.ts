import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileWithContent } from './file-handles.adapter';
import { sanitizeFileName } from './file-name';
import type { SharedFileOptions, ShareSheet } from './share-sheet';
import { allocateTemporaryFile } from './temporary-files.adapter';

/** The file stays in the cache, because the receiving app can read it after the sheet closes. */
async function shareTemporaryFile(
  { fileName, mimeType }: SharedFileOptions,
  writeContent: (file: File) => unknown,
): Promise<void> {
  const file = allocateTemporaryFile(sanitizeFileName(fileName));
  await writeContent(file);
  await shareAsync(file.uri, { mimeType });
}

export const shareSheet: ShareSheet = {
  shareFile: (uri, options) => shareTemporaryFile(options, (file) => new File(uri).copy(file)),
  shareContent: (content, options) =>
    shareTemporaryFile(options, (file) => createFileWithContent(file, content)),
};

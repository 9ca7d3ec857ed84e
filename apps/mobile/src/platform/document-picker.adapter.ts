import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DocumentPicker, PickedDirectory, PickedFile } from './document-picker';
import { openReadHandle, openWriteHandle } from './file-handles.adapter';
import { findUnusedFileName, sanitizeFileName } from './file-name';
import { allocateTemporaryFile, deleteIfPresent } from './temporary-files.adapter';

const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function isCancellationError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

/*
 * Handles are opened on local copies only. An Android content provider need not support seeking,
 * and expo-file-system does not retain the descriptor of a content URI against garbage collection.
 */

function toPickedFile(asset: DocumentPickerAsset): PickedFile {
  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: asset.size ?? file.size,
    readBytes: () => file.bytes(),
    async openReadHandle() {
      const localCopy = allocateTemporaryFile();
      await file.copy(localCopy);
      const handle = openReadHandle(localCopy);
      return {
        ...handle,
        close() {
          handle.close();
          deleteIfPresent(localCopy);
        },
      };
    },
  };
}

function toPickedDirectory(directory: Directory): PickedDirectory {
  return {
    // Android derives the MIME type of the new document from the extension.
    async createFile(fileName) {
      const existingNames = directory.list().map((entry) => entry.name);
      const stagingFile = allocateTemporaryFile(
        findUnusedFileName(sanitizeFileName(fileName), existingNames),
      );
      return openWriteHandle(stagingFile, () => stagingFile.move(directory));
    },
  };
}

export const documentPicker: DocumentPicker = {
  async pickFiles({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({
      multiple: allowsMultiple,
      // iOS soon deletes its own copy. On Android, copying would read a file of any size.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return assets?.map(toPickedFile) ?? [];
  },
  async pickDirectory() {
    try {
      return toPickedDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (isCancellationError(error)) return null;
      throw error;
    }
  },
};

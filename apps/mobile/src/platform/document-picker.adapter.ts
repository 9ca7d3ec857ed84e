import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DocumentPicker, PickedDirectory, PickedFile } from './document-picker';
import { createFileWithContent, openReadHandle, openWriteHandle } from './file-handles.adapter';
import { findUnusedFileName, sanitizeFileName } from './file-name';
import { allocateTemporaryFile, deleteIfPresent } from './temporary-files.adapter';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function hasErrorCode(error: unknown, codes: readonly unknown[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(error.code);
}

/*
 * Handles are opened on local copies only. An Android content provider need not support seeking,
 * and expo-file-system does not retain the descriptor of a content URI against garbage collection.
 */

async function createLocalCopy(file: File): Promise<File> {
  const localCopy = allocateTemporaryFile();
  await file.copy(localCopy);
  // A provider that streams through a pipe reports a size of 0, and `copy` then transfers nothing.
  if (localCopy.size === 0) {
    localCopy.delete();
    createFileWithContent(localCopy, await file.bytes());
  }
  return localCopy;
}

function toPickedFile(asset: DocumentPickerAsset): PickedFile {
  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: asset.size ?? file.size,
    readBytes: () => file.bytes(),
    async openReadHandle() {
      const localCopy = await createLocalCopy(file);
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

async function moveToUnusedName(file: File, directory: Directory, fileName: string): Promise<void> {
  const existingNames = directory.list().map((entry) => entry.name);
  while (true) {
    const unusedName = findUnusedFileName(fileName, existingNames);
    await file.move(new File(file.parentDirectory, unusedName));
    try {
      return await file.move(directory);
    } catch (error) {
      // `name` is the last segment of the URI, which is an opaque id for some Android providers.
      if (!hasErrorCode(error, ['ERR_DESTINATION_ALREADY_EXISTS'])) throw error;
      existingNames.push(unusedName);
    }
  }
}

function toPickedDirectory(directory: Directory): PickedDirectory {
  return {
    // Android derives the MIME type of the new document from the extension.
    async createFile(fileName) {
      const stagingFile = allocateTemporaryFile();
      return openWriteHandle(stagingFile, () =>
        moveToUnusedName(stagingFile, directory, sanitizeFileName(fileName)),
      );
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
      if (hasErrorCode(error, CANCELLATION_CODES)) return null;
      throw error;
    }
  },
};

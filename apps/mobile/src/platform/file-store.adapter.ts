import { Directory, File, Paths } from 'expo-file-system';
import { createFileWithContent, openReadHandle, openWriteHandle } from './file-handles.adapter';
import { type FileStore, validateRelativePath } from './file-store';
import {
  allocateTemporaryFile,
  deleteIfPresent,
  deleteTemporaryFiles,
} from './temporary-files.adapter';

/** MMKV also keeps its files in the document directory, so no path starts there directly. */
function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'files');
}

function getFile(path: string): File {
  return new File(getRootDirectory(), validateRelativePath(path));
}

function getDirectory(path: string): Directory {
  return new Directory(getRootDirectory(), validateRelativePath(path));
}

async function moveFile(source: File, destination: File): Promise<void> {
  // An overwriting move deletes the destination before it looks for the source.
  if (!source.exists) throw new Error(`source (${source.uri}) does not exist`);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

async function replaceFile(
  path: string,
  writeContent: (stagingFile: File) => unknown,
): Promise<void> {
  const destination = getFile(path);
  const stagingFile = allocateTemporaryFile();
  const stagingDirectory = stagingFile.parentDirectory;
  try {
    await writeContent(stagingFile);
    await moveFile(stagingFile, destination);
  } finally {
    deleteIfPresent(stagingDirectory);
  }
}

export const fileStore: FileStore = {
  exists: (path) => getFile(path).exists,
  getSizeBytes(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  getUri: (path) => getFile(path).uri,
  listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },
  readBytes: async (path) => getFile(path).bytes(),
  readText: async (path) => getFile(path).text(),
  openReadHandle: async (path) => openReadHandle(getFile(path)),
  write: (path, content) =>
    replaceFile(path, (stagingFile) => createFileWithContent(stagingFile, content)),
  async openWriteHandle(path) {
    const destination = getFile(path);
    const stagingFile = allocateTemporaryFile();
    return openWriteHandle(stagingFile, () => moveFile(stagingFile, destination));
  },
  importFile: (sourceUri, path) =>
    replaceFile(path, (stagingFile) => new File(sourceUri).copy(stagingFile)),
  async remove(path) {
    deleteIfPresent(getFile(path));
    deleteIfPresent(getDirectory(path));
  },
  async removeAll() {
    deleteIfPresent(getRootDirectory());
    deleteTemporaryFiles();
  },
};

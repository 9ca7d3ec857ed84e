import { type File, FileMode } from 'expo-file-system';
import type { FileContent, FileReadHandle, FileWriteHandle } from './file-store';
import { deleteIfPresent } from './temporary-files.adapter';

/*
 * An empty Uint8Array must not reach expo-file-system. Hermes gives it a null data pointer, which
 * Expo's Swift bridge unwraps, and that terminates the app.
 */

export function createFileWithContent(file: File, content: FileContent): void {
  if (content.length === 0) file.create();
  else file.write(content);
}

export function openReadHandle(file: File): FileReadHandle {
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

/** Streams to `stagingFile`. `close` calls `commitFile`, which moves it to its destination. */
export function openWriteHandle(
  stagingFile: File,
  commitFile: () => Promise<void>,
): FileWriteHandle {
  // A move changes `stagingFile.uri`, so `abort` deletes the original directory instead.
  const stagingDirectory = stagingFile.parentDirectory;
  stagingFile.create();
  const handle = stagingFile.open(FileMode.WriteOnly);
  let isOpen = true;

  function closeHandle(): void {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  }

  return {
    write(chunk) {
      if (chunk.length > 0) handle.writeBytes(chunk);
    },
    async close() {
      closeHandle();
      await commitFile();
    },
    abort() {
      try {
        closeHandle();
        deleteIfPresent(stagingDirectory);
      } catch {
        // The staging file is in the cache directory, which the system purges.
      }
    },
  };
}

import type { FileReadHandle, FileWriteHandle } from './file-store';

export interface PickedFile {
  name: string;
  /** Known before any content is read. */
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  openReadHandle: () => Promise<FileReadHandle>;
}

export interface PickedDirectory {
  /** Never replaces a file: if `fileName` exists, the new file gets a numeric suffix. */
  createFile: (fileName: string, mimeType: string) => Promise<FileWriteHandle>;
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves to an empty array if the user cancels. */
  pickFiles: (options: { allowsMultiple: boolean }) => Promise<PickedFile[]>;
  /** Resolves to `null` if the user cancels. */
  pickDirectory: () => Promise<PickedDirectory | null>;
}

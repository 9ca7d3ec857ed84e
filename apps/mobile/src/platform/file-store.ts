/** A string is written as UTF-8. */
export type FileContent = Uint8Array | string;

export interface FileReadHandle {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => void;
}

/** End every handle with `close` or `abort`. */
export interface FileWriteHandle {
  /** Appends `chunk` synchronously. Throws if storage is full. */
  write: (chunk: Uint8Array) => void;
  close: () => Promise<void>;
  /** Deletes the partial file. Never throws. */
  abort: () => void;
}

/**
 * Files in app storage. Every `path` is relative, such as `photos/1.jpg`, and a path that could
 * leave app storage throws. A write creates parent directories, and replaces the previous file
 * only after the new content is complete.
 */
export interface FileStore {
  exists: (path: string) => boolean;
  /** Returns `null` if the file does not exist. */
  getSizeBytes: (path: string) => number | null;
  /** Returns a URI for images, viewing and sharing. It changes between launches: never store it. */
  getUri: (path: string) => string;
  /** Returns the paths of the files directly in `directoryPath`. */
  listFiles: (directoryPath: string) => string[];
  readBytes: (path: string) => Promise<Uint8Array>;
  readText: (path: string) => Promise<string>;
  openReadHandle: (path: string) => Promise<FileReadHandle>;
  write: (path: string, content: FileContent) => Promise<void>;
  openWriteHandle: (path: string) => Promise<FileWriteHandle>;
  /** Copies a temporary file from another device resource, such as a downscaled photo. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing if `path` does not exist. */
  remove: (path: string) => Promise<void>;
  /** Deletes every stored and temporary file. */
  removeAll: () => Promise<void>;
}

/** No segment starts with a dot, which excludes `.` and `..`. */
const RELATIVE_PATH_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

export function validateRelativePath(path: string): string {
  if (!RELATIVE_PATH_PATTERN.test(path)) {
    throw new RangeError(`path (${path}) is not a relative path inside app storage`);
  }
  return path;
}

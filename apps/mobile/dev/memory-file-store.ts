import { type FileContent, type FileStore, validateRelativePath } from '../src/platform/file-store';
import { createMemoryReadHandle, createMemoryWriteHandle, toBytes } from './memory-file-handles';

type Bytes = Uint8Array<ArrayBuffer>;

interface MemoryFileStoreOptions {
  bytesByPath?: Map<string, Bytes>;
  /** Supplies the content for `importFile`. Default: the text of `uri`. */
  readUri?: (uri: string) => Promise<FileContent>;
  createUri?: (path: string, bytes: Bytes | undefined) => string;
  /** Mirrors a write, or with `null` a deletion, to durable storage. */
  persistFile?: (path: string, bytes: Bytes | null) => Promise<unknown>;
}

export const MEMORY_URI_PREFIX = 'memory://files/';

export function createMemoryFileStore({
  bytesByPath = new Map(),
  readUri = async (uri) => uri,
  createUri = (path) => `${MEMORY_URI_PREFIX}${path}`,
  persistFile,
}: MemoryFileStoreOptions = {}): FileStore {
  const findBytes = (path: string): Bytes | undefined =>
    bytesByPath.get(validateRelativePath(path));

  function getBytes(path: string): Bytes {
    const bytes = findBytes(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    return bytes;
  }

  function listDescendants(directoryPath: string): string[] {
    const prefix = `${validateRelativePath(directoryPath)}/`;
    return [...bytesByPath.keys()].filter((path) => path.startsWith(prefix));
  }

  async function writeFile(path: string, content: FileContent): Promise<void> {
    const bytes = toBytes(content);
    bytesByPath.set(validateRelativePath(path), bytes);
    await persistFile?.(path, bytes);
  }

  async function deleteFiles(paths: readonly string[]): Promise<void> {
    for (const path of paths) bytesByPath.delete(path);
    await Promise.all(paths.map((path) => persistFile?.(path, null)));
  }

  return {
    exists: (path) => findBytes(path) !== undefined,
    getSizeBytes: (path) => findBytes(path)?.length ?? null,
    getUri: (path) => createUri(path, findBytes(path)),
    listFiles: (directoryPath) =>
      listDescendants(directoryPath).filter(
        (path) => path.lastIndexOf('/') === directoryPath.length,
      ),
    readBytes: async (path) => getBytes(path).slice(),
    readText: async (path) => new TextDecoder().decode(getBytes(path)),
    openReadHandle: async (path) => createMemoryReadHandle(getBytes(path)),
    write: writeFile,
    async openWriteHandle(path) {
      validateRelativePath(path);
      return createMemoryWriteHandle((bytes) => writeFile(path, bytes));
    },
    importFile: async (sourceUri, path) => writeFile(path, await readUri(sourceUri)),
    remove: async (path) => deleteFiles([path, ...listDescendants(path)]),
    removeAll: () => deleteFiles([...bytesByPath.keys()]),
  };
}

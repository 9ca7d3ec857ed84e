import { File, Paths } from 'expo-file-system';
import { createMemoryFileStore } from '../../dev/memory-file-store';
import { fileStore } from './file-store.adapter';

describe.each([
  ['the native file store', fileStore],
  ['the memory file store', createMemoryFileStore()],
])('%s', (_name, files) => {
  beforeEach(() => files.removeAll());

  it('creates parent directories and reads text back', async () => {
    await files.write('logs/2027/a.json', 'Cobeña');

    expect(await files.readText('logs/2027/a.json')).toBe('Cobeña');
  });

  it('reports the size of a missing file as null', () => {
    expect(files.getSizeBytes('missing.bin')).toBeNull();
  });

  it.each(['../mmkv/records', 'photos/../../a', '/a', 'file:///a', 'a\\b', '%2e%2e/a', ''])(
    'rejects the path %j',
    async (path) => {
      await expect(files.write(path, 'text')).rejects.toThrow(RangeError);
    },
  );

  it('reads a range and stops at the end of the file', async () => {
    await files.write('a.bin', Uint8Array.of(1, 2, 3, 4));
    const handle = await files.openReadHandle('a.bin');

    expect([...(await handle.read(2, 10))]).toEqual([3, 4]);
  });

  it('joins the chunks of a write handle when it closes', async () => {
    const handle = await files.openWriteHandle('a.bin');

    handle.write(Uint8Array.of(1, 2));
    handle.write(Uint8Array.of(3));
    await handle.close();

    expect([...(await files.readBytes('a.bin'))]).toEqual([1, 2, 3]);
  });

  it('keeps the previous content when a write handle is aborted', async () => {
    await files.write('a.txt', 'previous');
    const handle = await files.openWriteHandle('a.txt');

    handle.write(Uint8Array.of(1));
    handle.abort();

    expect(await files.readText('a.txt')).toBe('previous');
  });

  it('keeps the file when a closed handle is aborted', async () => {
    const handle = await files.openWriteHandle('a.bin');
    await handle.close();

    handle.abort();

    expect(files.exists('a.bin')).toBe(true);
  });

  it('lists only the files directly in a directory', async () => {
    await files.write('photos/a.jpg', 'a');
    await files.write('photos/nested/b.jpg', 'b');

    expect(files.listFiles('photos')).toEqual(['photos/a.jpg']);
  });

  it.each(['photos', 'photos/a.jpg'])('removes %s', async (path) => {
    await files.write('photos/a.jpg', 'a');

    await files.remove(path);

    expect(files.exists('photos/a.jpg')).toBe(false);
  });
});

describe('the native file store', () => {
  it('imports a temporary file', async () => {
    const source = new File(Paths.cache, 'photo.jpg');
    source.write('photo');

    await fileStore.importFile(source.uri, 'photos/a.jpg');

    expect(await fileStore.readText('photos/a.jpg')).toBe('photo');
  });

  it('keeps the previous content when an import fails', async () => {
    await fileStore.write('a.jpg', 'previous');
    const missingFile = new File(Paths.cache, 'missing.jpg');

    await expect(fileStore.importFile(missingFile.uri, 'a.jpg')).rejects.toThrow('does not exist');

    expect(await fileStore.readText('a.jpg')).toBe('previous');
  });

  it('leaves the files of MMKV when it removes everything', async () => {
    const mmkvFile = new File(Paths.document, 'mmkv', 'records');
    mmkvFile.create({ intermediates: true });

    await fileStore.removeAll();

    expect(mmkvFile.exists).toBe(true);
  });
});

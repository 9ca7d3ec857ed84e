import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { documentPicker } from './document-picker.adapter';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickFileWithContent(bytes: Uint8Array) {
  const file = new File(Paths.cache, 'picked.txt');
  file.write(bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'record.txt', uri: file.uri, lastModified: 0 }],
  });
  const [pickedFile] = await documentPicker.pickFiles({ allowsMultiple: true });
  return pickedFile;
}

describe('pickFiles', () => {
  it('reads the size from the file when the provider reports none', async () => {
    expect(await pickFileWithContent(Uint8Array.of(1, 2, 3))).toMatchObject({
      name: 'record.txt',
      sizeBytes: 3,
    });
  });

  it('reads a picked file at an offset', async () => {
    const pickedFile = await pickFileWithContent(Uint8Array.of(1, 2, 3));
    const handle = await pickedFile.openReadHandle();

    expect([...(await handle.read(1, 1))]).toEqual([2]);
  });

  it('reads a streamed file whose native copy is empty', async () => {
    const pickedFile = await pickFileWithContent(Uint8Array.of(1, 2, 3));
    jest
      .spyOn(File.prototype, 'copy')
      .mockImplementationOnce(async (destination) => destination.create());

    const handle = await pickedFile.openReadHandle();

    expect([...(await handle.read(0, 3))]).toEqual([1, 2, 3]);
  });

  it('returns no files when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickFiles({ allowsMultiple: false })).toEqual([]);
  });
});

describe('pickDirectory', () => {
  const pickDirectoryAsync = jest.spyOn(Directory, 'pickDirectoryAsync');

  it('writes beside an existing file of the same name', async () => {
    const directory = new Directory(Paths.cache, 'picked');
    new File(directory, 'backup.zip').create({ intermediates: true });
    pickDirectoryAsync.mockResolvedValue(directory);

    const pickedDirectory = await documentPicker.pickDirectory();
    const handle = await pickedDirectory.createFile('backup.zip', 'application/zip');
    handle.write(Uint8Array.of(1, 2));
    await handle.close();

    expect(directory.list().map(({ name, size }) => [name, size])).toEqual([
      ['backup.zip', 0],
      ['backup (2).zip', 2],
    ]);
  });

  it('takes the next name when the listing did not reveal a collision', async () => {
    const directory = new Directory(Paths.cache, 'opaque');
    directory.create();
    pickDirectoryAsync.mockResolvedValue(directory);
    const error = Object.assign(new Error('Exists'), { code: 'ERR_DESTINATION_ALREADY_EXISTS' });
    // The first move renames the staging file, and the second one targets `directory`.
    const { move } = File.prototype;
    jest.spyOn(File.prototype, 'move').mockImplementationOnce(move).mockRejectedValueOnce(error);

    const pickedDirectory = await documentPicker.pickDirectory();
    const handle = await pickedDirectory.createFile('backup.zip', 'application/zip');
    await handle.close();

    expect(directory.list().map(({ name }) => name)).toEqual(['backup (2).zip']);
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'returns null for %s',
    async (code) => {
      pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

      expect(await documentPicker.pickDirectory()).toBeNull();
    },
  );

  it('rejects for any other failure', async () => {
    pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

    await expect(documentPicker.pickDirectory()).rejects.toThrow('No activity');
  });
});

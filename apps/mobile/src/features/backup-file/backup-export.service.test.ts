import { strFromU8, unzipSync } from 'fflate';
import { createMemoryWriteHandle } from '../../../dev/memory-file-handles';
import { TEST_NOW } from '../../../test/builders';
import { TestDevice } from '../../../test/test-device';
import { seedWholeLogbook } from '../../../test/whole-logbook';
import { addPhoto, exportBytes, ignoreProgress } from '../../../test/backup-bytes';
import { exportBackup } from './backup-export.service';
import { lastBackupFileValue } from './backup-file.schema';
import { calculateLogbookChecksum } from './logbook-checksum';

let source;

beforeEach(async () => {
  source = new TestDevice();
  seedWholeLogbook(source.database);
  await source.files.write('photos/photo.jpg', 'image');
  await source.files.write('logs/log.bin', 'samples');
});

it('records the backup time', async () => {
  await exportBytes(source);

  expect(source.database.getValue(lastBackupFileValue).get().createdAt).toBe(TEST_NOW);
});

describe.each(['write', 'close'])('when %s fails', (methodName) => {
  let output;

  beforeEach(async () => {
    output = { write: jest.fn(), close: jest.fn(), abort: jest.fn() };
    output[methodName].mockImplementation(() => {
      throw new Error('No space left');
    });
    await expect(exportBackup(source.database, source, output, ignoreProgress)).rejects.toThrow(
      'No space left',
    );
  });

  it('records no backup time', () => {
    expect(source.database.getValue(lastBackupFileValue).get()).toBeNull();
  });

  it('deletes the partial file', () => {
    expect(output.abort).toHaveBeenCalled();
  });
});

it('counts a file that is not on the device', async () => {
  await source.files.remove('photos/photo.jpg');

  const result = await exportBackup(
    source.database,
    source,
    createMemoryWriteHandle(jest.fn()),
    ignoreProgress,
  );

  expect(result).toEqual({ missingFileCount: 1, unreadableCount: 0 });
});

it.each([2, 20])('holds at most one 256 KiB chunk unwritten with %d photos', async (photoCount) => {
  for (let index = 0; index < photoCount; index += 1)
    await addPhoto(source, new Uint8Array(600_000));
  let unwrittenBytes = 0;
  let peakBytes = 0;
  const { openReadHandle } = source.files;
  source.files.openReadHandle = async (path) => {
    const handle = await openReadHandle(path);
    const read = (offset, length) => {
      unwrittenBytes += length;
      peakBytes = Math.max(peakBytes, unwrittenBytes);
      return handle.read(offset, length);
    };
    return { ...handle, read };
  };
  const write = (chunk) => (unwrittenBytes = Math.max(0, unwrittenBytes - chunk.length));

  await exportBackup(source.database, source, { write, close: jest.fn() }, ignoreProgress);

  expect(peakBytes).toBe(262_144);
});

it('refuses more than 4 GB of files', async () => {
  source.files.getSizeBytes = () => 3_000_000_000;

  await expect(exportBytes(source)).rejects.toMatchObject({ problem: 'tooLarge' });
});

it('includes the stored text of an unreadable record', async () => {
  source.storage.records.set('flights/damaged', '{"remarks":"torn');
  source.restart();

  const manifest = JSON.parse(strFromU8(unzipSync(await exportBytes(source))['manifest.json']));

  expect(manifest.unreadableRecords).toEqual([
    { collectionName: 'flights', storedText: '{"remarks":"torn' },
  ]);
});

it('records a checksum that reveals an edit made with the clock set back', async () => {
  await exportBytes(source);
  source.nowMs = 0;

  source.flights.update('flight', { remarks: 'edited' });

  const { logbookChecksum } = source.database.getValue(lastBackupFileValue).get();
  expect(calculateLogbookChecksum(source.database)).not.toBe(logbookChecksum);
});

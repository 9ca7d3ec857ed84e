import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createMemoryReadHandle, createMemoryWriteHandle } from '../../../dev/memory-file-handles';
import {
  buildFlight,
  buildFlightPhoto,
  buildRunningFlight,
  TEST_NOW,
} from '../../../test/builders';
import { TestDevice } from '../../../test/test-device';
import { readWholeLogbook, seedWholeLogbook } from '../../../test/whole-logbook';
import { flightPhotoCollection } from '../flights/flight-photo.schema';
import { DEFAULT_SETTINGS, settingsValue } from '../settings/settings.schema';
import { exportBackup } from './backup-export.service';
import { lastBackupFileAtValue } from './backup-file.schema';
import { restoreBackup } from './backup-restore.service';
import { verifyBackup } from './backup-verification.service';

const DATA_DESCRIPTOR_SIGNATURE = [0x50, 0x4b, 0x07, 0x08];
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

let source;
let target;

function ignoreProgress() {}

async function exportBytes(device = source) {
  let bytes;
  const output = createMemoryWriteHandle((writtenBytes) => (bytes = writtenBytes));
  await exportBackup(device.database, device, output, ignoreProgress);
  return bytes;
}

async function restoreBytes(bytes, device = target) {
  const backup = await verifyBackup(createMemoryReadHandle(bytes), ignoreProgress);
  return restoreBackup(device.database, device, backup, ignoreProgress);
}

async function addPhoto(device, bytes) {
  const photo = device.database.getCollection(flightPhotoCollection).save(buildFlightPhoto());
  await device.files.write(photo.localUri, bytes);
  return photo.localUri;
}

async function exportWithEditedJson(entryName, editJson) {
  const entries = unzipSync(await exportBytes());
  const json = editJson(JSON.parse(strFromU8(entries[entryName])));
  return zipSync({ ...entries, [entryName]: strToU8(JSON.stringify(json)) });
}

beforeEach(async () => {
  source = new TestDevice();
  target = new TestDevice();
  seedWholeLogbook(source.database);
  await source.files.write('photos/photo.jpg', 'image');
  await source.files.write('logs/log.bin', 'samples');
});

it('preserves every record and file through a backup and a restore', async () => {
  const fileArbitrary = fc
    .array(
      fc.oneof(
        fc.constantFrom(DATA_DESCRIPTOR_SIGNATURE, END_RECORD_SIGNATURE),
        fc.array(fc.nat(255)),
      ),
    )
    .map((parts) => Uint8Array.from(parts.flat()));
  const property = fc.asyncProperty(
    fc.array(fc.string({ unit: 'binary' })),
    fc.array(fileArbitrary),
    async (remarksList, fileContents) => {
      const [original, copy] = [new TestDevice(), new TestDevice()];
      seedWholeLogbook(original.database);
      original.flights.putEntries(remarksList.map((remarks) => buildFlight({ remarks })));
      const paths = await Promise.all(fileContents.map((bytes) => addPhoto(original, bytes)));

      await restoreBytes(await exportBytes(original), copy);

      expect(readWholeLogbook(copy.database)).toEqual(readWholeLogbook(original.database));
      expect(await Promise.all(paths.map((path) => copy.files.readBytes(path)))).toEqual(
        fileContents,
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 100 });
});

describe('exportBackup', () => {
  it('records the backup time', async () => {
    await exportBytes();

    expect(source.database.getValue(lastBackupFileAtValue).get()).toBe(TEST_NOW);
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
      expect(source.database.getValue(lastBackupFileAtValue).get()).toBeNull();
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

    expect(result).toEqual({ missingFileCount: 1 });
  });

  it.each([2, 20])(
    'holds at most one 256 KiB chunk unwritten with %d photos',
    async (photoCount) => {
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
    },
  );

  it('refuses more than 4 GB of files', async () => {
    source.files.getSizeBytes = () => 3_000_000_000;

    await expect(exportBytes()).rejects.toMatchObject({ problem: 'tooLarge' });
  });

  it('includes the stored text of an unreadable record', async () => {
    source.storage.records.set('flights/damaged', '{"remarks":"torn');
    source.restart();

    const manifest = JSON.parse(strFromU8(unzipSync(await exportBytes())['manifest.json']));

    expect(manifest.unreadableRecords).toEqual([
      { collectionName: 'flights', storedText: '{"remarks":"torn' },
    ]);
  });
});

describe('restoreBackup', () => {
  it('writes nothing the second time', async () => {
    const bytes = await exportBytes();
    source.flights.remove('flight');
    await restoreBytes(bytes, source);

    expect(await restoreBytes(bytes, source)).toEqual({ recordCount: 0, fileCount: 0 });
  });

  it('keeps a newer local edit', async () => {
    const bytes = await exportBytes();
    source.flights.update('flight', { remarks: 'newer' });

    await restoreBytes(bytes, source);

    expect(source.flights.get('flight').remarks).toBe('newer');
  });

  it('restores a record that was deleted after the backup', async () => {
    const bytes = await exportBytes();
    source.flights.remove('flight');

    await restoreBytes(bytes, source);

    expect(source.flights.get('flight')).toBeDefined();
  });

  it('restores the missing file of an unchanged record', async () => {
    seedWholeLogbook(target.database);

    await restoreBytes(await exportBytes());

    expect(await target.files.readText('logs/log.bin')).toBe('samples');
  });

  it('restores only the settings that are at their default on the device', async () => {
    source.database
      .getValue(settingsValue)
      .set({ ...DEFAULT_SETTINGS, windUnit: 'kt', language: 'en' });
    target.database.getValue(settingsValue).set({ ...DEFAULT_SETTINGS, language: 'es' });

    await restoreBytes(await exportBytes());

    expect(target.database.getValue(settingsValue).get()).toMatchObject({
      windUnit: 'kt',
      language: 'es',
    });
  });

  it.each([...Array(22).keys()])(
    'completes when repeated after a crash at write %d',
    async (writeCount) => {
      const bytes = await exportBytes();
      target.storage.records.remainingWriteCount = writeCount;
      await expect(restoreBytes(bytes)).rejects.toThrow('Simulated write failure');
      target.restart();

      await restoreBytes(bytes);

      expect(readWholeLogbook(target.database)).toEqual(readWholeLogbook(source.database));
    },
  );

  it('refuses to add a second flight in progress', async () => {
    source.flights.save(buildRunningFlight());
    target.flights.save(buildRunningFlight());

    await expect(restoreBytes(await exportBytes())).rejects.toMatchObject({
      problem: 'flightInProgress',
    });
  });

  it('does not extract an entry whose name leaves app storage', async () => {
    const bytes = await exportWithEditedJson('manifest.json', (manifest) => ({
      ...manifest,
      filePaths: ['../outside'],
    }));

    const result = await restoreBytes(
      zipSync({ ...unzipSync(bytes), 'files/../outside': strToU8('text') }),
    );

    expect(result.fileCount).toBe(0);
  });
});

describe('verifyBackup', () => {
  it.each([
    ['an empty file', 'foreign', () => new Uint8Array()],
    ['a text file', 'foreign', () => strToU8('date,drone,minutes\n2027-02-16,Mini,27')],
    ['another ZIP file', 'foreign', () => zipSync({ 'manifest.json': strToU8('{"version":1}') })],
    ['a truncated backup', 'damaged', async () => (await exportBytes()).subarray(0, 2000)],
    [
      'a newer format',
      'newer',
      () => exportWithEditedJson('manifest.json', (manifest) => ({ ...manifest, version: 2 })),
    ],
    [
      'a newer record',
      'newer',
      () =>
        exportWithEditedJson('records/flights-1.json', ([flight]) => [
          { ...flight, schemaVersion: 2 },
        ]),
    ],
    [
      'a photo path outside app storage',
      'damaged',
      () =>
        exportWithEditedJson('records/flightPhotos-1.json', ([photo]) => [
          { ...photo, localUri: '../a.jpg' },
        ]),
    ],
  ])('rejects %s as %s before any write', async (_title, problem, createBytes) => {
    await expect(restoreBytes(await createBytes())).rejects.toMatchObject({ problem });
    expect(target.storage.records.getAllKeys()).toEqual([]);
  });

  it('never restores altered content from a backup with one flipped byte', async () => {
    const bytes = await exportBytes();
    const property = fc.asyncProperty(fc.nat(bytes.length - 1), async (byteIndex) => {
      const device = new TestDevice();

      const { problem } = await restoreBytes(
        bytes.with(byteIndex, ~bytes[byteIndex]),
        device,
      ).catch((error) => error);

      expect(readWholeLogbook(device.database)).toEqual(
        problem ? {} : readWholeLogbook(source.database),
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

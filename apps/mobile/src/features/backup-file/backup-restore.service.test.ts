import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createMemoryReadHandle } from '../../../dev/memory-file-handles';
import { buildFlight, buildRunningFlight } from '../../../test/builders';
import { TestDevice } from '../../../test/test-device';
import { readWholeLogbook, seedWholeLogbook } from '../../../test/whole-logbook';
import { DEFAULT_SETTINGS, settingsValue } from '../settings/settings.schema';
import { addPhoto, exportBytes, ignoreProgress } from '../../../test/backup-bytes';
import { restoreBackup } from './backup-restore.service';
import { verifyBackup } from './backup-verification.service';

const DATA_DESCRIPTOR_SIGNATURE = [0x50, 0x4b, 0x07, 0x08];
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

let source;
let target;

async function restoreBytes(bytes, device = target) {
  const backup = await verifyBackup(createMemoryReadHandle(bytes), ignoreProgress);
  return restoreBackup(device.database, device, backup, ignoreProgress);
}

async function exportWithEditedJson(entryName, editJson) {
  const entries = unzipSync(await exportBytes(source));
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

describe('restoreBackup', () => {
  it('writes nothing the second time', async () => {
    const bytes = await exportBytes(source);
    source.flights.remove('flight');
    await restoreBytes(bytes, source);

    expect(await restoreBytes(bytes, source)).toEqual({ recordCount: 0, fileCount: 0 });
  });

  it('keeps a newer local edit', async () => {
    const bytes = await exportBytes(source);
    source.flights.update('flight', { remarks: 'newer' });

    await restoreBytes(bytes, source);

    expect(source.flights.get('flight').remarks).toBe('newer');
  });

  it('restores a record that was deleted after the backup', async () => {
    const bytes = await exportBytes(source);
    source.flights.remove('flight');

    await restoreBytes(bytes, source);

    expect(source.flights.get('flight')).toBeDefined();
  });

  it('restores the missing file of an unchanged record', async () => {
    seedWholeLogbook(target.database);

    await restoreBytes(await exportBytes(source));

    expect(await target.files.readText('logs/log.bin')).toBe('samples');
  });

  it('restores only the settings that are at their default on the device', async () => {
    source.database
      .getValue(settingsValue)
      .set({ ...DEFAULT_SETTINGS, windUnit: 'kt', language: 'en' });
    target.database.getValue(settingsValue).set({ ...DEFAULT_SETTINGS, language: 'es' });

    await restoreBytes(await exportBytes(source));

    expect(target.database.getValue(settingsValue).get()).toMatchObject({
      windUnit: 'kt',
      language: 'es',
    });
  });

  it.each([...Array(22).keys()])(
    'completes when repeated after a crash at write %d',
    async (writeCount) => {
      const bytes = await exportBytes(source);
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

    await expect(restoreBytes(await exportBytes(source))).rejects.toMatchObject({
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
    ['a truncated backup', 'damaged', async () => (await exportBytes(source)).subarray(0, 2000)],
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
    const bytes = await exportBytes(source);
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

it('counts the records of a backup that cannot be restored', async () => {
  source.storage.records.set('flights/damaged', '{"remarks":"torn');
  source.restart();
  const handle = createMemoryReadHandle(await exportBytes(source));

  const backup = await verifyBackup(handle, ignoreProgress);

  expect(backup.unreadableCount).toBe(1);
});

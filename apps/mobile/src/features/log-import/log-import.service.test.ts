import { encodeBinaryLog } from '../../../dev/flight-log-fixtures/binary-encoder';
import { simulateFlight } from '../../../dev/flight-log-fixtures/flight-simulator';
import { createLogImporter } from '../../../test/log-importer';
import { removeLog } from './log-import.service';
import { decodeSamples } from './samples-file';

const record = encodeBinaryLog(simulateFlight());

it('stores the samples in the file that the log names', async () => {
  const importer = createLogImporter();

  await importer.importFiles([record]);

  const samples = decodeSamples(await importer.files.readBytes(importer.listLogs()[0].samplesPath));
  expect(samples).toHaveLength(601);
  expect(samples[0]).toEqual({
    t: 0,
    lat: 40.5712,
    lon: -3.531,
    altM: 0,
    speedMs: 0,
    batteryPct: 98,
    headingDeg: 8,
  });
});

it.each([0, 1])('duplicates nothing on a retry after a failure at write %i', async (writeCount) => {
  const importer = createLogImporter();
  importer.storage.records.remainingWriteCount = writeCount;
  await expect(importer.importFiles([record])).rejects.toThrow('Simulated write failure');
  importer.storage.records.remainingWriteCount = Number.POSITIVE_INFINITY;

  await importer.importFiles([record]);

  const [log] = importer.listLogs();
  expect(importer.listFlights()).toMatchObject([{ logImportId: log.id }]);
  expect(importer.files.listFiles('logs')).toEqual([log.samplesPath]);
});

it('saves no record if the samples cannot be written', async () => {
  const importer = createLogImporter();
  jest.spyOn(importer.files, 'write').mockRejectedValue(new Error('ENOSPC'));

  await expect(importer.importFiles([record])).rejects.toThrow('ENOSPC');

  expect([...importer.listFlights(), ...importer.listLogs()]).toEqual([]);
});

it('removes a log with its file and keeps the flight', async () => {
  const importer = createLogImporter();
  await importer.importFiles([record]);

  await removeLog(importer.database, importer.files, importer.listLogs()[0]);

  expect(importer.listLogs()).toEqual([]);
  expect(importer.files.listFiles('logs')).toEqual([]);
  expect(importer.listFlights()).toMatchObject([{ logImportId: null, durationMin: 1 }]);
});

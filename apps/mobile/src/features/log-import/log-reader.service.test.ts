import { encodeBinaryLog } from '../../../dev/flight-log-fixtures/binary-encoder';
import { simulateFlight } from '../../../dev/flight-log-fixtures/flight-simulator';
import { createLogFile } from '../../../test/flight-log-files';
import { readTestFiles } from '../../../test/log-importer';

const flight = simulateFlight({ durationS: 300 });
const file = createLogFile(encodeBinaryLog(flight));

/** Makes every parser step exceed the time slice. */
function simulateSlowDevice() {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 100));
}

afterEach(() => jest.restoreAllMocks());

it('refuses a file over 100 MB without opening it', async () => {
  const largeFile = {
    name: 'video.mp4',
    sizeBytes: 100_000_001,
    readBytes: jest.fn(),
    openReadHandle: jest.fn(),
  };

  const result = await readTestFiles([largeFile]);

  expect(result?.rejectedFiles).toMatchObject([{ fileName: 'video.mp4', reason: 'too_large' }]);
  expect(largeFile.openReadHandle).not.toHaveBeenCalled();
  expect(largeFile.readBytes).not.toHaveBeenCalled();
});

it('reports progress within each file as a fraction of all bytes', async () => {
  simulateSlowDevice();
  const percentages: number[] = [];

  await readTestFiles([file, file], {
    onProgress: ({ fraction }) => percentages.push(Math.floor(fraction * 100)),
  });

  expect(percentages).toEqual([0, 9, 18, 28, 37, 47, 50, 59, 68, 78, 87, 97]);
});

it('stops in the middle of a file when it is cancelled', async () => {
  simulateSlowDevice();
  const controller = new AbortController();
  const onProgress = jest.fn(({ fraction }) => fraction > 0 && controller.abort());

  const result = await readTestFiles([file, file], { signal: controller.signal, onProgress });

  expect(result).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(2);
});

it('uses the fallback time zone for a log without a GPS fix', async () => {
  const samples = flight.samples.map((sample) => ({ ...sample, lat: 0, lon: 0 }));

  const result = await readTestFiles([createLogFile(encodeBinaryLog({ ...flight, samples }))]);

  expect(result?.candidates).toMatchObject([
    { timeZone: 'Atlantic/Canary', placeName: '', content: { lat: null } },
  ]);
});

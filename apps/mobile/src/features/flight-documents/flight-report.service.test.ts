import { TEST_FORMATTERS } from '../../../test/pdf';
import { TestDevice } from '../../../test/test-device';
import { seedWholeLogbook } from '../../../test/whole-logbook';
import { EMPTY_PILOT_PROFILE } from '../settings/pilot-profile.schema';
import { buildFlightDocument } from './flight-report.document';
import { loadFlightReport } from './flight-report.service';

const UNREADABLE_NOTICE = {
  type: 'callout',
  tone: 'warning',
  text: '1 photo or flight record that may belong to this flight could not be read and is not included.',
};

async function buildBlocks(key, storedText) {
  const device = new TestDevice();
  seedWholeLogbook(device.database);
  device.storage.records.set(key, storedText);
  device.restart();
  const source = { flight: device.flights.get('flight'), pilot: EMPTY_PILOT_PROFILE, photos: [] };
  const report = await loadFlightReport(device.database, device, source);
  return buildFlightDocument(report, TEST_FORMATTERS.en).blocks;
}

it.each([
  ['flightPhotos/damaged', '{"flightId":"flight","localUri":'],
  ['logImports/damaged', '{"flightId":"flight","schemaVersion":2}'],
  ['logImports/damaged', '{"flightId":"fli'],
])('states that %s with the text %s is omitted', async (key, storedText) => {
  expect(await buildBlocks(key, storedText)).toContainEqual(UNREADABLE_NOTICE);
});

it('ignores an unreadable photo of another flight', async () => {
  const blocks = await buildBlocks('flightPhotos/damaged', '{"flightId":"other","localUri":');

  expect(blocks).not.toContainEqual(UNREADABLE_NOTICE);
});

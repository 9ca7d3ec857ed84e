import { buildDrone, buildFlight } from '../../../test/builders';
import { parseCsvRecords } from '../../../test/csv';
import { TEST_FORMATTERS } from '../../../test/pdf';
import { serializeCsv } from '../../export/csv';
import type { Language } from '../../i18n/language';
import type { Flight } from '../flights/flight.schema';
import { buildLogbookInput } from './__fixtures__/logbook-input';
import { buildLogbookCsvRows } from './logbook.csv';

function exportFlight(overrides: Partial<Flight>, language: Language = 'en') {
  const input = buildLogbookInput({
    flights: [buildFlight(overrides)],
    drones: [buildDrone({ serialNumber: 'TESTSERIAL000001' })],
  });
  const rows = buildLogbookCsvRows(input, TEST_FORMATTERS[language]);
  return parseCsvRecords(serializeCsv(rows, language))[0];
}

describe('the logbook CSV', () => {
  it('has the flight in site time with its drone', () => {
    expect(exportFlight({})).toMatchObject({
      Date: '2027-02-15',
      'Take-off': '16:20',
      Landing: '16:47',
      'UTC offset': 'UTC+01:00',
      'Duration (min)': '27',
      'Serial number': 'TESTSERIAL000001',
      Location: 'Solar plant, Cobeña',
      Longitude: '-3.531',
    });
  });

  it('has Spanish titles and decimal commas in Spanish', () => {
    expect(exportFlight({}, 'es')).toMatchObject({ 'Duración (min)': '27', Longitud: '-3,531' });
  });

  it('leaves unknown values empty', () => {
    const record = exportFlight({ lat: null, lon: null, weatherSnapshot: null });

    expect(record).toMatchObject({ Latitude: '', 'Forecast wind (km/h)': '' });
  });

  it('ends with the count of unreadable flights', () => {
    const input = { ...buildLogbookInput({ flights: [buildFlight()] }), unreadableFlightCount: 1 };

    const rows = buildLogbookCsvRows(input, TEST_FORMATTERS.en);

    expect(parseCsvRecords(serializeCsv(rows, 'en')).at(-1)).toMatchObject({
      Date: '1 flight couldn’t be read and isn’t included.',
      'Duration (min)': '',
    });
  });

  it('keeps a formula in the remarks as text', () => {
    expect(exportFlight({ remarks: '=SUM(A1:A9)' }).Remarks).toBe("'=SUM(A1:A9)");
  });
});

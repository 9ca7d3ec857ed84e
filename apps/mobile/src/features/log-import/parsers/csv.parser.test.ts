import { encodeCsvLog } from '../../../../dev/flight-log-fixtures/csv-encoder';
import { simulateFlight } from '../../../../dev/flight-log-fixtures/flight-simulator';
import { inspectLog } from '../../../../test/flight-log-files';

const flight = simulateFlight({
  startAt: '2027-02-15T15:21:17.000Z',
  durationS: 90,
  flightTimeOffsetS: 980,
});
/** Longer than one chunk of the parser. */
const airdataCsv = encodeCsvLog(flight);
const [headerLine = '', ...dataLines] = airdataCsv.trimEnd().split('\n');

it.each([
  'airdata',
  'phantomHelp',
  'litchi',
  'djiLogParser',
  'txtLogToCsv',
  'djiParseTxt',
] as const)('reads the %s dialect in SI units', (dialect) => {
  const log = inspectLog(encodeCsvLog(flight, dialect));

  expect(log).toMatchObject({
    startAt: '2027-02-15T15:21:17.000Z',
    durationS: 90,
    gpsSampleCount: 901,
    position: { lat: 40.5712, lon: -3.531 },
    maxHeightM: expect.closeTo(82),
    batteryEndPct: 31,
    isTruncated: false,
  });
  expect(log.samples[400]?.speedMs).toBeCloseTo(flight.samples[400].speedMs, 1);
});

it('marks the PhantomHelp clock as assumed', () => {
  expect(inspectLog(encodeCsvLog(flight, 'phantomHelp')).start?.zone).toBe('assumed_utc');
});

it('treats advertising text in a numeric column as a missing value', () => {
  const csv = airdataCsv.replace(',98,', ',Available with any HD 360 subscription,');

  expect(inspectLog(csv).samples[0]?.batteryPct).toBeNull();
});

it('drops a truncated last row and reports the truncation', () => {
  expect(inspectLog(airdataCsv.slice(0, -30))).toMatchObject({
    sampleCount: 900,
    isTruncated: true,
  });
});

describe('a file that a spreadsheet saved again', () => {
  const expectedLog = inspectLog(airdataCsv);

  it.each<[string, (csv: string) => string]>([
    ['semicolons and decimal commas', (csv) => csv.replaceAll(',', ';').replaceAll('.', ',')],
    ['quoted decimal commas', (csv) => csv.replace(/(-?\d+)\.(\d+)/g, '"$1,$2"')],
    ['tabs', (csv) => csv.replaceAll(',', '\t')],
    ['a byte-order mark', (csv) => `\ufeff${csv}`],
    ['CRLF', (csv) => csv.replaceAll('\n', '\r\n')],
    ['upper case', (csv) => csv.toUpperCase()],
    ['empty rows', (csv) => csv.replaceAll('\n', '\n,,,\n\n')],
    ['title rows', (csv) => `Flight 12,,\n\n${csv}`],
    ['a total row', (csv) => `${csv}923525000,Total,1,1,1,1,1,1,1,\n`],
    ['no final line ending', (csv) => csv.trimEnd()],
    ['line breaks in quoted cells', (csv) => csv.replaceAll(',\n', ',"Wind,\nstrong ""gusts"""\n')],
    [
      'thousands separators',
      (csv) => csv.replace(/^\d+/gm, (time) => `"${Number(time).toLocaleString('en')}"`),
    ],
    ['day-first dates', (csv) => csv.replaceAll('2027-02-15', '15/02/2027')],
    ['month-first dates', (csv) => csv.replaceAll('2027-02-15', '2/15/27')],
    ['month names', (csv) => csv.replaceAll('2027-02-15', '15-FEB-2027')],
    ['serial dates', (csv) => csv.replaceAll('2027-02-15 15:21:17', '46433.6397800926')],
    ['times without seconds', (csv) => csv.replace(/( \d\d:\d\d):\d\d/g, '$1')],
  ])('gives the same result with %s', (_change, changeCsv) => {
    expect(inspectLog(changeCsv(airdataCsv))).toEqual(expectedLog);
  });

  it.each([
    [
      'Row 2: "02/03/2027 15:21:17" is ambiguous',
      airdataCsv.replaceAll('2027-02-15', '02/03/2027'),
    ],
    ['Row 2: "21:17" is not a date', airdataCsv.replaceAll('2027-02-15 15:', '')],
    ['Row 2, column "latitude": "40.57.12"', airdataCsv.replace('40.5712000', '40.57.12')],
    ['Row 2, column "latitude": "405.712.000"', airdataCsv.replace('40.5712000', '405.712.000')],
    ['no "latitude" column', airdataCsv.replace('latitude', 'y')],
    ['unknown unit "yards"', airdataCsv.replace('(feet)', '(yards)')],
    ['Row 2 has an unclosed quote', airdataCsv.replace(',\n', ',"Wind\n')],
    ['not in time order', [headerLine, ...dataLines.toReversed()].join('\n')],
    ['no data rows', headerLine],
  ])('is rejected with: %s', (expectedMessage, csv) => {
    expect(() => inspectLog(csv)).toThrow(expectedMessage);
  });
});

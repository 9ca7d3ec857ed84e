import { HOUR_MS, toIsoInstant } from '@hoverbook/core/time';
import { buildDrone, buildFlight } from '../../../test/builders';
import { FULL_DISCLAIMER, printTestDocument, TEST_FORMATTERS } from '../../../test/pdf';
import type { PrintedPdf } from '../../../test/print-pdf';
import { MAX_PLACE_NAME_LENGTH, MAX_REMARKS_LENGTH } from '../flights/flight.rules';
import { buildLogbookInput } from './__fixtures__/logbook-input';
import { buildLogbookDocument } from './logbook.document';

const DURATION_PATTERN = '(?:(\\d+) h ?)?(?:(\\d+) min)?';

/** Returns the minutes that follow the last occurrence of `label`. */
function readDurationMin(pageText: string, label: string) {
  const match = [...pageText.matchAll(new RegExp(`${label} ${DURATION_PATTERN}`, 'g'))].at(-1);
  return Number(match?.[1] ?? 0) * 60 + Number(match?.[2] ?? 0);
}

function listIndexes(pageText: string, prefix: string) {
  return [...pageText.matchAll(new RegExp(`${prefix}-(\\d+)`, 'g'))].map((match) =>
    Number(match[1]),
  );
}

describe('a logbook of 2,000 flights', () => {
  const DURATIONS_MIN = [20, 30, 45, 7];
  const flightIndexes = Array.from({ length: 2000 }, (_, index) => index);
  let pdf: PrintedPdf;
  let flightPageTexts: string[];

  beforeAll(async () => {
    const flights = flightIndexes.map((index) =>
      buildFlight({
        droneId: index % 2 === 0 ? 'mini' : 'agras',
        startAt: toIsoInstant(Date.parse('2025-01-01T09:00:00Z') + index * 7 * HOUR_MS),
        durationMin: DURATIONS_MIN[index % 4],
        placeName: `site-${index}`,
        remarks: `${'Inspection of the north string. '.repeat(index % 7)}end-${index}`,
      }),
    );
    const input = buildLogbookInput({
      flights,
      drones: [
        buildDrone({ id: 'mini', serialNumber: 'TESTSERIAL000001' }),
        buildDrone({ id: 'agras', name: 'Agras', model: 'DJI Agras T25', classMark: null }),
      ],
      pilot: { name: 'Test Pilot', operatorNumber: 'ESP-TEST-0001', priorFlightMin: 90 },
    });
    pdf = await printTestDocument(
      buildLogbookDocument(input, TEST_FORMATTERS.en),
      TEST_FORMATTERS.en,
    );
    flightPageTexts = pdf.pageTexts.filter((pageText) => pageText.includes('site-'));
  });

  it('names the pilot and the operator', () => {
    expect(pdf.pageTexts[0]).toContain('Remote pilot Test Pilot Operator number ESP-TEST-0001');
  });

  it('totals each drone beside its serial number', () => {
    expect(pdf.pageTexts[0]).toContain('TESTSERIAL000001 1,000 541 h 40 min');
    expect(pdf.pageTexts[0]).toContain('DJI Agras T25 – 1,000 308 h 20 min');
  });

  it('prints site time with its UTC offset', () => {
    expect(pdf.pageTexts[0]).toContain('1 Jan 2025 10:00–10:20 UTC+01:00 site-0');
  });

  it('prints every flight once, oldest first', () => {
    expect(listIndexes(pdf.pageTexts.join(' '), 'site')).toEqual(flightIndexes);
  });

  it('splits no row between pages', () => {
    for (const pageText of pdf.pageTexts) {
      expect(listIndexes(pageText, 'end')).toEqual(listIndexes(pageText, 'site'));
    }
  });

  it('totals the flights of each page', () => {
    for (const pageText of flightPageTexts) {
      const durationsMin = listIndexes(pageText, 'site').map((index) => DURATIONS_MIN[index % 4]);
      const expectedMin = durationsMin.reduce((totalMin, durationMin) => totalMin + durationMin);

      expect(readDurationMin(pageText, 'Total this page')).toBe(expectedMin);
    }
  });

  it('brings the total of each page forward to the next', () => {
    const broughtForwardMin = flightPageTexts.map((text) =>
      readDurationMin(text, 'Brought forward'),
    );
    const totalsMin = flightPageTexts.map((text) => readDurationMin(text, 'Total time'));

    expect(broughtForwardMin).toEqual([90, ...totalsMin.slice(0, -1)]);
  });

  it('ends with the total of all flights and the prior time', () => {
    expect(flightPageTexts.at(-1)).toContain('Total time 851 h 30 min');
  });

  it('has a signature line on the last page', () => {
    expect(pdf.pageTexts.at(-1)).toContain('Pilot’s signature');
  });

  it('has the full disclaimer on every page', () => {
    for (const pageText of pdf.pageTexts) expect(pageText).toContain(FULL_DISCLAIMER.en);
  });

  it('keeps all text inside its boxes', () => {
    expect(pdf.overflowingTexts).toEqual([]);
  });
});

describe('a Spanish logbook with the longest texts', () => {
  let pdf: PrintedPdf;

  beforeAll(async () => {
    const sentences = 'Inspección termográfica de módulos; señal débil.\n'.repeat(100);
    const flights = [0, 1].map((index) =>
      buildFlight({
        operationType: 'training',
        placeName: `site-${index} ${'Cañón del Río Lobos '.repeat(9)}`.slice(
          0,
          MAX_PLACE_NAME_LENGTH,
        ),
        remarks: `${sentences} end-${index}`.slice(-MAX_REMARKS_LENGTH),
        acknowledgedWarnings: ['weather_no_go', 'checklist_incomplete'],
      }),
    );
    const document = buildLogbookDocument(buildLogbookInput({ flights }), TEST_FORMATTERS.es);
    pdf = await printTestDocument(document, TEST_FORMATTERS.es);
  });

  it('keeps all text inside its boxes', () => {
    expect(pdf.overflowingTexts).toEqual([]);
  });

  it('prints each flight and all its remarks on one page', () => {
    const completeRows = pdf.pageTexts.filter((pageText) => /site-(\d) .* end-\1/.test(pageText));

    expect(completeRows).toHaveLength(2);
  });

  it('has the Spanish disclaimer on every page', () => {
    for (const pageText of pdf.pageTexts) expect(pageText).toContain(FULL_DISCLAIMER.es);
  });
});

describe('buildLogbookDocument', () => {
  it('states how many flights are unreadable', () => {
    const input = { ...buildLogbookInput({ flights: [buildFlight()] }), unreadableFlightCount: 2 };

    expect(buildLogbookDocument(input, TEST_FORMATTERS.en).blocks).toContainEqual(
      expect.objectContaining({ text: '2 flights couldn’t be read and aren’t included.' }),
    );
  });
});

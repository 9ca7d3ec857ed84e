import { buildDrone, buildFlight, buildWeatherSnapshot } from '../../../test/builders';
import { buildRun } from '../../../test/checklist-builders';
import { buildLogImport } from '../../../test/log-import-builders';
import { FULL_DISCLAIMER, printTestDocument, TEST_FORMATTERS } from '../../../test/pdf';
import type { PrintedPdf } from '../../../test/print-pdf';
import { type Language, LANGUAGES } from '../../i18n/language';
import { combineLogFigures } from '../log-import/log-figures.rules';
import {
  buildMatrixAssessment,
  buildSoraAssessment,
} from '../risk/__fixtures__/assessment-builders';
import { EMPTY_PILOT_PROFILE } from '../settings/pilot-profile.schema';
import { LANDSCAPE_SVG } from './__fixtures__/landscape';
import { buildFlightDocument } from './flight-report.document';
import type { FlightReport } from './flight-report.service';

const PHOTO_DATA_URI = `data:image/svg+xml;base64,${btoa(LANDSCAPE_SVG)}`;

const MINIMAL_REPORT: FlightReport = {
  flight: buildFlight(),
  pilot: EMPTY_PILOT_PROFILE,
  drone: undefined,
  checklistRuns: [],
  assessment: undefined,
  logFigures: null,
  photoDataUris: [],
  unreadableRecordCount: 0,
};

const FULL_REPORT: FlightReport = {
  flight: buildFlight({
    remarks: 'Two cracked panels in row 7.\n<b>Check</b> the inverter.',
    acknowledgedWarnings: ['checklist_incomplete'],
    weatherSnapshot: buildWeatherSnapshot(),
    zoneSnapshot: {
      restrictions: [
        { name: 'Test CTR', type: 'controlled', distanceM: 0, ruleRef: 'controlled-airspace' },
        { name: 'Test airfield', type: 'aerodrome', distanceM: 3100, ruleRef: 'aerodrome' },
      ],
      coveredTypes: ['aerodrome', 'controlled'],
      dataDate: '2026-12-01',
    },
  }),
  pilot: { ...EMPTY_PILOT_PROFILE, name: 'Test Pilot', operatorNumber: 'ESP-TEST-0001' },
  drone: buildDrone({ serialNumber: 'TESTSERIAL000001' }),
  checklistRuns: [buildRun({ checked: ['propellers'] })],
  assessment: buildMatrixAssessment(),
  logFigures: combineLogFigures([buildLogImport()]),
  photoDataUris: [PHOTO_DATA_URI, null, PHOTO_DATA_URI],
  unreadableRecordCount: 0,
};

describe('a printed flight report', () => {
  const pdfByLanguage = {} as Record<Language, PrintedPdf>;

  beforeAll(async () => {
    const remarks = 'Inspección termográfica de módulos; señal débil. '.repeat(80);
    const reportByLanguage = {
      en: FULL_REPORT,
      es: {
        ...FULL_REPORT,
        flight: { ...FULL_REPORT.flight, remarks },
        assessment: buildSoraAssessment(),
      },
    };
    for (const language of LANGUAGES) {
      const formatter = TEST_FORMATTERS[language];
      const document = buildFlightDocument(reportByLanguage[language], formatter);
      pdfByLanguage[language] = await printTestDocument(document, formatter);
    }
  });

  it.each([
    ['site time with its offset', 'Site time (UTC+01:00) 16:20–16:47'],
    ['the serial number', 'TESTSERIAL000001'],
    ['an acknowledged warning', 'Took off without a complete pre-flight checklist.'],
    ['the remarks as text', 'row 7. <b>Check</b> the inverter.'],
    ['the log figures', 'Distance 6.4 km Highest 82 m Top speed 36 km/h'],
    ['the wind at flight height', 'Wind at 60 m 14'],
    ['the weather credit', 'Weather data by Open-Meteo.com'],
    ['each zone with its rule', 'Article 2(6) 3.1 km'],
    ['each checklist item with its state', 'Propellers Done Battery Required Not done'],
    ['the hazards', 'Power line on the north edge'],
    ['a notice in place of a missing photo', 'or could not be read. Photo 2 of 3'],
  ])('has %s', (_name, expectedText) => {
    expect(pdfByLanguage.en.pageTexts.join(' ')).toContain(expectedText);
  });

  it.each(LANGUAGES)('has the full disclaimer on every page in language %s', (language) => {
    const { pageTexts } = pdfByLanguage[language];

    expect(pageTexts.length).toBeGreaterThan(1);
    for (const pageText of pageTexts) expect(pageText).toContain(FULL_DISCLAIMER[language]);
  });

  it.each(LANGUAGES)('keeps all text inside its boxes in language %s', (language) => {
    expect(pdfByLanguage[language].overflowingTexts).toEqual([]);
  });

  it('prints long remarks in full', () => {
    expect(pdfByLanguage.es.pageTexts.join(' ').match(/termográfica/g)).toHaveLength(80);
  });
});

describe('buildFlightDocument', () => {
  it.each([
    [{}, 'No weather was recorded for this flight.'],
    [{}, 'Zones were not checked for this flight. That does not mean that none applied.'],
    [{}, 'No pre-flight checklist is recorded for this flight.'],
    [{}, 'No risk assessment is attached to this flight.'],
    [{ checklistRunIds: ['absent'] }, '1 checklist of this flight is not on this phone.'],
    [{ riskAssessmentId: 'absent' }, 'The risk assessment of this flight is not on this phone.'],
  ])('for a minimal flight with %j states "%s"', (overrides, expectedText) => {
    const report = { ...MINIMAL_REPORT, flight: buildFlight(overrides) };

    const { blocks } = buildFlightDocument(report, TEST_FORMATTERS.en);

    expect(blocks).toContainEqual({ type: 'callout', tone: 'neutral', text: expectedText });
  });
});

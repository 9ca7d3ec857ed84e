import { FULL_DISCLAIMER, readDocumentPages, TEST_FORMATTERS } from '../../../test/pdf';
import { EMPTY_PILOT_PROFILE } from '../settings/pilot-profile.schema';
import {
  buildHazard,
  buildMatrixAssessment,
  buildSoraAnswers,
  buildSoraAssessment,
} from './__fixtures__/assessment-builders';
import { buildAssessmentDocument } from './assessment.document';
import { listCommonHazards } from './matrix/common-hazards';

const SCRIPT_TEXT = '<script>alert("hazard")</script>';
const PILOT_PROFILE = { ...EMPTY_PILOT_PROFILE, operatorNumber: 'ESP0000000000000' };

function readAssessmentPages(assessment, language) {
  const formatter = TEST_FORMATTERS[language];
  const document = buildAssessmentDocument(assessment, { formatter, pilotProfile: PILOT_PROFILE });
  return readDocumentPages(document, formatter);
}

function expectDisclaimerOnEveryPage(pageTexts, language) {
  expect(pageTexts.length).toBeGreaterThan(1);
  for (const pageText of pageTexts) expect(pageText).toContain(FULL_DISCLAIMER[language]);
}

describe.each([
  ['en', 'Tolerable 3 × 4 = 12 Acceptable 1 × 4 = 4'],
  ['es', 'Tolerable 3 × 4 = 12 Aceptable 1 × 4 = 4'],
])('the risk matrix PDF in %s', (language, expectedRatings) => {
  const commonHazards = listCommonHazards(language);
  let pageTexts;

  beforeAll(async () => {
    const hazards = [buildHazard({ text: SCRIPT_TEXT }), ...commonHazards];
    pageTexts = await readAssessmentPages(buildMatrixAssessment({ hazards }), language);
  });

  it('has the disclaimer on every page', () => {
    expectDisclaimerOnEveryPage(pageTexts, language);
  });

  it('prints a script element in a hazard as text', () => {
    expect(pageTexts.join(' ')).toContain(SCRIPT_TEXT);
  });

  it('prints the band and score before and after mitigation', () => {
    expect(pageTexts.join(' ')).toContain(`Keep 30 m away ${expectedRatings}`);
  });

  it('prints every hazard with its mitigation', () => {
    for (const { text, mitigation } of commonHazards) {
      expect(pageTexts.join(' ')).toContain(`${text} ${mitigation}`);
    }
  });
});

describe.each([
  [
    'en',
    {
      notice: 'A SAIL is not an authorisation',
      mass: 'Take-off mass 0.95 kg',
      containment: 'Containment S.4.8 Low',
    },
  ],
  [
    'es',
    {
      notice: 'Un SAIL no es una autorización',
      mass: 'Masa al despegue 0,95 kg',
      containment: 'Contención S.4.8 Baja',
    },
  ],
])('the SORA PDF in %s', (language, expected) => {
  let pageTexts;

  beforeAll(async () => {
    const answers = buildSoraAnswers({
      description: SCRIPT_TEXT,
      groundArea: 'suburban',
      m1a: 'low',
      m1c: 'low',
      urban: 'unknown',
      vlosReduction: 'yes',
    });
    pageTexts = await readAssessmentPages(buildSoraAssessment({ answers }), language);
  });

  it('has the disclaimer on every page', () => {
    expectDisclaimerOnEveryPage(pageTexts, language);
  });

  it.each(['SAIL II', 'SORA 2.5', 'ESP0000000000000', expected.notice, expected.containment])(
    'states "%s" on the first page',
    (expectedText) => {
      expect(pageTexts[0]).toContain(expectedText);
    },
  );

  it('lists 17 safety objectives', () => {
    expect(pageTexts.join(' ').match(/OSO \d\d/g)).toHaveLength(17);
  });

  it('prints a measurement with its unit', () => {
    expect(pageTexts.join(' ')).toContain(expected.mass);
  });

  it('prints a script element in the description as text', () => {
    expect(pageTexts.join(' ')).toContain(SCRIPT_TEXT);
  });
});

it('prints "Outside specific category" in place of a SAIL above GRC 7', async () => {
  const answers = buildSoraAnswers({ dimensionM: 6, takeOffMassKg: 120, groundArea: 'dense' });
  const assessment = buildSoraAssessment({ name: 'City cargo', answers });

  const text = (await readAssessmentPages(assessment, 'en')).join(' ');

  expect(text).toContain('Outside specific category');
  expect(text).not.toMatch(/SAIL [IV]+\b/);
});

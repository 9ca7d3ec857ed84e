import { TEST_FORMATTERS } from '../../../test/pdf';
import { LANGUAGES } from '../../i18n/language';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { buildAgroReport, buildDetailedAgroReport } from './__fixtures__/agro-builders';
import { createDraftFromReport, EMPTY_PLOT } from './agro-draft.rules';
import type { AgroDraft } from './agro-draft.schema';
import { createAgroFormParser } from './agro-form.schema';

const VALID_DRAFT = createDraftFromReport(buildAgroReport(), DEFAULT_SETTINGS, TEST_FORMATTERS.en);
const [VALID_PLOT] = VALID_DRAFT.plots;

function parseDraft(overrides: Partial<AgroDraft>) {
  const draft = { ...VALID_DRAFT, ...overrides };
  return createAgroFormParser(TEST_FORMATTERS.en, draft).schema.safeParse(draft);
}

function listMessages(overrides: Partial<AgroDraft>) {
  return parseDraft(overrides).error?.issues.map((issue) => issue.message);
}

describe('the agro form schema', () => {
  it.each(LANGUAGES)('saves an unedited report unchanged in language %s', (language) => {
    const report = buildDetailedAgroReport();
    const formatter = TEST_FORMATTERS[language];
    const draft = createDraftFromReport(report, DEFAULT_SETTINGS, formatter);

    const input = createAgroFormParser(formatter, draft).schema.parse(draft);

    expect({ ...input, schemaVersion: 1, updatedAt: report.updatedAt }).toEqual(report);
  });

  it.each([
    [{ ha: '0' }, 'Enter a number above 0.'],
    [{ dosePerHa: '-2' }, 'Enter a number above 0.'],
    [{ dosePerHa: '' }, 'Fill in this field.'],
    [{ ha: '1.250' }, '“1.250” can be read two ways. Enter 1250 or 1.25.'],
  ])('rejects a plot with %j', (changes, expectedMessage) => {
    expect(listMessages({ plots: [{ ...VALID_PLOT, ...changes }] })).toEqual([expectedMessage]);
  });

  it('rejects a blank grower', () => {
    expect(listMessages({ grower: '  ' })).toEqual(['Fill in this field.']);
  });

  it('accepts a decimal comma', () => {
    expect(parseDraft({ plots: [{ ...VALID_PLOT, ha: '4,35' }] }).data?.plots[0].ha).toBe(4.35);
  });

  it('never stores a dose in kilograms as litres', () => {
    expect(parseDraft({ unit: 'kg' }).data?.plots).toEqual([
      { name: 'North', ha: 10, doseKgHa: 2, reference: '' },
    ]);
  });

  it('converts conditions from the units of the draft', () => {
    const { data } = parseDraft({
      windUnit: 'ms',
      wind: '3',
      temperatureUnit: 'fahrenheit',
      temperature: '68',
    });

    expect(data).toMatchObject({ windKmh: 10.8, tempC: 20 });
  });

  it('stores empty conditions as unknown', () => {
    expect(parseDraft({}).data).toMatchObject({ windKmh: null, tempC: null, humidityPct: null });
  });

  it('stores the EPPO code in upper case', () => {
    expect(parseDraft({ eppoCode: ' olveu ' }).data?.eppoCode).toBe('OLVEU');
  });

  it('rejects a crop name in the EPPO field', () => {
    expect(listMessages({ eppoCode: 'olive tree' })).toEqual([
      'Enter 5 or 6 letters or digits, such as OLVEU.',
    ]);
  });
});

describe('parseTreatment', () => {
  it('skips a plot that is not filled in yet', () => {
    const { parseTreatment } = createAgroFormParser(TEST_FORMATTERS.en, VALID_DRAFT);

    expect(parseTreatment({ ...VALID_DRAFT, plots: [VALID_PLOT, EMPTY_PLOT] }).plots).toHaveLength(
      1,
    );
  });
});

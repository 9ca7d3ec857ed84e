import { buildFlight, buildRunningFlight, TEST_NOW } from '../../../test/builders';
import { createMemoryStorage, createTestDatabase } from '../../../test/memory-storage';
import { flightCollection } from '../flights/flight.schema';
import {
  buildHazard,
  buildMatrixAssessment,
  buildSoraAnswers,
} from './__fixtures__/assessment-builders';
import { findDraft, storeDraft } from './assessment-draft.service';
import { createMatrixAnalysis, createSoraAnalysis } from './risk-assessment.rules';
import { riskAssessmentCollection } from './risk-assessment.schema';
import {
  deleteOrArchiveAssessment,
  duplicateAssessment,
  renameAssessment,
  saveDraftAsAssessment,
} from './risk-assessment.service';

const ORIGINAL = buildMatrixAssessment({ id: 'original', name: 'Survey' });
const EDITED_HAZARDS = [buildHazard({ text: 'Birds' })];
const DRAFT = {
  kind: 'matrix',
  assessmentId: 'original',
  copyId: 'copy',
  name: 'Survey',
  hazards: EDITED_HAZARDS,
};
const RENAME = { name: 'Mapping', copyId: 'renamed' };

let storage;

/** Reopens the storage on every call, as after a restart. */
function openDatabase() {
  return createTestDatabase({ storage });
}

function createContext() {
  return { database: openDatabase(), language: 'en', getNowMs: () => Date.parse(TEST_NOW) };
}

function openAssessments() {
  return openDatabase().getCollection(riskAssessmentCollection);
}

function saveDraft(draft = DRAFT) {
  return saveDraftAsAssessment(createContext(), draft, createMatrixAnalysis(draft.hazards));
}

function failAfterWrites(writeCount, operation) {
  storage.records.remainingWriteCount = writeCount;
  expect(operation).toThrow('Simulated write failure');
  storage.records.remainingWriteCount = Number.POSITIVE_INFINITY;
}

beforeEach(() => {
  storage = createMemoryStorage();
  openAssessments().putEntries([ORIGINAL]);
  storeDraft(openDatabase(), DRAFT);
});

describe('an assessment that no flight uses', () => {
  it('is edited in place and keeps its creation time', () => {
    saveDraft();

    expect(openAssessments().list()).toMatchObject([
      {
        id: 'original',
        hazards: EDITED_HAZARDS,
        createdAt: ORIGINAL.createdAt,
        assessedAt: TEST_NOW,
      },
    ]);
  });

  it('has no draft after it is saved', () => {
    saveDraft();

    expect(findDraft(openDatabase(), 'original')).toBeUndefined();
  });

  it('keeps its draft when saving fails', () => {
    failAfterWrites(0, saveDraft);

    expect(findDraft(openDatabase(), 'original')).toEqual(DRAFT);
  });

  it('is renamed in place and keeps its assessment date', () => {
    renameAssessment(openDatabase(), ORIGINAL, RENAME);

    expect(openAssessments().list()).toMatchObject([
      { id: 'original', name: 'Mapping', assessedAt: ORIGINAL.assessedAt },
    ]);
  });

  it('is duplicated under a new name', () => {
    duplicateAssessment(createContext(), ORIGINAL, 'copy');

    expect(openAssessments().list()).toMatchObject([
      ORIGINAL,
      { id: 'copy', name: 'Survey (copy)', hazards: ORIGINAL.hazards },
    ]);
  });

  it('is deleted with its draft', () => {
    deleteOrArchiveAssessment(openDatabase(), 'original');

    expect(openAssessments().list()).toEqual([]);
    expect(findDraft(openDatabase(), 'original')).toBeUndefined();
  });
});

describe.each([
  ['a completed flight', buildFlight],
  ['a flight in progress', buildRunningFlight],
])('an assessment that %s uses', (_title, buildReferencingFlight) => {
  beforeEach(() => {
    openDatabase()
      .getCollection(flightCollection)
      .save(buildReferencingFlight({ riskAssessmentId: 'original' }));
  });

  it('stays unchanged when an edit is saved as a copy', () => {
    saveDraft();

    expect(openAssessments().list()).toMatchObject([
      ORIGINAL,
      { id: 'copy', name: 'Survey (copy)', hazards: EDITED_HAZARDS },
    ]);
  });

  it('gives the copy the name that the pilot typed', () => {
    expect(saveDraft({ ...DRAFT, name: ' Mapping ' }).name).toBe('Mapping');
  });

  it.each([0, 1])(
    'gets one copy when a save fails after %i writes and is repeated',
    (writeCount) => {
      failAfterWrites(writeCount, saveDraft);

      saveDraft(findDraft(openDatabase(), 'original'));

      expect(openAssessments().list()).toMatchObject([ORIGINAL, { name: 'Survey (copy)' }]);
    },
  );

  it('is archived with its content instead of being deleted', () => {
    deleteOrArchiveAssessment(openDatabase(), 'original');

    expect(openAssessments().get('original')).toEqual({
      ...ORIGINAL,
      archived: true,
      updatedAt: TEST_NOW,
    });
  });

  it('keeps its name in an archived version when it is renamed', () => {
    renameAssessment(openDatabase(), ORIGINAL, RENAME);

    expect(openAssessments().list()).toMatchObject([
      { id: 'original', name: 'Survey', archived: true },
      { id: 'renamed', name: 'Mapping', archived: false },
    ]);
  });

  it('passes its draft to the renamed version', () => {
    renameAssessment(openDatabase(), ORIGINAL, RENAME);

    expect(findDraft(openDatabase(), 'renamed')).toMatchObject({
      name: 'Mapping',
      hazards: EDITED_HAZARDS,
    });
  });

  it.each([0, 1, 2])(
    'gets one renamed version when a rename fails after %i writes and is repeated',
    (writeCount) => {
      failAfterWrites(writeCount, () => renameAssessment(openDatabase(), ORIGINAL, RENAME));

      renameAssessment(openDatabase(), openAssessments().get('original'), RENAME);

      expect(openAssessments().list()).toMatchObject([
        { archived: true },
        { name: 'Mapping', archived: false },
      ]);
    },
  );
});

it('refuses to create a SORA record from incomplete answers', () => {
  expect(() => createSoraAnalysis(buildSoraAnswers({ tmz: null }))).toThrow('outcome "incomplete"');
});

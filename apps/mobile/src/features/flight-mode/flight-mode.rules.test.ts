import { HOUR_MS } from '@hoverbook/core/time';
import { buildWeatherSnapshot, TEST_NOW } from '../../../test/builders';
import { getSelectedAssessmentId, listBriefingWarnings } from './flight-mode.rules';

it.each([
  ['go', true, []],
  ['caution', true, []],
  ['unknown', true, []],
  ['no_go', true, ['weather_no_go']],
  ['go', false, ['checklist_incomplete']],
  ['no_go', false, ['weather_no_go', 'checklist_incomplete']],
])('with verdict %s and isChecklistComplete %s warns of %j', (verdict, isComplete, expected) => {
  expect(listBriefingWarnings(buildWeatherSnapshot({ verdict }), isComplete)).toEqual(expected);
});

it.each([
  [12, 'assessment'],
  [13, null],
])('resolves an assessment selected %d hours ago to %s', (ageH, expectedId) => {
  const selection = { id: 'assessment', selectedAt: TEST_NOW };

  expect(getSelectedAssessmentId(selection, Date.parse(TEST_NOW) + ageH * HOUR_MS)).toBe(
    expectedId,
  );
});

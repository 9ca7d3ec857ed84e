import { buildFlight, buildRunningFlight, TEST_NOW } from '../../../test/builders';
import { buildRun, buildTemplate } from '../../../test/checklist-builders';
import {
  findPostFlightTarget,
  listFlightRuns,
  listLatestRuns,
  listOpenRuns,
  summarizeRun,
  toggleRunItem,
} from './checklist-run.rules';

const NOW_MS = Date.parse(TEST_NOW);
const PRE_FLIGHT_SCOPE = { phase: 'pre', flightId: null };

describe('summarizeRun', () => {
  const optionalItems = buildTemplate().items.map((item) => ({ ...item, required: false }));

  it('is incomplete while a required item is unchecked', () => {
    expect(summarizeRun(buildRun({ checked: ['propellers', 'lights'] }))).toEqual({
      itemCount: 3,
      checkedCount: 2,
      uncheckedRequiredCount: 1,
      isComplete: false,
    });
  });

  it('is complete with an optional item unchecked', () => {
    expect(summarizeRun(buildRun({ checked: ['propellers', 'battery'] })).isComplete).toBe(true);
  });

  it.each([
    [['propellers'], false],
    [['propellers', 'battery', 'lights'], true],
  ])('without required items and with %j checked, has isComplete %s', (checked, expected) => {
    expect(summarizeRun({ items: optionalItems, checked }).isComplete).toBe(expected);
  });

  it('is incomplete without items', () => {
    expect(summarizeRun({ items: [], checked: [] }).isComplete).toBe(false);
  });
});

describe('toggleRunItem', () => {
  it('sets completedAt when the last required item is checked', () => {
    const run = toggleRunItem(buildRun({ checked: ['propellers'] }), 'battery', NOW_MS + 60_000);

    expect(run.completedAt).toBe('2027-02-16T08:42:00.000Z');
  });

  it('clears completedAt when a required item is unchecked', () => {
    const completeRun = buildRun({ checked: ['propellers', 'battery'], completedAt: TEST_NOW });

    expect(toggleRunItem(completeRun, 'battery', NOW_MS).completedAt).toBeNull();
  });
});

describe('listOpenRuns', () => {
  it.each([
    ['2027-02-16T06:41:00.000Z', 1],
    ['2027-02-16T06:40:59.000Z', 0],
    ['2027-02-17T08:41:00.000Z', 0],
  ])('at 08:41, counts a run started at %s %i times', (startedAt, expectedCount) => {
    expect(listOpenRuns([buildRun({ startedAt })], [], PRE_FLIGHT_SCOPE, NOW_MS)).toHaveLength(
      expectedCount,
    );
  });

  it.each([{ flightId: 'flight' }, { phase: 'post' }])('excludes a run with %j', (overrides) => {
    expect(listOpenRuns([buildRun(overrides)], [], PRE_FLIGHT_SCOPE, NOW_MS)).toEqual([]);
  });

  it('excludes a run that a flight lists although its flightId is null', () => {
    const flight = buildFlight({ checklistRunIds: ['run'] });

    expect(listOpenRuns([buildRun({ id: 'run' })], [flight], PRE_FLIGHT_SCOPE, NOW_MS)).toEqual([]);
  });
});

describe('listFlightRuns', () => {
  it('follows the link from either side', () => {
    const runs = [
      buildRun({ id: 'linked', flightId: 'flight' }),
      buildRun({ id: 'unrelated' }),
      buildRun({ id: 'listed', startedAt: '2027-02-16T08:00:00.000Z' }),
    ];

    const flightRuns = listFlightRuns(runs, { id: 'flight', checklistRunIds: ['listed'] });

    expect(flightRuns.map(({ id }) => id)).toEqual(['listed', 'linked']);
  });
});

describe('listLatestRuns', () => {
  it('returns the newest runs first', () => {
    const runs = ['11', '13', '12'].map((day) =>
      buildRun({ id: day, startedAt: `2027-02-${day}T08:00:00.000Z` }),
    );

    expect(listLatestRuns(runs, 2).map(({ id }) => id)).toEqual(['13', '12']);
  });
});

describe('findPostFlightTarget', () => {
  const landedFlight = buildFlight({ id: 'landed', startAt: '2027-02-16T07:30:00.000Z' });

  it('prefers the running flight', () => {
    const flights = [landedFlight, buildRunningFlight({ id: 'running' })];

    expect(findPostFlightTarget(flights, NOW_MS).id).toBe('running');
  });

  it('selects a flight that landed within two hours', () => {
    expect(findPostFlightTarget([landedFlight], NOW_MS).id).toBe('landed');
  });

  it('ignores a flight of the previous day', () => {
    const flights = [buildFlight({ startAt: '2027-02-15T15:20:00.000Z' })];

    expect(findPostFlightTarget(flights, NOW_MS)).toBeUndefined();
  });
});

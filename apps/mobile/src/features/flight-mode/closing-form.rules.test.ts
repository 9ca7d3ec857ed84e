import { HOUR_MS, toIsoInstant } from '@hoverbook/core/time';
import { buildRunningFlight, TEST_NOW } from '../../../test/builders';
import { createFormatter } from '../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { createClosingFormSchema, createClosingValues } from './closing-form.rules';

const START_MS = Date.parse(TEST_NOW);

function buildLandedFlight(durationMs) {
  return buildRunningFlight({ startAt: TEST_NOW, endAt: toIsoInstant(START_MS + durationMs) });
}

function listErrors(flight, changes = {}) {
  const schema = createClosingFormSchema(flight, createFormatter('en', DEFAULT_SETTINGS));
  const { error } = schema.safeParse({ ...createClosingValues(flight), ...changes });
  return error?.issues.map(({ message }) => message) ?? [];
}

it('accepts a flight of exactly two hours without confirmation', () => {
  expect(listErrors(buildLandedFlight(2 * HOUR_MS))).toEqual([]);
});

it('requires confirmation of a longer flight', () => {
  expect(listErrors(buildLandedFlight(2 * HOUR_MS + 1000))).toEqual([
    'Confirm the landing time or change it.',
  ]);
});

it('rejects a landing before take-off', () => {
  expect(listErrors(buildLandedFlight(HOUR_MS), { endMs: START_MS - 1 })).toEqual([
    'Landing can’t be before take-off.',
  ]);
});

it('rejects a landing after the end swipe', () => {
  expect(listErrors(buildLandedFlight(HOUR_MS), { endMs: START_MS + 2 * HOUR_MS })).toEqual([
    'Landing can’t be after you ended the flight (16 Feb 2027, 10:41).',
  ]);
});

import { HOUR_MS, toIsoInstant } from '@hoverbook/core/time';
import type { RecordContent } from '../../storage/record.schema';
import { findRunningFlight, listCompletedFlights } from '../flights/flight.rules';
import type { Flight } from '../flights/flight.schema';
import type { ChecklistRun, ChecklistTemplate } from './checklist.schema';

/** A run can be continued, and counts for a take-off, for this long after its first check. */
export const RUN_VALIDITY_HOURS = 2;

export type RunContent = RecordContent<ChecklistRun>;
export type FlightRunLinks = Pick<Flight, 'id' | 'checklistRunIds'>;
/** Selects the runs of one phase that belong to a flight, or to none. */
export type RunScope = Pick<ChecklistRun, 'phase' | 'flightId'>;

export interface RunSummary {
  itemCount: number;
  checkedCount: number;
  uncheckedRequiredCount: number;
  isComplete: boolean;
}

/** A run is complete when its required items are checked or, if it has none, all its items. */
export function summarizeRun({
  items,
  checked,
}: Pick<ChecklistRun, 'items' | 'checked'>): RunSummary {
  const uncheckedItems = items.filter((item) => !checked.includes(item.id));
  const uncheckedRequiredCount = uncheckedItems.filter((item) => item.required).length;
  const hasRequiredItems = items.some((item) => item.required);
  const blockingCount = hasRequiredItems ? uncheckedRequiredCount : uncheckedItems.length;
  return {
    itemCount: items.length,
    checkedCount: items.length - uncheckedItems.length,
    uncheckedRequiredCount,
    isComplete: items.length > 0 && blockingCount === 0,
  };
}

export function createRunContent(
  template: ChecklistTemplate,
  flightId: string | null,
  nowMs: number,
): RunContent {
  return {
    templateId: template.id,
    templateName: template.name,
    phase: template.phase,
    items: template.items,
    flightId,
    checked: [],
    startedAt: toIsoInstant(nowMs),
    completedAt: null,
  };
}

export function toggleRunItem(run: RunContent, itemId: string, nowMs: number): RunContent {
  const checked = run.checked.includes(itemId)
    ? run.checked.filter((id) => id !== itemId)
    : [...run.checked, itemId];
  const { isComplete } = summarizeRun({ items: run.items, checked });
  return { ...run, checked, completedAt: isComplete ? toIsoInstant(nowMs) : null };
}

/** Accepts instants on both sides of `nowMs`, because the clock can be set back. */
function createRecencyPredicate(nowMs: number): (instant: string) => boolean {
  const earliest = toIsoInstant(nowMs - RUN_VALIDITY_HOURS * HOUR_MS);
  const latest = toIsoInstant(nowMs + RUN_VALIDITY_HOURS * HOUR_MS);
  return (instant) => instant >= earliest && instant <= latest;
}

function sortByStart(runs: ChecklistRun[]): ChecklistRun[] {
  return runs.sort((first, second) => (first.startedAt < second.startedAt ? -1 : 1));
}

/** Returns the runs in `scope` that can still be continued, oldest first. */
export function listOpenRuns(
  runs: readonly ChecklistRun[],
  flights: readonly FlightRunLinks[],
  { phase, flightId }: RunScope,
  nowMs: number,
): ChecklistRun[] {
  const isRecent = createRecencyPredicate(nowMs);
  // After an interrupted take-off, a flight can list a run whose `flightId` is still null.
  const isOnAnotherFlight = (run: ChecklistRun): boolean =>
    flights.some((flight) => flight.id !== flightId && flight.checklistRunIds.includes(run.id));
  return sortByStart(
    runs.filter(
      (run) =>
        run.flightId === flightId &&
        run.phase === phase &&
        isRecent(run.startedAt) &&
        !isOnAnotherFlight(run),
    ),
  );
}

/** Returns the runs that either side of the link assigns to `flight`, oldest first. */
export function listFlightRuns(
  runs: readonly ChecklistRun[],
  flight: FlightRunLinks,
): ChecklistRun[] {
  return sortByStart(
    runs.filter((run) => run.flightId === flight.id || flight.checklistRunIds.includes(run.id)),
  );
}

/** Returns at most `runCount` runs, newest first. */
export function listLatestRuns(runs: readonly ChecklistRun[], runCount: number): ChecklistRun[] {
  return sortByStart([...runs])
    .slice(-runCount)
    .reverse();
}

/** Returns the flight that a post-flight run is for: the running one, or one that just landed. */
export function findPostFlightTarget(
  flights: readonly Flight[],
  nowMs: number,
): Flight | undefined {
  const isRecent = createRecencyPredicate(nowMs);
  const recentFlights = flights.filter(({ endAt }) => endAt !== null && isRecent(endAt));
  return findRunningFlight(flights) ?? listCompletedFlights(recentFlights)[0];
}

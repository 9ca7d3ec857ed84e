import type { Database } from '../../storage/database';
import { flightCollection } from '../flights/flight.schema';
import {
  createRunContent,
  type FlightRunLinks,
  listFlightRuns,
  listOpenRuns,
  toggleRunItem,
} from './checklist-run.rules';
import {
  type ChecklistRun,
  checklistRunCollection,
  type ChecklistTemplate,
} from './checklist.schema';

interface ItemToggle {
  template: ChecklistTemplate;
  /** `null` for a pre-flight run, which is attached at take-off. */
  flightId: string | null;
  itemId: string;
  nowMs: number;
}

/** Toggles an item in the open run of `template`. The first check creates the run. */
export function saveItemToggle(
  database: Database,
  { template, flightId, itemId, nowMs }: ItemToggle,
): void {
  const runs = database.getCollection(checklistRunCollection);
  const flights = database.getCollection(flightCollection);
  const scope = { phase: template.phase, flightId };
  const openRun = listOpenRuns(runs.list(), flights.list(), scope, nowMs).find(
    (run) => run.templateId === template.id,
  );

  const content = toggleRunItem(
    openRun ?? createRunContent(template, flightId, nowMs),
    itemId,
    nowMs,
  );
  const run = openRun ? runs.update(openRun.id, content) : runs.create(content);

  const flight = flightId === null ? undefined : flights.get(flightId);
  if (flight && !flight.checklistRunIds.includes(run.id)) {
    flights.update(flight.id, { checklistRunIds: [...flight.checklistRunIds, run.id] });
  }
}

/** Freezes the pre-flight runs that a flight lists. A run that has a flight keeps it. */
export function attachRunsToFlight(
  database: Database,
  runIds: readonly string[],
  flightId: string,
): void {
  const runs = database.getCollection(checklistRunCollection);
  for (const runId of runIds) {
    if (runs.get(runId)?.flightId === null) runs.update(runId, { flightId });
  }
}

/** For a false start: keeps the pre-flight runs for the next take-off and removes the others. */
export function detachRunsFromFlight(database: Database, flight: FlightRunLinks): void {
  const runs = database.getCollection(checklistRunCollection);
  for (const run of listFlightRuns(runs.list(), flight)) {
    if (run.phase === 'pre') runs.update(run.id, { flightId: null });
    else runs.remove(run.id);
  }
}

export function removeFlightRuns(database: Database, flight: FlightRunLinks): void {
  const runs = database.getCollection(checklistRunCollection);
  for (const run of listFlightRuns(runs.list(), flight)) runs.remove(run.id);
}

/** Unlinks the run first, so that an interruption leaves no flight with a dangling run id. */
export function removeRun(database: Database, run: ChecklistRun): void {
  const flights = database.getCollection(flightCollection);
  const flight = run.flightId === null ? undefined : flights.get(run.flightId);
  if (flight) {
    flights.update(flight.id, {
      checklistRunIds: flight.checklistRunIds.filter((id) => id !== run.id),
    });
  }
  database.getCollection(checklistRunCollection).remove(run.id);
}

import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoInstant } from '@hoverbook/core/time';
import { saveItemToggle } from '../../src/features/checklists/checklist-run.service';
import { createDefaultTemplates } from '../../src/features/checklists/default-templates';
import { unconfirmedSiteStartAtValue } from '../../src/features/flight-mode/flight-mode.schema';
import { endFlight } from '../../src/features/flight-mode/flight-mode.service';
import { createFlightContent } from '../../src/features/flights/flight.rules';
import { type Flight, flightCollection } from '../../src/features/flights/flight.schema';
import type { SampleContext } from './sample-context';

const OPEN_FLIGHT_ID = 'sample-flight-open';

/** Requires `loadLogbookSample`. */
function saveRunningFlight({ database, nowMs }: SampleContext, elapsedMs: number): Flight {
  const flights = database.getCollection(flightCollection);
  return flights.save({
    id: OPEN_FLIGHT_ID,
    ...createFlightContent({
      droneId: 'sample-drone-mini',
      startAt: toIsoInstant(nowMs - elapsedMs),
      lat: 40.5712,
      lon: -3.531,
      placeName: 'Near Cobeña',
      timeZone: 'Europe/Madrid',
      weatherSnapshot: flights.get('sample-flight-0')?.weatherSnapshot ?? null,
    }),
  });
}

export function loadRunningFlightSample(context: SampleContext): void {
  saveRunningFlight(context, 12 * MINUTE_MS + 48 * SECOND_MS);
}

export function loadLandedFlightSample(context: SampleContext): void {
  saveRunningFlight(context, 27 * MINUTE_MS);
  endFlight(context.database, OPEN_FLIGHT_ID, context.nowMs);
}

export function loadUnconfirmedSiteSample(context: SampleContext): void {
  const { startAt } = saveRunningFlight(context, 12 * MINUTE_MS);
  context.database.getValue(unconfirmedSiteStartAtValue).set(startAt);
}

export function loadClockSetBackSample(context: SampleContext): void {
  saveRunningFlight(context, -HOUR_MS);
  endFlight(context.database, OPEN_FLIGHT_ID, context.nowMs);
}

export function loadLandedAgroFlightSample(context: SampleContext): void {
  loadLandedFlightSample(context);
  context.database
    .getCollection(flightCollection)
    .update(OPEN_FLIGHT_ID, { operationType: 'agro', droneId: 'sample-drone-agras' });
}

/** A flight that started without GPS and was ended the next morning. */
export function loadOvernightFlightSample(context: SampleContext): void {
  const { startAt } = saveRunningFlight(context, 16 * HOUR_MS + 21 * MINUTE_MS);
  context.database.getValue(unconfirmedSiteStartAtValue).set(startAt);
  endFlight(context.database, OPEN_FLIGHT_ID, context.nowMs);
}

export function loadCompletedPreFlightSample({ database, nowMs }: SampleContext): void {
  const template = createDefaultTemplates('en').find(({ phase }) => phase === 'pre');
  if (!template) throw new Error('No default template has phase "pre"');
  for (const { id: itemId } of template.items) {
    saveItemToggle(database, { template, flightId: null, itemId, nowMs: nowMs - 3 * MINUTE_MS });
  }
}

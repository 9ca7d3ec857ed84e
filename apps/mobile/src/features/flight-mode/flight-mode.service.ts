import { toIsoInstant } from '@hoverbook/core/time';
import type { Database } from '../../storage/database';
import { attachRunsToFlight, detachRunsFromFlight } from '../checklists/checklist-run.service';
import {
  calculateDurationMin,
  createFlightContent,
  findRunningFlight,
} from '../flights/flight.rules';
import { type Flight, flightCollection } from '../flights/flight.schema';
import type { ZoneSnapshot } from '../flights/snapshot.schema';
import type { NamedLocation } from '../locations/location.schema';
import { findTimeZone } from '../locations/time-zone.rules';
import type { Forecast } from '../weather/forecast.schema';
import { createLateWeatherSnapshot, createSiteChanges } from './flight-mode.rules';
import {
  closingDraftValue,
  type ClosingValues,
  unconfirmedSiteStartAtValue,
} from './flight-mode.schema';

/** What the briefing showed at the start swipe. */
interface Briefing extends Pick<
  Flight,
  | 'droneId'
  | 'operationType'
  | 'weatherSnapshot'
  | 'zoneSnapshot'
  | 'checklistRunIds'
  | 'riskAssessmentId'
  | 'acknowledgedWarnings'
> {
  site: NamedLocation;
  isSiteConfirmed: boolean;
}

/** What has loaded so far for the site of a flight. */
export interface SiteData {
  forecast: Forecast | null;
  heightM: number;
  zoneSnapshot: ZoneSnapshot | null;
}

/** Returns `null`, and writes nothing, if a flight is already in progress. */
export function startFlight(database: Database, briefing: Briefing, nowMs: number): Flight | null {
  const flights = database.getCollection(flightCollection);
  if (findRunningFlight(flights.list())) return null;

  const { site, isSiteConfirmed, ...fields } = briefing;
  const startAt = toIsoInstant(nowMs);
  database.getValue(unconfirmedSiteStartAtValue).set(isSiteConfirmed ? null : startAt);
  const flight = flights.create(
    createFlightContent({
      ...fields,
      startAt,
      lat: site.lat,
      lon: site.lon,
      placeName: site.name,
      timeZone: findTimeZone(site),
    }),
  );
  attachRunsToFlight(database, flight.checklistRunIds, flight.id);
  return flight;
}

/** Replaces the fallback site of a flight that started before the GPS fix. */
export function confirmSite(database: Database, flight: Flight, site: NamedLocation): void {
  database.getCollection(flightCollection).update(flight.id, createSiteChanges(flight, site));
  database.getValue(unconfirmedSiteStartAtValue).reset();
}

/** Never replaces a snapshot that the flight already has. */
export function fillMissingSnapshots(
  database: Database,
  flight: Flight,
  { forecast, heightM, zoneSnapshot }: SiteData,
): void {
  const flights = database.getCollection(flightCollection);
  if (!flight.zoneSnapshot && zoneSnapshot) flights.update(flight.id, { zoneSnapshot });
  if (!flight.weatherSnapshot && forecast) {
    const weatherSnapshot = createLateWeatherSnapshot(flight.startAt, forecast, heightM);
    if (weatherSnapshot) flights.update(flight.id, { weatherSnapshot });
  }
}

/** Fixes `endAt` once. The flight stays in progress until `completeFlight`. */
export function endFlight(database: Database, flightId: string, nowMs: number): void {
  const flights = database.getCollection(flightCollection);
  const flight = flights.get(flightId);
  if (flight?.endAt !== null) return;
  // A clock that was set back must not leave the flight impossible to end.
  const endAt = toIsoInstant(Math.max(nowMs, Date.parse(flight.startAt)));
  flights.update(flightId, { endAt, durationMin: calculateDurationMin(flight.startAt, endAt) });
}

export function completeFlight(database: Database, flight: Flight, values: ClosingValues): void {
  const { endMs, correctedSite, placeName, remarks, batteries } = values;
  const endAt = toIsoInstant(endMs);
  const durationMin = calculateDurationMin(flight.startAt, endAt);
  // Repeats the last step of `startFlight`, in case the app stopped before it.
  attachRunsToFlight(database, flight.checklistRunIds, flight.id);
  database.getCollection(flightCollection).update(flight.id, {
    ...(correctedSite && createSiteChanges(flight, correctedSite)),
    status: 'completed',
    endAt,
    durationMin,
    placeName,
    remarks,
    batteries,
  });
  database.getValue(closingDraftValue).reset();
}

/** Call it before deleting a false start, so that its checklist counts for the next take-off. */
export function prepareDiscard(database: Database, flight: Flight): void {
  database.getValue(closingDraftValue).reset();
  detachRunsFromFlight(database, flight);
  database.getCollection(flightCollection).update(flight.id, { checklistRunIds: [] });
}

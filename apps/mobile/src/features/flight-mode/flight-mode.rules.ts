import { HOUR_MS, MINUTE_MS } from '@hoverbook/core/time';
import type { Flight } from '../flights/flight.schema';
import { selectSnapshotsForSite } from '../flights/snapshot.rules';
import type { BriefingWarning, WeatherSnapshot } from '../flights/snapshot.schema';
import type { NamedLocation } from '../locations/location.schema';
import { findTimeZone } from '../locations/time-zone.rules';
import type { Forecast } from '../weather/forecast.schema';
import { createWeatherSnapshot } from '../weather/weather-snapshot.rules';
import type { AssessmentSelection } from './flight-mode.schema';

/** A forecast or GPS fix that arrives within this delay still describes the take-off. */
const MAX_START_DATA_DELAY_MS = 5 * MINUTE_MS;
/** Covers the flights of one working day, and not those of the next job. */
const ASSESSMENT_SELECTION_DURATION_MS = 12 * HOUR_MS;

type SiteChanges = Pick<
  Flight,
  'lat' | 'lon' | 'placeName' | 'timeZone' | 'weatherSnapshot' | 'zoneSnapshot'
>;

export function listBriefingWarnings(
  weatherSnapshot: WeatherSnapshot | null,
  isChecklistComplete: boolean,
): BriefingWarning[] {
  const warnings: BriefingWarning[] = [];
  if (weatherSnapshot?.verdict === 'no_go') warnings.push('weather_no_go');
  if (!isChecklistComplete) warnings.push('checklist_incomplete');
  return warnings;
}

export function getSelectedAssessmentId(
  selection: AssessmentSelection | null,
  nowMs: number,
): string | null {
  if (!selection) return null;
  const isExpired = nowMs - Date.parse(selection.selectedAt) > ASSESSMENT_SELECTION_DURATION_MS;
  return isExpired ? null : selection.id;
}

export function isWithinStartDelay(startAt: string, instantMs: number): boolean {
  return instantMs - Date.parse(startAt) <= MAX_START_DATA_DELAY_MS;
}

/** The verdict is Unknown whatever the values are, because the pilot saw none before take-off. */
export function createLateWeatherSnapshot(
  startAt: string,
  forecast: Forecast,
  heightM: number,
): WeatherSnapshot | null {
  if (!isWithinStartDelay(startAt, Date.parse(forecast.fetchedAt))) return null;
  const snapshot = createWeatherSnapshot(forecast, {
    limits: null,
    heightM,
    nowMs: Date.parse(startAt),
  });
  return snapshot && { ...snapshot, verdict: 'unknown' };
}

/** Moves `flight` to `site`, and drops each snapshot that describes a different location. */
export function createSiteChanges(flight: Flight, site: NamedLocation): SiteChanges {
  return {
    lat: site.lat,
    lon: site.lon,
    placeName: site.name,
    timeZone: findTimeZone(site),
    ...selectSnapshotsForSite(flight, site),
  };
}

import {
  DAY_MS,
  fromWallClockMs,
  HOUR_MS,
  MINUTE_MS,
  toIsoInstant,
  toWallClockMs,
} from '@hoverbook/core/time';
import { z } from 'zod';
import { createFieldSchemas } from '../../i18n/field.schema';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import {
  calculateDurationMin,
  MAX_PLACE_NAME_LENGTH,
  MAX_REMARKS_LENGTH,
} from '../flights/flight.rules';
import { type Flight, OPERATION_TYPES } from '../flights/flight.schema';
import { flightStrings } from '../flights/flights.strings';
import { type FlightSnapshots, selectSnapshotsForSite } from '../flights/snapshot.rules';
import type { NamedLocation } from '../locations/location.schema';
import { findTimeZone } from '../locations/time-zone.rules';
import { logbookStrings } from './logbook.strings';

const SUGGESTED_DURATION_MS = 20 * MINUTE_MS;

type CopiedField = 'droneId' | 'placeName' | 'timeZone' | 'operationType' | 'batteries' | 'remarks';

export interface FlightFormValues extends Pick<Flight, CopiedField> {
  location: NamedLocation | null;
  startMs: number;
  endMs: number;
}

type EditedFlightFields = Pick<
  Flight,
  CopiedField | 'lat' | 'lon' | 'startAt' | 'endAt' | 'durationMin'
>;

/** `location` starts empty, because the current position is unrelated to a past flight. */
export function createPastFlightValues(
  droneId: string,
  timeZone: string,
  nowMs: number,
): FlightFormValues {
  const startMs = nowMs - (nowMs % HOUR_MS) - HOUR_MS;
  return {
    droneId,
    location: null,
    placeName: '',
    timeZone,
    startMs,
    endMs: startMs + SUGGESTED_DURATION_MS,
    operationType: 'open',
    batteries: 1,
    remarks: '',
  };
}

export function toFlightFormValues(flight: Flight): FlightFormValues {
  const { droneId, lat, lon, placeName, timeZone, operationType, batteries, remarks } = flight;
  return {
    droneId,
    location: lat === null || lon === null ? null : { lat, lon, name: placeName },
    placeName,
    timeZone,
    startMs: Date.parse(flight.startAt),
    endMs: Date.parse(flight.endAt ?? flight.startAt),
    operationType,
    batteries,
    remarks,
  };
}

export function toFlightFields({
  location,
  startMs,
  endMs,
  ...copiedFields
}: FlightFormValues): EditedFlightFields {
  const startAt = toIsoInstant(startMs);
  const endAt = toIsoInstant(endMs);
  return {
    ...copiedFields,
    placeName: copiedFields.placeName || (location?.name ?? ''),
    lat: location?.lat ?? null,
    lon: location?.lon ?? null,
    startAt,
    endAt,
    durationMin: calculateDurationMin(startAt, endAt),
  };
}

/** A snapshot of another site, hour or drone must not be printed as that of the edited flight. */
export function selectValidSnapshots(
  flight: Flight,
  { location, startMs, droneId }: Partial<FlightFormValues>,
): FlightSnapshots {
  const { weatherSnapshot, zoneSnapshot } = location
    ? selectSnapshotsForSite(flight, location)
    : flight;
  const isOtherHour =
    startMs !== undefined && Math.abs(startMs - Date.parse(flight.startAt)) > HOUR_MS;
  if (!weatherSnapshot || isOtherHour) return { weatherSnapshot: null, zoneSnapshot };

  const isOtherDrone = droneId !== undefined && droneId !== flight.droneId;
  return {
    weatherSnapshot: isOtherDrone ? { ...weatherSnapshot, verdict: 'unknown' } : weatherSnapshot,
    zoneSnapshot,
  };
}

export function applyFlightEdit(flight: Flight, changes: Partial<FlightFormValues>): Flight {
  return {
    ...flight,
    ...toFlightFields({ ...toFlightFormValues(flight), ...changes }),
    ...selectValidSnapshots(flight, changes),
  };
}

/**
 * Keeps a name that the pilot typed. With `keepsWallClock`, typed times keep their reading in the
 * new site's zone; otherwise recorded instants stay as they are.
 */
export function applyLocation(
  values: FlightFormValues,
  location: NamedLocation,
  { keepsWallClock }: { keepsWallClock: boolean },
): FlightFormValues {
  const timeZone = findTimeZone(location);
  const convertTime = (epochMs: number): number =>
    keepsWallClock ? fromWallClockMs(toWallClockMs(epochMs, values.timeZone), timeZone) : epochMs;
  const hasOwnName = values.placeName !== '' && values.placeName !== values.location?.name;
  return {
    ...values,
    location,
    timeZone,
    placeName: hasOwnName ? values.placeName : location.name,
    startMs: convertTime(values.startMs),
    endMs: convertTime(values.endMs),
  };
}

/** The times of `initialValues` are accepted as they are, also after the clock is set back. */
export function createFlightFormSchema(
  formatter: Formatter,
  initialValues: FlightFormValues,
  { nowMs, isLocationRequired }: { nowMs: number; isLocationRequired: boolean },
): z.ZodType<FlightFormValues, FlightFormValues> {
  const t = createTranslator(logbookStrings, formatter.language);
  const tFlight = createTranslator(flightStrings, formatter.language);
  const fields = createFieldSchemas(formatter);

  function findLandingError({ startMs, endMs }: FlightFormValues): string | null {
    if (startMs === initialValues.startMs && endMs === initialValues.endMs) return null;
    if (endMs < startMs) return tFlight('landingBeforeTakeOff');
    if (endMs === startMs) return t('zeroDuration');
    if (endMs > nowMs) return t('futureFlight');
    return endMs - startMs > DAY_MS ? t('tooLong') : null;
  }

  return z
    .object({
      droneId: z.string().min(1, t('droneRequired')),
      location: z
        .object({ lat: z.number(), lon: z.number(), name: z.string() })
        .nullable()
        .refine((location) => !isLocationRequired || location !== null, t('locationRequired')),
      placeName: fields.optionalText(MAX_PLACE_NAME_LENGTH),
      timeZone: z.string(),
      startMs: z.number(),
      endMs: z.number(),
      operationType: z.enum(OPERATION_TYPES),
      batteries: z.int(),
      remarks: fields.optionalText(MAX_REMARKS_LENGTH),
    })
    .superRefine((values, context) => {
      const message = findLandingError(values);
      if (message !== null) context.addIssue({ code: 'custom', path: ['endMs'], message });
    });
}

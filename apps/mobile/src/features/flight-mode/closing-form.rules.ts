import { DAY_MS } from '@hoverbook/core/time';
import { z } from 'zod';
import { createFieldSchemas } from '../../i18n/field.schema';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import {
  calculateDurationMin,
  MAX_PLACE_NAME_LENGTH,
  MAX_REMARKS_LENGTH,
} from '../flights/flight.rules';
import type { Flight } from '../flights/flight.schema';
import { flightStrings } from '../flights/flights.strings';
import { closingStrings } from './closing.strings';
import { type ClosingValues, closingValuesSchema } from './flight-mode.schema';

/** A longer flight suggests that the pilot forgot to end it. */
const MAX_UNCONFIRMED_DURATION_MIN = 120;

/** A flight after the end swipe. */
export type LandedFlight = Flight & { endAt: string };

export function hasLanded(flight: Flight): flight is LandedFlight {
  return flight.endAt !== null;
}

/** `endFlight` sets `endAt` to `startAt` if the clock reads an earlier time. */
export function wasClockSetBack({ startAt, endAt }: LandedFlight): boolean {
  return endAt === startAt;
}

export function needsLandingConfirmation(flight: LandedFlight): boolean {
  const durationMin = calculateDurationMin(flight.startAt, flight.endAt);
  return durationMin > MAX_UNCONFIRMED_DURATION_MIN || wasClockSetBack(flight);
}

export function getLatestLandingMs(flight: LandedFlight): number {
  return Date.parse(flight.endAt) + (wasClockSetBack(flight) ? DAY_MS : 0);
}

export function createClosingValues(flight: LandedFlight): ClosingValues {
  return {
    endMs: Date.parse(flight.endAt),
    isLandingConfirmed: !needsLandingConfirmation(flight),
    correctedSite: null,
    placeName: flight.placeName,
    remarks: flight.remarks,
    batteries: flight.batteries,
  };
}

export function createClosingFormSchema(
  flight: LandedFlight,
  formatter: Formatter,
): z.ZodType<ClosingValues, ClosingValues> {
  const t = createTranslator(closingStrings, formatter.language);
  const tFlight = createTranslator(flightStrings, formatter.language);
  const { requiredText, optionalText } = createFieldSchemas(formatter);
  const endTime = formatter.formatDateTime(flight.endAt, flight.timeZone);
  const lateLandingMessage = wasClockSetBack(flight)
    ? t('landingTooLate')
    : t('landingAfterEnd', { time: endTime });
  return closingValuesSchema.extend({
    endMs: z
      .number()
      .min(Date.parse(flight.startAt), tFlight('landingBeforeTakeOff'))
      .max(getLatestLandingMs(flight), lateLandingMessage),
    isLandingConfirmed: z.boolean().refine(Boolean, t('landingUnconfirmed')),
    placeName: requiredText(MAX_PLACE_NAME_LENGTH),
    remarks: optionalText(MAX_REMARKS_LENGTH),
  });
}

import { DAY_MS, toWallClockMs } from '@hoverbook/core/time';
import type { Formatter } from '../i18n/formatter';
import { createTranslator } from '../i18n/strings';
import type { Field } from './document';
import { exportStrings } from './export.strings';

export interface PilotIdentity {
  name: string;
  operatorNumber: string;
  certificateNumber: string;
}

interface FlightInterval {
  startAt: string;
  endAt: string | null;
  timeZone: string;
}

export function describePilot(pilot: PilotIdentity, { language }: Formatter): Field[] {
  const t = createTranslator(exportStrings, language);
  return [
    { label: t('pilot'), value: pilot.name },
    { label: t('operatorNumber'), value: pilot.operatorNumber },
    { label: t('certificateNumber'), value: pilot.certificateNumber },
  ];
}

/**
 * Returns take-off and landing in site time, such as "23:50–00:20 +1" across midnight, with the
 * UTC offset as the caption. The caption has both offsets if the clocks changed in flight.
 */
export function describeFlightTimes(
  { startAt, endAt, timeZone }: FlightInterval,
  { formatTime, formatUtcOffset }: Formatter,
): { text: string; caption: string } {
  const startMs = Date.parse(startAt);
  const startOffset = formatUtcOffset(startMs, timeZone);
  if (endAt === null) return { text: formatTime(startMs, timeZone), caption: startOffset };

  const endMs = Date.parse(endAt);
  const endOffset = formatUtcOffset(endMs, timeZone);
  const dayCount =
    Math.floor(toWallClockMs(endMs, timeZone) / DAY_MS) -
    Math.floor(toWallClockMs(startMs, timeZone) / DAY_MS);
  const interval = `${formatTime(startMs, timeZone)}–${formatTime(endMs, timeZone)}`;
  return {
    text: dayCount > 0 ? `${interval} +${dayCount}` : interval,
    caption: endOffset === startOffset ? startOffset : `${startOffset} / ${endOffset}`,
  };
}

/** Returns an empty string for a flight without a GPS position. */
export function formatPosition(
  { lat, lon }: { lat: number | null; lon: number | null },
  formatter: Formatter,
): string {
  return lat === null || lon === null ? '' : formatter.formatCoordinates({ lat, lon });
}

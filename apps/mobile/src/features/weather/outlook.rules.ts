import type { SunTimes } from '@hoverbook/core/forecast';
import { DAY_MS, HOUR_MS, toLocalDate, toWallClockMs } from '@hoverbook/core/time';
import type { Verdict } from '@hoverbook/core/verdict';
import type { Forecast } from './forecast.schema';
import { assessHour, type FlightConditions, type HourAssessment } from './verdict.rules';

const OUTLOOK_DAY_COUNT = 7;
const UPCOMING_HOUR_COUNT = 12;

export interface Period {
  startMs: number;
  endMs: number;
}

export interface FlightWindow extends Period {
  verdict: Verdict;
}

export interface OutlookDay extends SunTimes {
  /** 23 or 25 on the day of a DST transition, and fewer today. */
  hours: HourAssessment[];
  bestWindow: FlightWindow | null;
  /** The start of the first hour that has no Kp. */
  kpUncheckedFromMs: number | null;
}

/** A forecast evaluated for one drone and height, from the current hour on. */
export interface Outlook extends FlightConditions {
  timeZone: string;
  fetchedAt: string;
  current: HourAssessment;
  hours: HourAssessment[];
  days: OutlookDay[];
}

function clipToDaylight({ startMs, endMs }: Period, { sunriseAt, sunsetAt }: SunTimes): Period {
  const parseIfInside = (instant: string | null): number | null => {
    if (instant === null) return null;
    const instantMs = Date.parse(instant);
    return instantMs > startMs && instantMs < endMs ? instantMs : null;
  };
  return { startMs: parseIfInside(sunriseAt) ?? startMs, endMs: parseIfInside(sunsetAt) ?? endMs };
}

export function mergeConsecutiveHours(hours: readonly HourAssessment[]): Period[] {
  const periods: Period[] = [];
  for (const { startMs } of hours) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.endMs === startMs) lastPeriod.endMs += HOUR_MS;
    else periods.push({ startMs, endMs: startMs + HOUR_MS });
  }
  return periods;
}

/** Returns the longest Go window in daylight or, on a day without one, the longest Caution one. */
function findBestWindow(
  hours: readonly HourAssessment[],
  sunTimes: SunTimes,
  nowMs: number,
): FlightWindow | null {
  const daylightHours = hours.filter(({ hour }) => !hour.isNight);
  const getRemainingMs = ({ startMs, endMs }: Period): number => endMs - Math.max(startMs, nowMs);
  const findLongestWindow = (verdict: Verdict): FlightWindow | undefined =>
    mergeConsecutiveHours(daylightHours.filter((assessment) => assessment.verdict === verdict))
      .map((period) => ({ verdict, ...clipToDaylight(period, sunTimes) }))
      .filter((window) => getRemainingMs(window) > 0)
      .sort((first, second) => getRemainingMs(second) - getRemainingMs(first))[0];
  return findLongestWindow('go') ?? findLongestWindow('caution') ?? null;
}

function findSunTimes(forecast: Forecast, instantMs: number): SunTimes {
  const date = toLocalDate(instantMs, forecast.timeZone);
  const sunTimes = forecast.sunTimes.find((candidate) => candidate.date === date);
  return sunTimes ?? { date, sunriseAt: null, sunsetAt: null };
}

function groupIntoDays(
  forecast: Forecast,
  assessments: readonly HourAssessment[],
  nowMs: number,
): OutlookDay[] {
  const hoursByDayIndex = new Map<number, [HourAssessment, ...HourAssessment[]]>();
  for (const assessment of assessments) {
    const dayIndex = Math.floor(toWallClockMs(assessment.startMs, forecast.timeZone) / DAY_MS);
    const hours = hoursByDayIndex.get(dayIndex);
    if (hours) hours.push(assessment);
    else hoursByDayIndex.set(dayIndex, [assessment]);
  }

  return [...hoursByDayIndex.values()].slice(0, OUTLOOK_DAY_COUNT).map((hours) => {
    const sunTimes = findSunTimes(forecast, hours[0].startMs);
    return {
      ...sunTimes,
      hours,
      bestWindow: findBestWindow(hours, sunTimes, nowMs),
      kpUncheckedFromMs: hours.find(({ hour }) => hour.kp === null)?.startMs ?? null,
    };
  });
}

/** Returns `null` if `forecast` does not cover `conditions.nowMs`. */
export function buildOutlook(forecast: Forecast, conditions: FlightConditions): Outlook | null {
  const { nowMs } = conditions;
  const assessments = forecast.hours
    .filter((hour) => Date.parse(hour.time) + HOUR_MS > nowMs)
    .map((hour) => assessHour(hour, conditions));
  const [current] = assessments;
  if (!current || current.startMs > nowMs) return null;

  const days = groupIntoDays(forecast, assessments, nowMs);
  return {
    ...conditions,
    timeZone: forecast.timeZone,
    fetchedAt: forecast.fetchedAt,
    current,
    hours: days.flatMap((day) => day.hours),
    days,
  };
}

/** Returns the current hour and the eleven after it. */
export function listUpcomingHours(outlook: Outlook): HourAssessment[] {
  return outlook.hours.slice(0, UPCOMING_HOUR_COUNT);
}

export interface SunEvent {
  kind: 'sunrise' | 'sunset';
  instantMs: number;
}

export function listSunEvents({ sunriseAt, sunsetAt }: SunTimes): SunEvent[] {
  if (sunriseAt === null || sunsetAt === null) return [];
  return [
    { kind: 'sunrise', instantMs: Date.parse(sunriseAt) },
    { kind: 'sunset', instantMs: Date.parse(sunsetAt) },
  ];
}

/** Returns the next sunrise or sunset within a day. Polar day and polar night have none. */
export function findNextSunEvent({ days, nowMs }: Outlook): SunEvent | undefined {
  return days
    .flatMap(listSunEvents)
    .find(({ instantMs }) => instantMs > nowMs && instantMs < nowMs + DAY_MS);
}

export function isDarkNow(outlook: Outlook): boolean {
  const nextEvent = findNextSunEvent(outlook);
  return nextEvent ? nextEvent.kind === 'sunrise' : outlook.current.hour.isNight;
}

import {
  DAY_MS,
  getUtcOffsetMs,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  toWallClockMs,
} from '@hoverbook/core/time';
import dayjs, { extend } from 'dayjs';
import 'dayjs/locale/es';
import utcPlugin from 'dayjs/plugin/utc';
import { commonStrings } from './common.strings';
import type { Language } from './language';
import { createTranslator } from './strings';

extend(utcPlugin);

const DATE_PATTERNS = {
  /** 16 Feb 2027 */
  date: { en: 'D MMM YYYY', es: 'D MMM YYYY' },
  /** Tuesday 16 February 2027 */
  fullDate: { en: 'dddd D MMMM YYYY', es: 'dddd, D [de] MMMM [de] YYYY' },
  /** 16 Feb */
  dayMonth: { en: 'D MMM', es: 'D MMM' },
  /** February 2027 */
  monthYear: { en: 'MMMM YYYY', es: 'MMMM [de] YYYY' },
  /** Tuesday */
  weekday: { en: 'dddd', es: 'dddd' },
  /** Tue */
  shortWeekday: { en: 'ddd', es: 'ddd' },
  /** Tue 16 */
  weekdayDay: { en: 'ddd D', es: 'ddd D' },
  /** 16 */
  dayOfMonth: { en: 'D', es: 'D' },
} satisfies Record<string, Record<Language, string>>;

type DateStyle = keyof typeof DATE_PATTERNS;

/** `timeZone` is an IANA name, normally the site's. */
export interface DateFormatter {
  formatDate: (instant: Instant, timeZone: string, style?: DateStyle) => string;
  /** Formats a YYYY-MM-DD calendar date. */
  formatLocalDate: (localDate: string, style?: DateStyle) => string;
  /** "09:05" */
  formatTime: (instant: Instant, timeZone: string) => string;
  /** "16 Feb 2027, 09:05" */
  formatDateTime: (instant: Instant, timeZone: string) => string;
  /** "Today", "Yesterday", "Tomorrow", or the date. */
  formatRelativeDay: (instant: Instant, timeZone: string, now: Instant) => string;
  /** "UTC+01:00" */
  formatUtcOffset: (instant: Instant, timeZone: string) => string;
  /** "27 min", "1 h 35 min", "2 h" */
  formatDuration: (durationMin: number) => string;
  /** "12:48", "1:02:03" */
  formatTimer: (elapsedS: number) => string;
  /** "just now", "5 min ago", "3 h ago", "2 days ago" */
  formatAge: (ageMs: number) => string;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatHoursAndMinutes(totalMin: number): string {
  return `${padTwoDigits(Math.floor(totalMin / 60))}:${padTwoDigits(totalMin % 60)}`;
}

function formatTime(instant: Instant, timeZone: string): string {
  const wallClock = new Date(toWallClockMs(instant, timeZone));
  return formatHoursAndMinutes(wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes());
}

function formatUtcOffset(instant: Instant, timeZone: string): string {
  const offsetMin = getUtcOffsetMs(instant, timeZone) / MINUTE_MS;
  return `UTC${offsetMin < 0 ? '-' : '+'}${formatHoursAndMinutes(Math.abs(offsetMin))}`;
}

function formatDuration(durationMin: number): string {
  const totalMin = Math.round(durationMin);
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function formatTimer(elapsedS: number): string {
  const totalS = Math.max(0, Math.floor(elapsedS));
  const hours = Math.floor(totalS / 3600);
  const minutes = padTwoDigits(Math.floor(totalS / 60) % 60);
  const seconds = padTwoDigits(totalS % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

function getDayIndex(instant: Instant, timeZone: string): number {
  return Math.floor(toWallClockMs(instant, timeZone) / DAY_MS);
}

export function createDateFormatter(language: Language): DateFormatter {
  const t = createTranslator(commonStrings, language);

  function formatWallClock(wallClockMs: number, style: DateStyle = 'date'): string {
    const text = dayjs.utc(wallClockMs).locale(language).format(DATE_PATTERNS[style][language]);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  const formatDate: DateFormatter['formatDate'] = (instant, timeZone, style) =>
    formatWallClock(toWallClockMs(instant, timeZone), style);

  return {
    formatDate,
    formatTime,
    formatUtcOffset,
    formatDuration,
    formatTimer,
    formatLocalDate: (localDate, style) => formatWallClock(Date.parse(localDate), style),
    formatDateTime: (instant, timeZone) =>
      `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`,
    formatRelativeDay(instant, timeZone, now) {
      const dayOffset = getDayIndex(instant, timeZone) - getDayIndex(now, timeZone);
      if (dayOffset === 0) return t('today');
      if (dayOffset === -1) return t('yesterday');
      if (dayOffset === 1) return t('tomorrow');
      return formatDate(instant, timeZone);
    },
    formatAge(ageMs) {
      if (ageMs < MINUTE_MS) return t('justNow');
      if (ageMs < HOUR_MS) return t('minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < DAY_MS) return t('hoursAgo', { hours: Math.floor(ageMs / HOUR_MS) });
      return t('daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    },
  };
}

import type { Lesson } from '@hoverbook/core/course';
import { DAY_MS, toLocalDate } from '@hoverbook/core/time';
import type { Tone } from '@hoverbook/ui';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { getDeviceTimeZone } from '../../../platform/device-time-zone';
import { campusStrings } from '../campus.strings';
import { isLessonPending } from '../course.rules';

/** Returns `null` unless `lesson` is pending and has a due date. */
export function useDueBadge(lesson: Lesson, nowMs: number): { label: string; tone: Tone } | null {
  const t = useStrings(campusStrings);
  const { formatDate, language } = useFormatter();
  const { dueAt } = lesson;
  if (dueAt === null || !isLessonPending(lesson)) return null;
  if (Date.parse(dueAt) < nowMs) return { label: t('overdue'), tone: 'danger' };

  const timeZone = getDeviceTimeZone();
  const dayCount =
    (Date.parse(toLocalDate(dueAt, timeZone)) - Date.parse(toLocalDate(nowMs, timeZone))) / DAY_MS;
  if (dayCount <= 1)
    return { label: t(dayCount === 0 ? 'dueToday' : 'dueTomorrow'), tone: 'warning' };
  const isThisWeek = dayCount < 7;
  const dateText = formatDate(dueAt, timeZone, isThisWeek ? 'weekday' : 'dayMonth');
  // Spanish does not capitalize a weekday inside a sentence.
  const day = language === 'es' ? dateText.toLowerCase() : dateText;
  return { label: t('dueOn', { day }), tone: isThisWeek ? 'warning' : 'neutral' };
}

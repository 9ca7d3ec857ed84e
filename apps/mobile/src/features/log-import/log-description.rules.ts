import type { Instant } from '@hoverbook/core/time';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import type { LogContent } from './log-candidate.rules';
import { logStrings } from './log-import.strings';

/** A longer detail can exceed one line, and would then break inside a word. */
const MAX_UNBREAKABLE_LENGTH = 22;

function preventLineBreaks(detail: string): string {
  return detail.length > MAX_UNBREAKABLE_LENGTH ? detail : detail.replaceAll(' ', '\u00a0');
}

/** A line breaks after a separator, and not inside a short detail. */
export function joinDetails(details: readonly (string | false)[]): string {
  return details.flatMap((detail) => (detail ? preventLineBreaks(detail) : [])).join('\u00a0· ');
}

/** Rounds up like the logbook, but shows a recording of under a minute in seconds. */
export function formatLogDuration(durationS: number, formatter: Formatter): string {
  return durationS < 60
    ? `${Math.ceil(durationS)} s`
    : formatter.formatDuration(Math.ceil(durationS / 60));
}

/** "15 Feb 2027, 16:21 (UTC+01:00)" */
export function formatLogStart(start: Instant, timeZone: string, formatter: Formatter): string {
  return `${formatter.formatDateTime(start, timeZone)} (${formatter.formatUtcOffset(start, timeZone)})`;
}

/** "27 min · 6.4 km flown · highest 82 m", without the figures that are unknown. */
export function describeLogFigures(
  { durationS, distanceM, maxHeightM }: LogContent,
  formatter: Formatter,
): string {
  const t = createTranslator(logStrings, formatter.language);
  return joinDetails([
    formatLogDuration(durationS, formatter),
    distanceM !== null && t('distanceFlown', { distance: formatter.formatDistance(distanceM) }),
    maxHeightM !== null && t('highest', { height: formatter.height.format(maxHeightM) }),
  ]);
}

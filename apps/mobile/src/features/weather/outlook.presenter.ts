import { verdictStrings } from '../../components/verdict.strings';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import { isForecastStale } from './forecast.rules';
import { formatMeasurement, joinMeasurement, STANDARD_FACTORS } from './measurement.presenter';
import { measurementStrings } from './measurement.strings';
import type { FlightWindow, Outlook } from './outlook.rules';
import type { HourAssessment } from './verdict.rules';
import { weatherStrings } from './weather.strings';

/** Returns "Updated 09:32" for a valid forecast and "Updated 3 h ago" for a stale one. */
export function describeUpdate(outlook: Outlook, formatter: Formatter): string {
  const { fetchedAt, nowMs, timeZone } = outlook;
  const time = isForecastStale(outlook, nowMs)
    ? formatter.formatAge(nowMs - Date.parse(fetchedAt))
    : formatter.formatTime(fetchedAt, timeZone);
  return createTranslator(weatherStrings, formatter.language)('updated', { time });
}

export function describeBestWindow(
  window: FlightWindow | null,
  timeZone: string,
  formatter: Formatter,
): string {
  const t = createTranslator(weatherStrings, formatter.language);
  if (!window) return t('noWindow');
  return t('bestWindow', {
    start: formatter.formatTime(window.startMs, timeZone),
    end: formatter.formatTime(window.endMs, timeZone),
  });
}

export function describeHourForScreenReader(
  { hour, startMs, verdict, checks }: HourAssessment,
  timeZone: string,
  formatter: Formatter,
): string {
  const tMeasurement = createTranslator(measurementStrings, formatter.language);
  const tVerdict = createTranslator(verdictStrings, formatter.language);
  const parts = [formatter.formatTime(startMs, timeZone), tVerdict(verdict)];
  if (hour.isNight) parts.push(createTranslator(weatherStrings, formatter.language)('night'));
  for (const factor of STANDARD_FACTORS) {
    const { value } = checks[factor];
    const valueText =
      value === null
        ? tVerdict('unknown')
        : joinMeasurement(formatMeasurement(factor, value, formatter));
    parts.push(`${tMeasurement(factor)} ${valueText}`);
  }
  return parts.join(', ');
}

import type { Formatter } from '../../i18n/formatter';
import { createTranslator, type Translate } from '../../i18n/strings';
import { isDarkNow, listUpcomingHours, type Outlook } from './outlook.rules';
import { verdictReasonStrings } from './verdict-reason.strings';
import {
  type Check,
  type Factor,
  type HourAssessment,
  listChecksWithVerdict,
} from './verdict.rules';

type Translator = Translate<typeof verdictReasonStrings>;
type Cause = Exclude<Factor, 'temperature'> | 'cold' | 'heat' | 'kpMissing';

function identifyCause({ factor, value, limit }: Check): Cause {
  if (factor === 'kp' && value === null) return 'kpMissing';
  if (factor !== 'temperature') return factor;
  return value !== null && limit !== null && value < limit ? 'cold' : 'heat';
}

/** These causes share one sentence about the drone's limits. Each other cause has its own. */
function isDroneLimitCause(cause: Cause): cause is 'wind' | 'gust' | 'rain' {
  return cause === 'wind' || cause === 'gust' || cause === 'rain';
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function joinList(items: readonly string[], t: Translator): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length <= 1) return lastItem;
  return t('list', { items: items.slice(0, -1).join(', '), lastItem });
}

function listCauses(assessment: HourAssessment): Cause[] {
  return listChecksWithVerdict(assessment, assessment.verdict).map(identifyCause);
}

function describeUnknown(assessment: HourAssessment, hasDrone: boolean, t: Translator): string {
  if (!hasDrone) return t('noDrone');
  const subjects = listChecksWithVerdict(assessment, 'unknown').map(({ factor }) =>
    t(`subject.${factor}`),
  );
  return t('missingValues', { subjects: joinList(subjects, t) });
}

function listCauseSentences(assessment: HourAssessment, drone: string, t: Translator): string[] {
  const causes = listCauses(assessment);
  const sentences = causes.flatMap((cause) =>
    isDroneLimitCause(cause) ? [] : [t(`sentence.${cause}`, { drone })],
  );
  const limitCauses = causes.filter(isDroneLimitCause);
  if (limitCauses.length === 0) return sentences;

  const subjects = limitCauses.map((cause) => t(`subject.${cause}`));
  const isPluralSubject = limitCauses.length > 1 || limitCauses.includes('gust');
  const limitSentence = t(assessment.verdict === 'no_go' ? 'overLimit' : 'nearLimit', {
    subjects: capitalizeText(joinList(subjects, t)),
    drone,
    count: isPluralSubject ? 2 : 1,
  });
  return [...sentences, limitSentence];
}

function listVerdictSentences(
  assessment: HourAssessment,
  droneName: string | null,
  t: Translator,
): string[] {
  switch (assessment.verdict) {
    case 'go':
      return [t('withinLimits', { drone: droneName ?? '' })];
    case 'unknown':
      return [`${describeUnknown(assessment, droneName !== null, t)}.`];
    default:
      return listCauseSentences(assessment, droneName ?? '', t);
  }
}

/** Returns full sentences that say why the hour has its verdict. */
export function explainHour(
  assessment: HourAssessment,
  droneName: string | null,
  formatter: Formatter,
): string {
  const t = createTranslator(verdictReasonStrings, formatter.language);
  const sentences = listVerdictSentences(assessment, droneName, t);
  if (assessment.checks.kp.verdict === null) sentences.push(t('kpBeyondForecast'));
  return sentences.join(' ');
}

function summarizeCauses(assessment: HourAssessment, t: Translator): string {
  const causes = listCauses(assessment);
  const getName = (cause: Cause): string => t(`cause.${cause}`);
  const phrases = causes.filter((cause) => !isDroneLimitCause(cause)).map(getName);
  const limitNames = causes.filter(isDroneLimitCause).map(getName);
  if (limitNames.length > 0) {
    const key = assessment.verdict === 'no_go' ? 'cause.overLimit' : 'cause.nearLimit';
    phrases.push(t(key, { causes: joinList(limitNames, t) }));
  }
  return phrases.map(capitalizeText).join('. ');
}

function summarizeGoOutlook(outlook: Outlook, formatter: Formatter, t: Translator): string {
  if (isDarkNow(outlook)) return t('goodButDark');
  const upcomingHours = listUpcomingHours(outlook);
  const changeMs = upcomingHours.find(({ verdict }) => verdict !== 'go')?.startMs;
  const horizonMs = changeMs ?? upcomingHours.at(-1)?.startMs ?? outlook.nowMs;
  const sunsetAt = outlook.days[0]?.sunsetAt;
  if (sunsetAt && Date.parse(sunsetAt) <= horizonMs) {
    return t('goodUntilSunset', { time: formatter.formatTime(sunsetAt, outlook.timeZone) });
  }
  if (changeMs === undefined) return t('goodForHours', { hours: upcomingHours.length - 1 });
  return t('goodUntil', { time: formatter.formatTime(changeMs, outlook.timeZone) });
}

/** Returns one short line about the current hour and the next change. */
export function summarizeOutlook(outlook: Outlook, formatter: Formatter): string {
  const t = createTranslator(verdictReasonStrings, formatter.language);
  const { current } = outlook;
  if (current.verdict === 'go') return summarizeGoOutlook(outlook, formatter, t);
  if (current.verdict === 'unknown') return describeUnknown(current, outlook.limits !== null, t);

  const causes = summarizeCauses(current, t);
  const nextGoHour = listUpcomingHours(outlook).find(
    ({ verdict, hour }) => verdict === 'go' && !hour.isNight,
  );
  // Later hours are evaluated without Kp, so a missing Kp would always appear to end in an hour.
  if (!nextGoHour || current.hour.kp === null) return causes;
  return t('goodFrom', {
    causes,
    time: formatter.formatTime(nextGoHour.startMs, outlook.timeZone),
  });
}

import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import type { ZoneSnapshot } from '../flights/snapshot.schema';
import type { GlossaryTermId } from '../glossary/glossary-terms';
import type { RecordedRestriction } from './zone-check.service';
import { getCoverageLevel } from './zone-coverage.rules';
import { getZoneName } from './zone-labels';
import { zoneStrings } from './zones.strings';

/** There is no success tone: the data never shows that a flight is allowed. */
interface ZoneSummary {
  text: string;
  tone: 'danger' | 'warning' | 'neutral';
}

const PROHIBITED_AREA_RULE_REF: GlossaryTermId = 'prohibited-area';

const EMPTY_SUMMARY_BY_COVERAGE = {
  full: { key: 'summaryEmpty', tone: 'neutral' },
  partial: { key: 'summaryEmptyIncomplete', tone: 'warning' },
  none: { key: 'summaryNoData', tone: 'warning' },
} as const;

function isInsideFlightBan({ distanceM, type, ruleRef }: RecordedRestriction): boolean {
  return distanceM === 0 && (type === 'national_park' || ruleRef === PROHIBITED_AREA_RULE_REF);
}

function describeRestrictions(
  nearest: RecordedRestriction,
  others: readonly RecordedRestriction[],
  formatter: Formatter,
): string {
  const t = createTranslator(zoneStrings, formatter.language);
  const name = getZoneName(nearest, formatter.language);
  const summary =
    nearest.distanceM === 0
      ? t('summaryInside', { name })
      : t('summaryNear', { name, distance: formatter.formatDistance(nearest.distanceM) });
  const insideCount = others.filter(({ distanceM }) => distanceM === 0).length;
  if (insideCount > 0) return t('summaryMoreInside', { summary, count: insideCount });
  return others.length > 0 ? t('summaryMoreNearby', { summary, count: others.length }) : summary;
}

/** Returns one line for `snapshot`, which is `null` if zones were not checked. */
export function summarizeZones(snapshot: ZoneSnapshot | null, formatter: Formatter): ZoneSummary {
  const t = createTranslator(zoneStrings, formatter.language);
  if (!snapshot) return { text: t('notChecked'), tone: 'warning' };

  const coverageLevel = getCoverageLevel(snapshot.coveredTypes);
  const [nearest, ...others] = snapshot.restrictions;
  if (!nearest) {
    const { key, tone } = EMPTY_SUMMARY_BY_COVERAGE[coverageLevel];
    return { text: t(key), tone };
  }
  const summary = describeRestrictions(nearest, others, formatter);
  return {
    text: coverageLevel === 'full' ? summary : t('summaryIncomplete', { summary }),
    tone: snapshot.restrictions.some(isInsideFlightBan) ? 'danger' : 'warning',
  };
}

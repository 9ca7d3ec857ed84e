import { ZONE_TYPES, type ZoneType } from '@hoverbook/core/zone-type';
import type { Formatter } from '../../i18n/formatter';
import type { Language } from '../../i18n/language';
import { createTranslator } from '../../i18n/strings';
import type { ZoneSnapshot } from '../flights/snapshot.schema';
import { localizeCitation } from '../glossary/citation';
import { findGlossaryTerm } from '../glossary/glossary-terms';
import type { ZoneKind } from './zone';
import { zoneLabelStrings } from './zone-labels.strings';
import { formatZoneName } from './zone-name.rules';
import { zoneStrings } from './zones.strings';

/** The data does not say which subparagraph of this article applies; the build infers it. */
const AIRFIELD_ARTICLE_CITATION = 'RD 517/2024, art. 41';

type Coverage = Pick<ZoneSnapshot, 'coveredTypes' | 'dataDate'>;

export function getZoneTypeLabel(kind: ZoneKind, language: Language): string {
  return createTranslator(zoneLabelStrings, language)(`kind.${kind}`);
}

export function getZoneName(zone: { name: string; type: ZoneType }, language: Language): string {
  return formatZoneName(zone.name) || getZoneTypeLabel(zone.type, language);
}

/** Returns an empty string for a stored `ruleRef` that this release's glossary lacks. */
export function getZoneCitation(ruleRef: string, language: Language): string {
  const citation = findGlossaryTerm(ruleRef)?.citation ?? '';
  if (citation.startsWith(AIRFIELD_ARTICLE_CITATION)) return AIRFIELD_ARTICLE_CITATION;
  return localizeCitation(citation, language);
}

interface CoverageSentences {
  checked: string | null;
  unchecked: string;
  dataDate: string | null;
}

export function createCoverageSentences(
  { coveredTypes, dataDate }: Coverage,
  formatter: Formatter,
): CoverageSentences {
  const t = createTranslator(zoneStrings, formatter.language);
  const tLabels = createTranslator(zoneLabelStrings, formatter.language);
  const getLabel = (type: ZoneType): string => tLabels(`types.${type}`).toLowerCase();
  const uncoveredTypes = ZONE_TYPES.filter((type) => !coveredTypes.includes(type));
  return {
    checked:
      coveredTypes.length > 0
        ? t('checkedTypes', { types: coveredTypes.map(getLabel).join(', ') })
        : null,
    unchecked: t('uncheckedTypes', {
      types: [...uncoveredTypes.map(getLabel), t('neverChecked')].join(', '),
    }),
    dataDate: dataDate && t('dataDate', { date: formatter.formatLocalDate(dataDate) }),
  };
}

/** Returns what was and was not checked, and the date of the data. */
export function describeZoneCoverage(coverage: Coverage, formatter: Formatter): string {
  const { checked, unchecked, dataDate } = createCoverageSentences(coverage, formatter);
  // A snapshot does not store the caveats of its sources.
  const gapsNote = checked && createTranslator(zoneStrings, formatter.language)('gapsNote');
  return [checked, gapsNote, unchecked, dataDate].filter(Boolean).join(' ');
}

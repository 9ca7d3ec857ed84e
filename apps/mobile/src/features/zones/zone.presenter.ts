import { preventLineBreaks } from '@hoverbook/core/text';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import type { VerticalLimit, Zone } from './zone';
import type { ZoneReport } from './zone-check.service';
import { getCoverageLevel } from './zone-coverage.rules';
import { getZoneTypeLabel } from './zone-labels';
import { isOverheadZone, OPEN_CATEGORY_CEILING_M, QUERY_RADIUS_M } from './zone-query.rules';
import { zoneStrings } from './zones.strings';

export function describeLimit(limit: VerticalLimit | null, formatter: Formatter): string {
  const t = createTranslator(zoneStrings, formatter.language);
  if (!limit) return t('seeOfficialMap');
  if (limit.heightM === 0) return t('groundLevel');
  const height = preventLineBreaks(formatter.height.format(limit.heightM));
  return t(`limit.${limit.reference}`, { height });
}

function describeExtent({ geometry, floor }: Zone, formatter: Formatter): string | null {
  const t = createTranslator(zoneStrings, formatter.language);
  if (geometry === null) return preventLineBreaks(t('positionOnly'));
  if (!floor) return null;
  if (floor.heightM === 0) return preventLineBreaks(t('fromGround'));
  if (floor.reference === 'ground') {
    return preventLineBreaks(t('fromHeight', { height: formatter.height.format(floor.heightM) }));
  }
  return t('fromHeight', { height: describeLimit(floor, formatter) });
}

/** Returns a row's second line, such as "Controlled airspace · from 60 m". */
export function describeZone(zone: Zone, formatter: Formatter): string {
  return [getZoneTypeLabel(zone.kind, formatter.language), describeExtent(zone, formatter)]
    .filter(Boolean)
    .join(' · ');
}

function countLowRestrictions({ restrictions }: ZoneReport): number {
  return restrictions.filter(({ zone }) => !isOverheadZone(zone)).length;
}

export function getReportTitle(report: ZoneReport, formatter: Formatter): string {
  const t = createTranslator(zoneStrings, formatter.language);
  const radius = formatter.formatDistance(QUERY_RADIUS_M);
  const count = countLowRestrictions(report);
  if (count > 0) return t('restrictionCount', { count, radius });

  const coverageLevel = getCoverageLevel(report.coverage.coveredTypes);
  if (coverageLevel !== 'full') return t(coverageLevel === 'none' ? 'noData' : 'partlyChecked');
  if (report.restrictions.length === 0) return t('nothingMapped', { radius });
  return t('nothingMappedBelow', { height: formatter.height.format(OPEN_CATEGORY_CEILING_M) });
}

/** Returns the warning that keeps a short or empty list from reading as permission to fly. */
export function getReportWarning(report: ZoneReport, formatter: Formatter): string | null {
  const t = createTranslator(zoneStrings, formatter.language);
  const coverageLevel = getCoverageLevel(report.coverage.coveredTypes);
  if (coverageLevel !== 'full')
    return t(coverageLevel === 'none' ? 'noDataWarning' : 'partialWarning');
  return countLowRestrictions(report) === 0 ? t('emptyWarning') : null;
}

import type { Block, TableRow } from '../../export/document';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import { summarizeRun } from '../checklists/checklist-run.rules';
import type { ChecklistRun } from '../checklists/checklist.schema';
import { checklistStrings } from '../checklists/checklists.strings';
import type { Flight } from '../flights/flight.schema';
import { getAssessmentKindLabel } from '../risk/assessment-summary';
import { buildAssessmentBlocks } from '../risk/assessment.document';
import { describeWeatherSnapshot } from '../weather/weather-snapshot.presenter';
import {
  describeZoneCoverage,
  getZoneCitation,
  getZoneName,
  getZoneTypeLabel,
} from '../zones/zone-labels';
import { summarizeZones } from '../zones/zone-summary';
import type { FlightReport } from './flight-report.service';
import { flightReportStrings } from './flight-report.strings';

function buildMissingSection(title: string, statement: string): Block[] {
  return [
    { type: 'heading', text: title },
    { type: 'callout', tone: 'neutral', text: statement },
  ];
}

function buildWeatherSection(flight: Flight, formatter: Formatter): Block[] {
  const t = createTranslator(flightReportStrings, formatter.language);
  const snapshot = flight.weatherSnapshot;
  if (!snapshot) return buildMissingSection(t('weatherAtTakeOff'), t('weatherMissing'));

  const { rows, sourceNote, credit } = describeWeatherSnapshot(snapshot, flight, formatter);
  const fields = rows.map(({ label, text }) => ({ label, value: text }));
  return [
    { type: 'heading', text: t('weatherAtTakeOff'), caption: sourceNote },
    { type: 'fields', fields, columnCount: 5 },
    { type: 'paragraph', text: credit, isCaption: true },
  ];
}

function buildZoneSection({ zoneSnapshot }: Flight, formatter: Formatter): Block[] {
  const { language } = formatter;
  const t = createTranslator(flightReportStrings, language);
  if (!zoneSnapshot) return buildMissingSection(t('zonesAtTakeOff'), t('zonesMissing'));

  const rows = zoneSnapshot.restrictions.map((zone): TableRow => ({
    cells: [
      { text: getZoneName(zone, language), caption: getZoneTypeLabel(zone.type, language) },
      getZoneCitation(zone.ruleRef, language),
      zone.distanceM === 0
        ? { text: t('insideZone'), isBold: true }
        : formatter.formatDistance(zone.distanceM),
    ],
  }));
  return [
    {
      type: 'heading',
      text: t('zonesAtTakeOff'),
      caption: describeZoneCoverage(zoneSnapshot, formatter),
    },
    { type: 'callout', ...summarizeZones(zoneSnapshot, formatter) },
    {
      type: 'table',
      columns: [
        { title: t('zone'), weight: 4 },
        { title: t('zoneRule'), weight: 3 },
        { title: t('distance'), weight: 1, align: 'right' },
      ],
      rows,
    },
  ];
}

function buildRunSection(run: ChecklistRun, timeZone: string, formatter: Formatter): Block[] {
  const t = createTranslator(flightReportStrings, formatter.language);
  const tChecklist = createTranslator(checklistStrings, formatter.language);
  const { isComplete, checkedCount, itemCount } = summarizeRun(run);
  const caption = [
    tChecklist(isComplete ? 'complete' : 'incomplete'),
    tChecklist('progress', { checkedCount, itemCount }),
    formatter.formatDateTime(run.completedAt ?? run.startedAt, timeZone),
  ].join(' · ');

  const rows = run.items.map(({ id, text, required }): TableRow => {
    if (run.checked.includes(id)) {
      return { cells: [text, { text: tChecklist('checked'), tone: 'success' }] };
    }
    return {
      cells: [
        { text, caption: required ? tChecklist('required') : '' },
        { text: tChecklist('unchecked'), tone: required ? 'danger' : 'neutral' },
      ],
    };
  });
  return [
    { type: 'heading', text: `${tChecklist(run.phase)}: ${run.templateName}`, caption },
    {
      type: 'table',
      columns: [
        { title: t('checklistItem'), weight: 6 },
        { title: t('checklistStatus'), weight: 1, align: 'right' },
      ],
      rows,
    },
  ];
}

function buildChecklistSections(
  { flight, checklistRuns }: FlightReport,
  formatter: Formatter,
): Block[] {
  const t = createTranslator(flightReportStrings, formatter.language);
  const runSections = checklistRuns.flatMap((run) =>
    buildRunSection(run, flight.timeZone, formatter),
  );
  const unavailableIds = flight.checklistRunIds.filter(
    (runId) => !checklistRuns.some((run) => run.id === runId),
  );

  if (unavailableIds.length > 0) {
    const statement = t('runsUnavailable', { count: unavailableIds.length });
    return [...buildMissingSection(t('checklists'), statement), ...runSections];
  }
  if (checklistRuns.some((run) => run.phase === 'pre')) return runSections;
  return [...buildMissingSection(t('checklists'), t('preFlightChecklistMissing')), ...runSections];
}

function buildAssessmentSection(
  { flight, assessment }: FlightReport,
  formatter: Formatter,
): Block[] {
  const t = createTranslator(flightReportStrings, formatter.language);
  if (!assessment) {
    const statement = t(flight.riskAssessmentId ? 'assessmentUnavailable' : 'assessmentMissing');
    return buildMissingSection(t('assessment'), statement);
  }
  const kindLabel = getAssessmentKindLabel(assessment.kind, formatter.language);
  return [
    { type: 'heading', text: t('assessment'), caption: `${kindLabel} · ${assessment.name}` },
    ...buildAssessmentBlocks(assessment, formatter),
  ];
}

/** Each of the four sections is always present, and states it if its data is missing. */
export function buildBriefingSections(report: FlightReport, formatter: Formatter): Block[] {
  return [
    ...buildWeatherSection(report.flight, formatter),
    ...buildZoneSection(report.flight, formatter),
    ...buildChecklistSections(report, formatter),
    ...buildAssessmentSection(report, formatter),
  ];
}

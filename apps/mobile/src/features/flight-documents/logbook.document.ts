import type { Block, PdfDocument, TableBlock, TableRow } from '../../export/document';
import { exportStrings } from '../../export/export.strings';
import { describeFlightTimes, describePilot, formatPosition } from '../../export/record-fields';
import type { Formatter } from '../../i18n/formatter';
import { UNKNOWN_VALUE } from '../../i18n/quantity-formatter';
import { createTranslator } from '../../i18n/strings';
import type { Drone } from '../drones/drone.schema';
import { describeDateRange } from '../flights/date-range.rules';
import { flightStrings } from '../flights/flights.strings';
import type { PilotProfile } from '../settings/pilot-profile.schema';
import { createFlightLabels } from './flight-labels';
import { logbookExportStrings } from './logbook-export.strings';
import type { LogbookPeriod } from './logbook-period.rules';

export interface LogbookExportInput {
  period: LogbookPeriod;
  droneById: ReadonlyMap<string, Drone>;
  pilot: PilotProfile;
  /** Stored flights that fail to parse. Their dates are unknown, so any period may lack them. */
  unreadableFlightCount: number;
}

function buildDroneTable(
  { period, droneById }: LogbookExportInput,
  { language, formatDuration, formatNumber }: Formatter,
): TableBlock {
  const t = createTranslator(logbookExportStrings, language);
  const tExport = createTranslator(exportStrings, language);
  const tFlight = createTranslator(flightStrings, language);
  const formatTimes = (periodMin: number, broughtForwardMin: number): string[] =>
    [periodMin, broughtForwardMin, periodMin + broughtForwardMin].map(formatDuration);

  const rows = period.droneTotals.map((totals): TableRow => {
    const drone = droneById.get(totals.droneId);
    const details = [drone?.model, drone?.classMark].filter(Boolean).join(' · ');
    return {
      cells: [
        { text: drone?.name ?? tFlight('unknownDrone'), caption: details, isBold: true },
        drone?.serialNumber || UNKNOWN_VALUE,
        formatNumber(totals.flightCount),
        ...formatTimes(totals.periodMin, totals.broughtForwardMin),
      ],
    };
  });
  if (period.priorFlightMin > 0) {
    const priorTime = formatDuration(period.priorFlightMin);
    const title = { text: t('priorTime'), caption: t('priorTimeCaption') };
    rows.push({ cells: [title, '', '', '', priorTime, priorTime] });
  }

  return {
    type: 'table',
    columns: [
      { title: tExport('drone'), weight: 165 },
      { title: tExport('serialNumber'), weight: 180 },
      { title: t('flights'), weight: 56, align: 'right' },
      { title: t('periodTime'), weight: 96, align: 'right' },
      { title: t('broughtForward'), weight: 104, align: 'right' },
      { title: t('totalTime'), weight: 96, align: 'right' },
    ],
    rows,
    summaryRows: [
      {
        label: tExport('total'),
        values: [
          formatNumber(period.flights.length),
          ...formatTimes(period.periodMin, period.broughtForwardMin),
        ],
        isTotal: true,
      },
    ],
  };
}

function buildFlightRows(
  { period, droneById }: LogbookExportInput,
  formatter: Formatter,
): TableRow[] {
  const labels = createFlightLabels(formatter.language);
  return period.flights.map((flight, index) => ({
    cells: [
      String(period.firstFlightNumber + index),
      formatter.formatDate(flight.startAt, flight.timeZone),
      describeFlightTimes(flight, formatter),
      {
        text: flight.placeName || labels.unknownLocation,
        caption: formatPosition(flight, formatter),
      },
      {
        text: droneById.get(flight.droneId)?.name ?? labels.unknownDrone,
        caption: labels.getBatteryLabel(flight.batteries),
      },
      labels.getOperationLabel(flight.operationType),
      { text: formatter.formatDuration(flight.durationMin), isBold: true },
    ],
    // Line breaks become spaces, so that the longest remarks still fit one page.
    note: [...flight.acknowledgedWarnings.map(labels.getWarningLabel), flight.remarks]
      .join(' ')
      .replace(/\s+/g, ' '),
  }));
}

function buildFlightTable(input: LogbookExportInput, formatter: Formatter): TableBlock {
  const { language, formatDuration } = formatter;
  const t = createTranslator(logbookExportStrings, language);
  const tExport = createTranslator(exportStrings, language);
  const tFlight = createTranslator(flightStrings, language);

  const { flights, broughtForwardMin } = input.period;
  let runningTotalMin = broughtForwardMin;
  const runningTotalsMin = flights.map((flight) => (runningTotalMin += flight.durationMin));
  const getTotalBefore = (index: number): number =>
    runningTotalsMin[index - 1] ?? broughtForwardMin;

  return {
    type: 'table',
    columns: [
      { title: t('flightNumber'), weight: 49 },
      { title: tExport('date'), weight: 89 },
      { title: tExport('siteTime'), weight: 99 },
      { title: tExport('location'), weight: 182 },
      { title: tExport('drone'), weight: 120 },
      { title: t('operation'), weight: 76 },
      { title: tFlight('duration'), weight: 82, align: 'right' },
    ],
    rows: buildFlightRows(input, formatter),
    noteColumnIndex: 1,
    getPageSummaryRows(startIndex, endIndex) {
      const startMin = getTotalBefore(startIndex);
      const endMin = getTotalBefore(endIndex);
      return [
        { label: t('pageTotal'), values: [formatDuration(endMin - startMin)] },
        { label: t('broughtForward'), values: [formatDuration(startMin)] },
        { label: t('totalTime'), values: [formatDuration(endMin)], isTotal: true },
      ];
    },
  };
}

export function buildLogbookDocument(input: LogbookExportInput, formatter: Formatter): PdfDocument {
  const { period, pilot, unreadableFlightCount } = input;
  const { language, formatDuration } = formatter;
  const t = createTranslator(logbookExportStrings, language);
  const tExport = createTranslator(exportStrings, language);
  const totalMin = period.broughtForwardMin + period.periodMin;
  const unreadableNotice: Block = {
    type: 'callout',
    tone: 'warning',
    text: t('unreadableFlights', { count: unreadableFlightCount }),
  };

  return {
    title: t('documentTitle'),
    subtitle: [describeDateRange(period.range, formatter), pilot.name].filter(Boolean).join(' · '),
    blocks: [
      {
        type: 'figures',
        figures: [
          { label: t('flights'), value: formatter.formatNumber(period.flights.length) },
          { label: t('periodTime'), value: formatDuration(period.periodMin) },
          { label: t('broughtForward'), value: formatDuration(period.broughtForwardMin) },
          { label: t('totalTime'), value: formatDuration(totalMin), tone: 'brand' },
        ],
      },
      ...(unreadableFlightCount > 0 ? [unreadableNotice] : []),
      { type: 'heading', text: t('pilotAndOperator') },
      { type: 'fields', fields: describePilot(pilot, formatter) },
      { type: 'heading', text: t('totalsByDrone') },
      buildDroneTable(input, formatter),
      { type: 'heading', text: t('flights'), caption: t('flightsCaption') },
      buildFlightTable(input, formatter),
      {
        type: 'signature',
        statement: t('signatureStatement'),
        labels: [tExport('pilotSignature'), tExport('date')],
      },
    ],
  };
}

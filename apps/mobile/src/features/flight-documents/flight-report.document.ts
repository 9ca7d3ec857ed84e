import { APPEARANCE_BY_VERDICT } from '../../components/verdict-appearance';
import { verdictStrings } from '../../components/verdict.strings';
import type { Block, PdfDocument } from '../../export/document';
import { exportStrings } from '../../export/export.strings';
import { describeFlightTimes, describePilot, formatPosition } from '../../export/record-fields';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import { flightStrings } from '../flights/flights.strings';
import { createOutlinePath } from '../log-import/outline.rules';
import { buildBriefingSections } from './flight-briefing.document';
import type { FlightReport } from './flight-report.service';
import { flightReportStrings } from './flight-report.strings';

const OUTLINE_SIZE = 100;
const OUTLINE_PADDING = 14;

function buildFigures({ flight }: FlightReport, formatter: Formatter): Block {
  const t = createTranslator(flightReportStrings, formatter.language);
  const tExport = createTranslator(exportStrings, formatter.language);
  const tFlight = createTranslator(flightStrings, formatter.language);
  const tVerdict = createTranslator(verdictStrings, formatter.language);
  const times = describeFlightTimes(flight, formatter);
  const verdict = flight.weatherSnapshot?.verdict ?? 'unknown';
  const duration = formatter.formatDuration(flight.durationMin);
  return {
    type: 'figures',
    figures: [
      { label: tFlight('duration'), value: duration, tone: 'brand' },
      { label: `${tExport('siteTime')} (${times.caption})`, value: times.text },
      { label: t('weather'), value: tVerdict(verdict), tone: APPEARANCE_BY_VERDICT[verdict].tone },
    ],
  };
}

function buildFlightFields({ flight, drone, pilot }: FlightReport, formatter: Formatter): Block {
  const t = createTranslator(flightReportStrings, formatter.language);
  const tExport = createTranslator(exportStrings, formatter.language);
  const tFlight = createTranslator(flightStrings, formatter.language);
  const weightAndClass = drone ? [formatter.formatWeight(drone.weightG), drone.classMark] : [];
  return {
    type: 'fields',
    fields: [
      { label: tExport('location'), value: flight.placeName },
      { label: tExport('coordinates'), value: formatPosition(flight, formatter) },
      { label: tFlight('operationType'), value: tFlight(`operation.${flight.operationType}`) },
      ...describePilot(pilot, formatter),
      { label: tExport('drone'), value: drone?.name ?? tFlight('unknownDrone') },
      { label: tExport('model'), value: drone?.model ?? '' },
      { label: tExport('serialNumber'), value: drone?.serialNumber ?? '' },
      { label: t('weightAndClass'), value: weightAndClass.filter(Boolean).join(' · ') },
      { label: tFlight('batteries'), value: formatter.formatNumber(flight.batteries) },
    ],
  };
}

function buildUnreadableNotice(
  { unreadableRecordCount: count }: FlightReport,
  { language }: Formatter,
): Block[] {
  if (count === 0) return [];
  const text = createTranslator(flightStrings, language)('unreadableAttachments', { count });
  return [{ type: 'callout', tone: 'warning', text }];
}

function buildRemarksSection({ flight }: FlightReport, { language }: Formatter): Block[] {
  if (flight.remarks.trim() === '') return [];
  return [
    { type: 'heading', text: createTranslator(flightStrings, language)('remarks') },
    { type: 'paragraph', text: flight.remarks },
  ];
}

function buildLogSection({ logFigures }: FlightReport, formatter: Formatter): Block[] {
  if (!logFigures) return [];
  const t = createTranslator(flightReportStrings, formatter.language);
  const formatCharge = (chargePct: number | null): string =>
    chargePct === null ? '' : `${formatter.formatNumber(chargePct)} %`;
  const fields = [
    { label: t('distance'), value: formatter.formatDistance(logFigures.distanceM) },
    { label: t('maxHeight'), value: formatter.height.format(logFigures.maxHeightM) },
    { label: t('maxSpeed'), value: formatter.speed.format(logFigures.maxSpeedKmh) },
    { label: t('batteryAtStart'), value: formatCharge(logFigures.batteryStartPct) },
    { label: t('batteryAtEnd'), value: formatCharge(logFigures.batteryEndPct) },
  ];
  const pathData = createOutlinePath(logFigures.outline, OUTLINE_SIZE, OUTLINE_PADDING);
  return [
    { type: 'heading', text: t('flightRecord') },
    pathData
      ? { type: 'track', pathData, viewBoxSize: OUTLINE_SIZE, fields }
      : { type: 'fields', fields },
  ];
}

function buildPhotoSection({ photoDataUris }: FlightReport, { language }: Formatter): Block[] {
  if (photoDataUris.length === 0) return [];
  const t = createTranslator(flightReportStrings, language);
  const photos = photoDataUris.map((dataUri, index) => ({
    dataUri,
    caption: t('photoCaption', { number: index + 1, total: photoDataUris.length }),
  }));
  return [
    { type: 'heading', text: t('photos') },
    { type: 'photos', photos, missingText: t('photoUnavailable') },
  ];
}

export function buildFlightDocument(report: FlightReport, formatter: Formatter): PdfDocument {
  const t = createTranslator(flightReportStrings, formatter.language);
  const tExport = createTranslator(exportStrings, formatter.language);
  const tFlight = createTranslator(flightStrings, formatter.language);
  const { startAt, timeZone, placeName, acknowledgedWarnings } = report.flight;
  return {
    title: t('documentTitle'),
    subtitle: `${formatter.formatDate(startAt, timeZone)} · ${placeName || tFlight('unknownLocation')}`,
    blocks: [
      buildFigures(report, formatter),
      ...acknowledgedWarnings.map((warning): Block => ({
        type: 'callout',
        tone: 'warning',
        text: tFlight(`warning.${warning}`),
      })),
      ...buildUnreadableNotice(report, formatter),
      { type: 'heading', text: t('flight') },
      buildFlightFields(report, formatter),
      ...buildRemarksSection(report, formatter),
      ...buildLogSection(report, formatter),
      ...buildBriefingSections(report, formatter),
      ...buildPhotoSection(report, formatter),
      {
        type: 'signature',
        statement: t('signatureStatement'),
        labels: [tExport('pilotSignature'), tExport('date')],
      },
    ],
  };
}

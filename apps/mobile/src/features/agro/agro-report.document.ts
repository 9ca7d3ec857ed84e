import type { Block, Figure, PdfDocument } from '../../export/document';
import { exportStrings } from '../../export/export.strings';
import { describeFlightTimes, describePilot, formatPosition } from '../../export/record-fields';
import type { Formatter } from '../../i18n/formatter';
import { UNKNOWN_VALUE } from '../../i18n/quantity-formatter';
import { createTranslator } from '../../i18n/strings';
import { flightStrings } from '../flights/flights.strings';
import type { PilotProfile } from '../settings/pilot-profile.schema';
import { weatherCreditStrings } from '../weather/weather-credit.strings';
import {
  describeAuthorization,
  describeLegalRecord,
  describeTotals,
  formatArea,
  formatDose,
  formatQuantity,
  formatTotals,
} from './agro-report.presenter';
import type { AgroReport } from './agro-report.schema';
import { agroStrings } from './agro.strings';
import { type ApplicationSummary, summarizeApplication } from './application.rules';
import type { JobFlights } from './report-flights.rules';
import { describeConditions, describeDrift } from './spray-conditions.presenter';
import { sprayConditionStrings } from './spray-conditions.strings';

export interface AgroExportInput {
  report: AgroReport;
  flights: JobFlights;
  pilot: PilotProfile;
}

function buildFigures(summary: ApplicationSummary, formatter: Formatter): Block {
  const t = createTranslator(agroStrings, formatter.language);
  const figures = describeTotals(summary, formatter).map((field): Figure => ({
    ...field,
    tone: 'brand',
  }));
  if (summary.sprayMixture) {
    figures.push({
      label: t('sprayMixture'),
      value: formatQuantity(summary.sprayMixture, formatter),
    });
  }
  return { type: 'figures', figures };
}

function buildProductBlocks(summary: ApplicationSummary, formatter: Formatter): Block[] {
  const t = createTranslator(agroStrings, formatter.language);
  const tExport = createTranslator(exportStrings, formatter.language);
  return summary.products.flatMap(({ name, authorizationNumber, plots, totals }) => [
    { type: 'heading', text: name, caption: describeAuthorization(authorizationNumber, formatter) },
    {
      type: 'table',
      columns: [
        { title: t('plot'), weight: 30 },
        { title: t('plotReference'), weight: 25 },
        { title: t('area'), weight: 15, align: 'right' },
        { title: t('dose'), weight: 15, align: 'right' },
        { title: t('quantity'), weight: 15, align: 'right' },
      ],
      rows: plots.map(({ plot, dosePerHa, quantity }) => ({
        cells: [
          plot.name,
          plot.reference || UNKNOWN_VALUE,
          formatArea(plot.ha, formatter),
          formatDose(dosePerHa, formatter),
          formatQuantity(quantity, formatter),
        ],
      })),
      summaryRows: [
        {
          label: tExport('total'),
          values: [formatArea(summary.areaHa, formatter), '', formatTotals(totals, formatter)],
          isTotal: true,
        },
      ],
    },
  ]);
}

function buildConditionBlocks(report: AgroReport, formatter: Formatter): Block[] {
  const t = createTranslator(sprayConditionStrings, formatter.language);
  const tCredit = createTranslator(weatherCreditStrings, formatter.language);
  const fields = describeConditions(report, formatter);
  const notes = [t('labelPrecedence')];
  if (report.forecastConditionNames.length > 0) notes.push(tCredit('printedCredit'));
  return [
    { type: 'heading', text: t('conditions') },
    {
      type: 'table',
      keepsWithNext: true,
      columns: fields.map(({ label }) => ({ title: label, weight: 1 })),
      rows: [
        {
          cells: fields.map(({ value, source }) => ({
            text: value,
            caption: source,
            isBold: true,
          })),
        },
      ],
    },
    ...describeDrift(report, formatter).map(({ tone, title, message }): Block => ({
      type: 'callout',
      tone,
      title,
      text: message,
    })),
    { type: 'paragraph', text: notes.join(' '), isCaption: true },
  ];
}

function buildFlightTable(flights: JobFlights, formatter: Formatter): Block {
  const tExport = createTranslator(exportStrings, formatter.language);
  const tFlight = createTranslator(flightStrings, formatter.language);
  return {
    type: 'table',
    columns: [
      { title: tExport('date'), weight: 13 },
      { title: tExport('siteTime'), weight: 17 },
      { title: tExport('location'), weight: 30 },
      { title: tExport('drone'), weight: 27 },
      { title: tFlight('duration'), weight: 13, align: 'right' },
    ],
    rows: flights.map((flight) => ({
      cells: [
        formatter.formatDate(flight.startAt, flight.timeZone),
        describeFlightTimes(flight, formatter),
        {
          text: flight.placeName || tFlight('unknownLocation'),
          caption: formatPosition(flight, formatter),
        },
        { text: flight.droneName || tFlight('unknownDrone'), caption: flight.droneSerialNumber },
        formatter.formatDuration(flight.durationMin),
      ],
    })),
  };
}

export function buildAgroDocument(
  { report, flights, pilot }: AgroExportInput,
  formatter: Formatter,
): PdfDocument {
  const t = createTranslator(agroStrings, formatter.language);
  const tExport = createTranslator(exportStrings, formatter.language);
  const tFlight = createTranslator(flightStrings, formatter.language);
  const summary = summarizeApplication(report);
  const { treatmentFields, applicatorFields } = describeLegalRecord(report, formatter);
  const date = formatter.formatDate(flights[0].startAt, flights[0].timeZone);
  const remarkBlocks: Block[] = [
    { type: 'heading', text: tFlight('remarks') },
    { type: 'paragraph', text: report.remarks },
  ];

  return {
    title: t('documentTitle'),
    subtitle: `${date} · ${report.grower}`,
    blocks: [
      buildFigures(summary, formatter),
      { type: 'heading', text: t('treatment') },
      {
        type: 'fields',
        fields: [
          { label: t('grower'), value: report.grower },
          { label: t('crop'), value: report.crop },
          ...treatmentFields,
          ...describePilot(pilot, formatter),
          ...applicatorFields,
        ].filter((field) => field.value !== ''),
      },
      ...buildProductBlocks(summary, formatter),
      ...buildConditionBlocks(report, formatter),
      { type: 'heading', text: t('flights') },
      buildFlightTable(flights, formatter),
      ...(report.remarks ? remarkBlocks : []),
      {
        type: 'signature',
        statement: t('signatureStatement'),
        labels: [t('applicatorSignature'), t('growerSignature'), tExport('date')],
        note: t('retentionNote'),
      },
    ],
  };
}

import { toLocalDate } from '@hoverbook/core/time';
import { buildCsvRows, type CsvColumn, type CsvRow } from '../../export/csv';
import { exportStrings } from '../../export/export.strings';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import { flightStrings } from '../flights/flights.strings';
import { weatherCreditStrings } from '../weather/weather-credit.strings';
import type { AgroExportInput } from './agro-report.document';
import { type AgroReport, CONDITION_NAMES, type ConditionName } from './agro-report.schema';
import { agroStrings } from './agro.strings';
import {
  type PlotApplication,
  type ProductApplication,
  summarizeApplication,
} from './application.rules';
import type { JobFlights } from './report-flights.rules';
import { calculateDeltaTC, getConditionSource } from './spray-conditions.rules';
import { sprayConditionStrings } from './spray-conditions.strings';

type Column = CsvColumn<PlotApplication & { product: ProductApplication }>;

const UNIT_BY_CONDITION: Record<ConditionName, string> = {
  windKmh: 'km/h',
  windDirectionDeg: '°',
  tempC: '°C',
  humidityPct: '%',
};

function joinDistinct(values: readonly string[]): string {
  return [...new Set(values)].filter(Boolean).join(' / ');
}

function listTimeColumns(flights: JobFlights, formatter: Formatter): Column[] {
  const t = createTranslator(agroStrings, formatter.language);
  const tExport = createTranslator(exportStrings, formatter.language);
  const { startAt, timeZone } = flights[0];
  const { endAt } = flights.at(-1) ?? flights[0];
  return [
    [tExport('date'), () => toLocalDate(startAt, timeZone)],
    [t('startTime'), () => formatter.formatTime(startAt, timeZone)],
    [t('endDate'), () => endAt && toLocalDate(endAt, timeZone)],
    [t('endTime'), () => endAt && formatter.formatTime(endAt, timeZone)],
    [tExport('utcOffset'), () => formatter.formatUtcOffset(startAt, timeZone)],
  ];
}

function listConditionColumns(report: AgroReport, { language }: Formatter): Column[] {
  const t = createTranslator(sprayConditionStrings, language);
  const tCredit = createTranslator(weatherCreditStrings, language);
  const hasForecast = report.forecastConditionNames.length > 0;
  return [
    ...CONDITION_NAMES.flatMap((name): Column[] => {
      const source = getConditionSource(report, name);
      const sourceLabel = source === 'unknown' ? null : t(`source.${source}`);
      return [
        [`${t(name)} (${UNIT_BY_CONDITION[name]})`, () => report[name]],
        [t('sourceOf', { name: t(name) }), () => sourceLabel],
      ];
    }),
    [`${t('deltaT')} (°C)`, () => calculateDeltaTC(report)],
    [t('source.forecast'), () => (hasForecast ? tCredit('provider') : null)],
  ];
}

/** Returns the header and one row for each product on each plot, always in metric units. */
export function buildAgroCsvRows(
  { report, flights, pilot }: AgroExportInput,
  formatter: Formatter,
): CsvRow[] {
  const t = createTranslator(agroStrings, formatter.language);
  const tExport = createTranslator(exportStrings, formatter.language);
  const tFlight = createTranslator(flightStrings, formatter.language);
  const applications = summarizeApplication(report).products.flatMap((product) =>
    product.plots.map((application) => ({ ...application, product })),
  );

  return buildCsvRows(applications, [
    ...listTimeColumns(flights, formatter),
    [t('grower'), () => report.grower],
    [t('crop'), () => report.crop],
    [t('eppoCode'), () => report.eppoCode],
    [t('bbchStage'), () => report.bbchStage],
    [t('targetPest'), () => report.targetPest],
    [t('plot'), ({ plot }) => plot.name],
    [t('plotReference'), ({ plot }) => plot.reference],
    [`${t('area')} (ha)`, ({ plot }) => plot.ha],
    [t('product'), ({ product }) => product.name],
    [t('authorizationNumber'), ({ product }) => product.authorizationNumber],
    [t('dose'), ({ dosePerHa }) => dosePerHa.amount],
    [t('doseUnit'), ({ dosePerHa }) => `${dosePerHa.unit}/ha`],
    [t('quantity'), ({ quantity }) => quantity.amount],
    [t('quantityUnit'), ({ quantity }) => quantity.unit],
    [`${t('sprayVolume')} (L/ha)`, () => report.sprayVolumeLHa],
    ...listConditionColumns(report, formatter),
    [tExport('pilot'), () => pilot.name],
    [tExport('operatorNumber'), () => pilot.operatorNumber],
    [t('applicatorLicence'), () => report.applicatorLicence],
    [t('permitNumber'), () => report.permitNumber],
    [t('flights'), () => flights.length],
    [tExport('drone'), () => joinDistinct(flights.map((flight) => flight.droneName))],
    [
      tExport('serialNumber'),
      () => joinDistinct(flights.map((flight) => flight.droneSerialNumber)),
    ],
    [tExport('latitude'), () => flights[0].lat],
    [tExport('longitude'), () => flights[0].lon],
    [tFlight('remarks'), () => report.remarks],
    [t('reportId'), () => report.id],
  ]);
}

import type { Field } from '../../export/document';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import type { AgroReport, FlightSnapshot } from './agro-report.schema';
import { agroStrings } from './agro.strings';
import type { ApplicationSummary, Quantity } from './application.rules';

/** Shows the product of an area and a dose of three decimals each without rounding. */
const MAX_FRACTION_DIGITS = 6;

export function formatArea(areaHa: number, formatter: Formatter): string {
  return `${formatter.formatNumber(areaHa, MAX_FRACTION_DIGITS)} ha`;
}

export function formatQuantity({ amount, unit }: Quantity, formatter: Formatter): string {
  return `${formatter.formatNumber(amount, MAX_FRACTION_DIGITS)} ${unit}`;
}

export function formatDose(dosePerHa: Quantity, formatter: Formatter): string {
  return `${formatQuantity(dosePerHa, formatter)}/ha`;
}

export function formatTotals(totals: readonly Quantity[], formatter: Formatter): string {
  return totals.map((total) => formatQuantity(total, formatter)).join(' · ');
}

/** Returns the treated area and one product total for each unit. */
export function describeTotals(summary: ApplicationSummary, formatter: Formatter): Field[] {
  const t = createTranslator(agroStrings, formatter.language);
  return [
    { label: t('areaTreated'), value: formatArea(summary.areaHa, formatter) },
    ...summary.totals.map((total) => ({
      label: t(summary.totals.length > 1 ? `productUsed.${total.unit}` : 'productUsed'),
      value: formatQuantity(total, formatter),
    })),
  ];
}

export function describeAuthorization(authorizationNumber: string, formatter: Formatter): string {
  const t = createTranslator(agroStrings, formatter.language);
  return authorizationNumber
    ? t('authorizationNumberValue', { number: authorizationNumber })
    : t('authorizationNumberMissing');
}

/** A field that was not recorded has an empty value. */
export function describeLegalRecord(
  report: AgroReport,
  formatter: Formatter,
): { treatmentFields: Field[]; applicatorFields: Field[] } {
  const t = createTranslator(agroStrings, formatter.language);
  const { bbchStage, sprayVolumeLHa } = report;
  return {
    treatmentFields: [
      { label: t('targetPest'), value: report.targetPest },
      { label: t('eppoCode'), value: report.eppoCode },
      { label: t('bbchStage'), value: bbchStage?.toString().padStart(2, '0') ?? '' },
      {
        label: t('sprayVolume'),
        value: sprayVolumeLHa ? formatDose({ amount: sprayVolumeLHa, unit: 'L' }, formatter) : '',
      },
    ],
    applicatorFields: [
      { label: t('applicatorLicence'), value: report.applicatorLicence },
      { label: t('permitNumber'), value: report.permitNumber },
    ],
  };
}

/** Returns "13 Feb 2027, 08:05 · 48 min". */
export function describeFlight(
  { startAt, timeZone, durationMin }: Pick<FlightSnapshot, 'startAt' | 'timeZone' | 'durationMin'>,
  formatter: Formatter,
): string {
  return `${formatter.formatDateTime(startAt, timeZone)} · ${formatter.formatDuration(durationMin)}`;
}

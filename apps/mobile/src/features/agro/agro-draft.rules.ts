import {
  SPEED_CONVERTERS,
  TEMPERATURE_CONVERTERS,
  type UnitConverter,
} from '@hoverbook/core/units';
import type { FieldPathByValue } from 'react-hook-form';
import type { Formatter } from '../../i18n/formatter';
import type { AgroDraft } from './agro-draft.schema';
import type { AgroReport, FlightSnapshot, SprayConditions } from './agro-report.schema';
import { getPlotDose, getProductUnit } from './application.rules';

export const MAX_PLOT_COUNT = 100;
export const MAX_ADDITIONAL_PRODUCT_COUNT = 9;

export const EMPTY_PLOT: AgroDraft['plots'][number] = {
  name: '',
  ha: '',
  dosePerHa: '',
  reference: '',
};

export const EMPTY_PRODUCT: AgroDraft['additionalProducts'][number] = {
  name: '',
  authorizationNumber: '',
  dosePerHa: '',
  unit: 'L',
};

export type TextFieldName = FieldPathByValue<AgroDraft, string>;
export type ConditionUnits = Pick<AgroDraft, 'windUnit' | 'temperatureUnit'>;

type ConditionValues = ConditionUnits &
  Pick<
    AgroDraft,
    'wind' | 'windDirectionDeg' | 'temperature' | 'humidityPct' | 'forecastConditionNames'
  >;

export function toConditionValues(
  conditions: SprayConditions,
  { windUnit, temperatureUnit }: ConditionUnits,
  formatter: Formatter,
): ConditionValues {
  function formatMeasurement(storedValue: number | null, converter: UnitConverter): string {
    if (storedValue === null) return '';
    return formatter.formatNumberInput(Number(converter.toDisplay(storedValue).toFixed(1)));
  }

  return {
    windUnit,
    temperatureUnit,
    wind: formatMeasurement(conditions.windKmh, SPEED_CONVERTERS[windUnit]),
    windDirectionDeg: conditions.windDirectionDeg,
    temperature: formatMeasurement(conditions.tempC, TEMPERATURE_CONVERTERS[temperatureUnit]),
    humidityPct: formatter.formatNumberInput(conditions.humidityPct),
    forecastConditionNames: conditions.forecastConditionNames,
  };
}

interface NewDraftOptions {
  reportId: string;
  flight: FlightSnapshot;
  conditionValues: ConditionValues;
  applicatorLicence: string;
}

export function createNewDraft({
  reportId,
  flight,
  conditionValues,
  applicatorLicence,
}: NewDraftOptions): AgroDraft {
  return {
    ...conditionValues,
    reportId,
    flightId: flight.id,
    flightSnapshots: [flight],
    grower: '',
    crop: '',
    product: '',
    unit: 'L',
    plots: [EMPTY_PLOT],
    additionalProducts: [],
    productAuthorizationNumber: '',
    eppoCode: '',
    bbchStage: '',
    targetPest: '',
    sprayVolumeLHa: '',
    applicatorLicence,
    permitNumber: '',
    remarks: '',
  };
}

export function createDraftFromReport(
  report: AgroReport,
  units: ConditionUnits,
  formatter: Formatter,
): AgroDraft {
  const { formatNumberInput } = formatter;
  const { id, schemaVersion, updatedAt, additionalFlightIds, windKmh, tempC, ...fields } = report;
  return {
    ...fields,
    ...toConditionValues(report, units, formatter),
    reportId: id,
    unit: getProductUnit(report),
    plots: report.plots.map((plot) => ({
      name: plot.name,
      reference: plot.reference,
      ha: formatNumberInput(plot.ha),
      dosePerHa: formatNumberInput(getPlotDose(plot).amount),
    })),
    additionalProducts: report.additionalProducts.map((product) => ({
      ...product,
      dosePerHa: formatNumberInput(product.dosePerHa),
    })),
    bbchStage: formatNumberInput(report.bbchStage),
    sprayVolumeLHa: formatNumberInput(report.sprayVolumeLHa),
  };
}

/** Returns the form paths of the fields in the optional legal record section. */
export function listLegalFieldNames({
  plots,
  additionalProducts,
}: Pick<AgroDraft, 'plots' | 'additionalProducts'>): TextFieldName[] {
  return [
    'productAuthorizationNumber',
    ...additionalProducts.map(
      (_, index) => `additionalProducts.${index}.authorizationNumber` as const,
    ),
    ...plots.map((_, index) => `plots.${index}.reference` as const),
    'eppoCode',
    'bbchStage',
    'targetPest',
    'sprayVolumeLHa',
    'applicatorLicence',
    'permitNumber',
    'remarks',
  ];
}

export function isDraftOfFlight(draft: AgroDraft, flightId: string | undefined): boolean {
  return draft.flightSnapshots.some((snapshot) => snapshot.id === flightId);
}

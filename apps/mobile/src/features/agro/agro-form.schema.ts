import {
  SPEED_CONVERTERS,
  TEMPERATURE_CONVERTERS,
  type UnitConverter,
} from '@hoverbook/core/units';
import { z } from 'zod';
import { createFieldSchemas } from '../../i18n/field.schema';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import type { RecordInput } from '../../storage/record.schema';
import type { ConditionUnits } from './agro-draft.rules';
import { type AgroDraft, agroDraftSchema } from './agro-draft.schema';
import { agroFormStrings } from './agro-form.strings';
import { type AgroReport, QUANTITY_UNITS, type SprayConditions } from './agro-report.schema';
import { createPlot, type Treatment } from './application.rules';

const MAX_NAME_LENGTH = 120;
const MAX_CODE_LENGTH = 60;
const MAX_REMARKS_LENGTH = 2000;
const MAX_AREA_HA = 10_000;
const MAX_AMOUNT_PER_HA = 5000;
const MAX_WIND_KMH = 150;
const MIN_TEMP_C = -30;
const MAX_TEMP_C = 60;
const MAX_BBCH_STAGE = 99;
const OPTIONAL_EPPO_CODE_PATTERN = /^([A-Z\d]{5,6})?$/;

export type AgroReportInput = RecordInput<AgroReport>;

export interface AgroFormParser {
  schema: z.ZodType<AgroReportInput, AgroDraft>;
  /** Reads the plots and products whose numbers are valid so far, for the running totals. */
  parseTreatment: (draft: AgroDraft) => Treatment;
  /** Reads a condition that is not valid as unknown. */
  parseConditions: (draft: AgroDraft) => SprayConditions;
}

export function createAgroFormParser(formatter: Formatter, units: ConditionUnits): AgroFormParser {
  const t = createTranslator(agroFormStrings, formatter.language);
  const fields = createFieldSchemas(formatter);

  /** Parses text in the display unit to a value in the stored unit. */
  function createMeasurementSchema(
    converter: UnitConverter,
    storedMin: number,
    storedMax: number,
  ): z.ZodType<number | null, string> {
    return fields
      .optionalNumber({
        min: Math.floor(converter.toDisplay(storedMin)),
        max: Math.ceil(converter.toDisplay(storedMax)),
      })
      .transform((value) => (value === null ? null : Number(converter.toStored(value).toFixed(2))));
  }

  const name = fields.requiredText(MAX_NAME_LENGTH);
  const code = fields.optionalText(MAX_CODE_LENGTH);
  const ha = fields.requiredNumber({ isPositive: true, max: MAX_AREA_HA });
  const dosePerHa = fields.requiredNumber({ isPositive: true, max: MAX_AMOUNT_PER_HA });
  const sprayVolumeLHa = fields.optionalNumber({ isPositive: true, max: MAX_AMOUNT_PER_HA });
  const wind = createMeasurementSchema(SPEED_CONVERTERS[units.windUnit], 0, MAX_WIND_KMH);
  const temperatureConverter = TEMPERATURE_CONVERTERS[units.temperatureUnit];
  const temperature = createMeasurementSchema(temperatureConverter, MIN_TEMP_C, MAX_TEMP_C);
  const humidityPct = fields.optionalNumber({ isInteger: true, min: 0, max: 100 });

  const schema = agroDraftSchema
    .extend({
      grower: name,
      crop: name,
      product: name,
      plots: z.array(z.object({ name, ha, dosePerHa, reference: code })).min(1),
      additionalProducts: z.array(
        z.object({ name, authorizationNumber: code, dosePerHa, unit: z.enum(QUANTITY_UNITS) }),
      ),
      wind,
      temperature,
      humidityPct,
      productAuthorizationNumber: code,
      eppoCode: code.toUpperCase().regex(OPTIONAL_EPPO_CODE_PATTERN, t('invalidEppoCode')),
      bbchStage: fields.optionalNumber({ isInteger: true, min: 0, max: MAX_BBCH_STAGE }),
      targetPest: fields.optionalText(MAX_NAME_LENGTH),
      sprayVolumeLHa,
      applicatorLicence: code,
      permitNumber: code,
      remarks: fields.optionalText(MAX_REMARKS_LENGTH),
    })
    .transform(({ reportId, unit, windUnit, temperatureUnit, wind, temperature, ...values }) => ({
      ...values,
      id: reportId,
      additionalFlightIds: values.flightSnapshots
        .map((snapshot) => snapshot.id)
        .filter((id) => id !== values.flightId),
      plots: values.plots.map(({ dosePerHa: amount, ...plot }) =>
        createPlot(plot, { amount, unit }),
      ),
      windKmh: wind,
      tempC: temperature,
    }));

  return {
    schema,
    parseTreatment: (draft) => ({
      product: draft.product,
      productAuthorizationNumber: draft.productAuthorizationNumber,
      sprayVolumeLHa: sprayVolumeLHa.safeParse(draft.sprayVolumeLHa).data ?? null,
      plots: draft.plots.flatMap((plot) => {
        const areaHa = ha.safeParse(plot.ha).data;
        const amount = dosePerHa.safeParse(plot.dosePerHa).data;
        if (areaHa === undefined || amount === undefined) return [];
        return [createPlot({ ...plot, ha: areaHa }, { amount, unit: draft.unit })];
      }),
      additionalProducts: draft.additionalProducts.flatMap((product) => {
        const amount = dosePerHa.safeParse(product.dosePerHa).data;
        return amount === undefined ? [] : [{ ...product, dosePerHa: amount }];
      }),
    }),
    parseConditions: (draft) => ({
      forecastConditionNames: draft.forecastConditionNames,
      windDirectionDeg: draft.windDirectionDeg,
      windKmh: wind.safeParse(draft.wind).data ?? null,
      tempC: temperature.safeParse(draft.temperature).data ?? null,
      humidityPct: humidityPct.safeParse(draft.humidityPct).data ?? null,
    }),
  };
}

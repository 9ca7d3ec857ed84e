import type { UnitConverter } from '@hoverbook/core/units';
import { z } from 'zod';
import { createFieldSchemas } from '../../i18n/field.schema';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import type { RecordContent } from '../../storage/record.schema';
import { CLASS_MARKS, type Drone } from './drone.schema';
import { droneStrings } from './drones.strings';

const MAX_TEXT_LENGTH = 60;
const MAX_WEIGHT_G = 600_000;
const MIN_WIND_KMH = 1;
const MAX_WIND_KMH = 150;
const MIN_TEMP_C = -60;
const MAX_TEMP_C = 70;
/** Covers the error of a limit that was displayed with two decimals in another unit. */
const CONVERSION_TOLERANCE = 0.02;

export type DroneFields = Omit<RecordContent<Drone>, 'archived' | 'createdAt'>;
type NumberFieldName = 'weightG' | 'maxWindKmh' | 'maxGustKmh' | 'minTempC' | 'maxTempC';

/** Number fields hold text in the pilot's display units. */
export type DroneFormValues = Omit<DroneFields, NumberFieldName> & Record<NumberFieldName, string>;

export function toDroneFormValues(
  drone: { [Name in keyof DroneFields]?: DroneFields[Name] | null },
  formatter: Formatter,
): DroneFormValues {
  const formatLimit = (value: number | null | undefined, unit: UnitConverter): string =>
    typeof value === 'number'
      ? formatter.formatNumberInput(Number(unit.toDisplay(value).toFixed(2)))
      : '';
  return {
    name: drone.name ?? '',
    model: drone.model ?? '',
    serialNumber: drone.serialNumber ?? '',
    classMark: drone.classMark ?? null,
    weightG: formatter.formatNumberInput(drone.weightG ?? null),
    maxWindKmh: formatLimit(drone.maxWindKmh, formatter.speed),
    maxGustKmh: formatLimit(drone.maxGustKmh, formatter.speed),
    minTempC: formatLimit(drone.minTempC, formatter.temperature),
    maxTempC: formatLimit(drone.maxTempC, formatter.temperature),
    rainOk: drone.rainOk ?? false,
  };
}

/** Limits are stored as integers, so each is rounded towards the restrictive side. */
export function createDroneFormSchema(
  formatter: Formatter,
): z.ZodType<DroneFields, DroneFormValues> {
  const t = createTranslator(droneStrings, formatter.language);
  const fields = createFieldSchemas(formatter);

  const createLimitSchema = (
    unit: UnitConverter,
    min: number,
    max: number,
  ): z.ZodType<number, string> =>
    fields
      .requiredNumber({ min: Math.ceil(unit.toDisplay(min)), max: Math.floor(unit.toDisplay(max)) })
      .transform(unit.toStored);
  const roundUpperLimit = (value: number): number => Math.floor(value + CONVERSION_TOLERANCE);
  // Adding 0 turns the -0 of Math.ceil into 0.
  const roundLowerLimit = (value: number): number => Math.ceil(value - CONVERSION_TOLERANCE) + 0;
  const windSchema = createLimitSchema(formatter.speed, MIN_WIND_KMH, MAX_WIND_KMH);
  const temperatureSchema = createLimitSchema(formatter.temperature, MIN_TEMP_C, MAX_TEMP_C);

  return z
    .object({
      name: fields.requiredText(MAX_TEXT_LENGTH),
      model: fields.optionalText(MAX_TEXT_LENGTH),
      serialNumber: fields.optionalText(MAX_TEXT_LENGTH),
      classMark: z.enum(CLASS_MARKS).nullable(),
      weightG: fields.requiredNumber({ isInteger: true, isPositive: true, max: MAX_WEIGHT_G }),
      maxWindKmh: windSchema.transform(roundUpperLimit),
      maxGustKmh: windSchema.transform(roundUpperLimit),
      minTempC: temperatureSchema.transform(roundLowerLimit),
      maxTempC: temperatureSchema.transform(roundUpperLimit),
      rainOk: z.boolean(),
    })
    .refine((drone) => drone.maxGustKmh >= drone.maxWindKmh, {
      path: ['maxGustKmh'],
      message: t('gustBelowWind'),
    })
    .refine((drone) => drone.maxTempC > drone.minTempC, {
      path: ['maxTempC'],
      message: t('temperatureOrder'),
    });
}

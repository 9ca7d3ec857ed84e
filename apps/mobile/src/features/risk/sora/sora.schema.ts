import { z } from 'zod';

/** AMC1 to Article 11 of Regulation (EU) 2019/947, introduced by ED Decision 2025/018/R. */
export const SORA_METHOD_VERSION = 'sora-2.5';

/** These lists are in order of increasing risk. */
export const ARCS = ['a', 'b', 'c', 'd'] as const;
export const SAILS = ['I', 'II', 'III', 'IV', 'V', 'VI'] as const;
export const GROUND_AREAS = [
  'controlled',
  'remote',
  'light',
  'sparse',
  'suburban',
  'dense',
  'assemblies',
] as const;

export type GroundArea = (typeof GROUND_AREAS)[number];
export type Arc = (typeof ARCS)[number];
export type Sail = (typeof SAILS)[number];

const yesNoSchema = z.enum(['no', 'yes']).nullable();
const yesNoUnknownSchema = z.enum(['no', 'yes', 'unknown']).nullable();

/** `null` is unanswered and yields no class. `unknown` is assessed as the riskiest option. */
const choiceFields = {
  flightMode: z.enum(['vlos', 'bvlos_with_observers', 'bvlos']).nullable(),
  payload: z.enum(['retained', 'dropped', 'certified']).nullable(),
  aircraftType: z.enum(['multirotor', 'fixed_wing', 'helicopter', 'lighter_than_air']).nullable(),
  groundArea: z.enum(GROUND_AREAS).nullable(),
  m1a: z.enum(['none', 'low', 'medium']).nullable(),
  m1b: z.enum(['none', 'medium', 'high']).nullable(),
  m1c: z.enum(['none', 'low']).nullable(),
  m2: z.enum(['none', 'medium', 'high']).nullable(),
  atypicalAirspace: yesNoUnknownSchema,
  heightBand: z.enum(['below_500ft', 'above_500ft', 'above_fl600']).nullable(),
  airportEnvironment: yesNoUnknownSchema,
  airspaceClass: z.enum(['f_g', 'a_e', 'b_c_d', 'unknown']).nullable(),
  tmz: yesNoUnknownSchema,
  urban: yesNoUnknownSchema,
  vlosReduction: yesNoSchema,
  claimedArc: z.enum(['none', 'c', 'b']).nullable(),
  adjacentDensity: z.enum(['light', 'sparse', 'suburban', 'dense', 'unlimited']).nullable(),
  adjacentAssembly: z.enum(['below_40k', '40k_to_400k', 'above_400k']).nullable(),
  adjacentSheltering: yesNoUnknownSchema,
};

const textFields = {
  description: z.string(),
  aircraftName: z.string(),
  mitigationEvidence: z.string(),
  arcJustification: z.string(),
};

const measurementSchema = z.number().positive().nullable();

export const soraAnswersSchema = z.object({
  ...choiceFields,
  ...textFields,
  dimensionM: measurementSchema,
  maxSpeedMs: measurementSchema,
  takeOffMassKg: measurementSchema,
});

/** The wizard's state. Measurements hold the typed text, which can be invalid. */
export const soraFormValuesSchema = z.object({
  ...choiceFields,
  ...textFields,
  dimensionM: z.string(),
  maxSpeedMs: z.string(),
  takeOffMassKg: z.string(),
});

export type SoraAnswers = z.infer<typeof soraAnswersSchema>;
export type SoraFormValues = z.infer<typeof soraFormValuesSchema>;

export type SoraField = keyof SoraAnswers;
export type ChoiceField = keyof typeof choiceFields;
export type FreeTextField = keyof typeof textFields;
export type MeasurementField = Exclude<SoraField, ChoiceField | FreeTextField>;
export type SoraOption<Field extends ChoiceField> = NonNullable<SoraAnswers[Field]>;

export function isChoiceField(field: SoraField): field is ChoiceField {
  return field in choiceFields;
}

export function isFreeTextField(field: SoraField): field is FreeTextField {
  return field in textFields;
}

export function listOptions(field: ChoiceField): readonly SoraOption<ChoiceField>[] {
  return choiceFields[field].unwrap().options;
}

export const EMPTY_SORA_ANSWERS: SoraAnswers = {
  description: '',
  flightMode: null,
  payload: null,
  aircraftName: '',
  aircraftType: null,
  dimensionM: null,
  maxSpeedMs: null,
  takeOffMassKg: null,
  groundArea: null,
  m1a: null,
  m1b: null,
  m1c: null,
  m2: null,
  mitigationEvidence: '',
  atypicalAirspace: null,
  heightBand: null,
  airportEnvironment: null,
  airspaceClass: null,
  tmz: null,
  urban: null,
  vlosReduction: null,
  claimedArc: null,
  arcJustification: '',
  adjacentDensity: null,
  adjacentAssembly: null,
  adjacentSheltering: null,
};

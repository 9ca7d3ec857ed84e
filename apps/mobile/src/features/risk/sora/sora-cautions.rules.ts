import type { SoraEvaluation } from './sora.rules';
import { listStepFields, type SoraStep } from './sora-steps.rules';

/** The adopted text limits the 250 g rule at 25 m/s; one secondary source reports this value. */
const DISPUTED_LOW_MASS_SPEED_MS = 19;
const SHELTERING_EVIDENCE_MASS_KG = 25;

interface CautionRule {
  code: string;
  step: SoraStep;
  isApplicable: (evaluation: SoraEvaluation) => boolean;
}

const CAUTION_RULES = [
  {
    code: 'dropped_payload',
    step: 'operation',
    isApplicable: ({ answers }) => answers.payload === 'dropped',
  },
  {
    code: 'low_mass_speed',
    step: 'intrinsic_grc',
    isApplicable: ({ answers, intrinsicGrc }) =>
      intrinsicGrc?.basis === 'low_mass' && (answers.maxSpeedMs ?? 0) > DISPUTED_LOW_MASS_SPEED_MS,
  },
  {
    code: 'heavy_sheltering',
    step: 'mitigations',
    isApplicable: ({ answers: { m1a, takeOffMassKg } }) =>
      (m1a === 'low' || m1a === 'medium') && (takeOffMassKg ?? 0) >= SHELTERING_EVIDENCE_MASS_KG,
  },
  {
    code: 'unknown_airspace',
    step: 'initial_arc',
    isApplicable: (evaluation) =>
      listStepFields('initial_arc', evaluation).some(
        (field) => evaluation.answers[field] === 'unknown',
      ),
  },
  {
    code: 'above_airport_arc',
    step: 'initial_arc',
    isApplicable: ({ initialArc }) => initialArc?.isAboveAirportArc === true,
  },
  {
    code: 'atc_agreement',
    step: 'residual_arc',
    isApplicable: ({ initialArc }) => initialArc?.arc === 'd',
  },
  {
    code: 'design_verification',
    step: 'sail',
    isApplicable: ({ answers, sail, containment }) =>
      sail === 'IV' || answers.m2 === 'high' || containment?.level === 'high',
  },
  {
    code: 'type_certificate',
    step: 'sail',
    isApplicable: ({ sail }) => sail === 'V' || sail === 'VI',
  },
] as const satisfies readonly CautionRule[];

type CautionCode = (typeof CAUTION_RULES)[number]['code'];

/** Returns the non-blocking cautions of `step`. The summary repeats those of every step. */
export function listCautions(step: SoraStep, evaluation: SoraEvaluation): CautionCode[] {
  return CAUTION_RULES.filter(
    (rule) => (step === 'summary' || rule.step === step) && rule.isApplicable(evaluation),
  ).map((rule) => rule.code);
}

import {
  AIRSPACE_FIELDS,
  applyVlosReduction,
  findLowerClaimedArc,
  isLowerArc,
  isWithinVisualRange,
} from './air-risk.rules';
import { hasShelteredTable, isExemptFromContainmentAssessment } from './containment.rules';
import { GROUND_MITIGATIONS } from './final-grc.rules';
import type { SoraEvaluation } from './sora.rules';
import { type ChoiceField, listOptions, type SoraField, type SoraOption } from './sora.schema';

export const SORA_STEPS = [
  'operation',
  'intrinsic_grc',
  'mitigations',
  'final_grc',
  'initial_arc',
  'residual_arc',
  'sail',
  'summary',
] as const;

export type SoraStep = (typeof SORA_STEPS)[number];

function listMitigationFields({ answers }: SoraEvaluation): SoraField[] {
  const hasClaim = GROUND_MITIGATIONS.some((field) => (answers[field] ?? 'none') !== 'none');
  return hasClaim ? [...GROUND_MITIGATIONS, 'mitigationEvidence'] : [...GROUND_MITIGATIONS];
}

function listAirspaceFields({ answers }: SoraEvaluation): SoraField[] {
  if (answers.atypicalAirspace === 'yes') return ['atypicalAirspace'];
  if (answers.heightBand === 'above_fl600') return ['atypicalAirspace', 'heightBand'];
  return ['atypicalAirspace', 'heightBand', ...AIRSPACE_FIELDS];
}

function listReductionFields({ answers, initialArc }: SoraEvaluation): SoraField[] {
  if (!initialArc || !isLowerArc('b', initialArc.arc)) return [];
  const reducedArc = applyVlosReduction(answers, initialArc.arc);
  const fields: SoraField[] = [];
  if (isWithinVisualRange(answers.flightMode)) fields.push('vlosReduction');
  if (isLowerArc('b', reducedArc)) fields.push('claimedArc');
  if (findLowerClaimedArc(answers, reducedArc)) fields.push('arcJustification');
  return fields;
}

function listContainmentFields({ answers, intrinsicGrc, sail }: SoraEvaluation): SoraField[] {
  if (!intrinsicGrc || !sail || isExemptFromContainmentAssessment(answers)) return [];
  const fields: SoraField[] = ['adjacentDensity', 'adjacentAssembly'];
  return hasShelteredTable(intrinsicGrc.column) ? [...fields, 'adjacentSheltering'] : fields;
}

/** Returns the fields of `step` that apply to the answers in `evaluation`, in display order. */
export function listStepFields(step: SoraStep, evaluation: SoraEvaluation): SoraField[] {
  switch (step) {
    case 'operation':
      return ['flightMode', 'payload', 'description'];
    case 'intrinsic_grc':
      return [
        'aircraftName',
        'aircraftType',
        'dimensionM',
        'maxSpeedMs',
        'takeOffMassKg',
        'groundArea',
      ];
    case 'mitigations':
      return listMitigationFields(evaluation);
    case 'initial_arc':
      return listAirspaceFields(evaluation);
    case 'residual_arc':
      return listReductionFields(evaluation);
    case 'summary':
      return listContainmentFields(evaluation);
    case 'final_grc':
    case 'sail':
      return [];
  }
}

/** Omits a claim of ARC-c where it would not lower the class. */
export function listApplicableOptions(
  field: ChoiceField,
  { answers, initialArc }: SoraEvaluation,
): readonly SoraOption<ChoiceField>[] {
  const options = listOptions(field);
  if (field !== 'claimedArc' || !initialArc) return options;
  const canClaimArcC = isLowerArc('c', applyVlosReduction(answers, initialArc.arc));
  return canClaimArcC ? options : options.filter((option) => option !== 'c');
}

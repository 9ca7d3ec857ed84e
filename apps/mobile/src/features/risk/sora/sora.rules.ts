import {
  deriveInitialArc,
  deriveResidualArc,
  deriveTmpr,
  type InitialArc,
  type ResidualArc,
  type Tmpr,
} from './air-risk.rules';
import { type Containment, deriveContainment } from './containment.rules';
import { deriveFinalGrc, type FinalGrc, listMitigationConflicts } from './final-grc.rules';
import { deriveIntrinsicGrc, type IntrinsicGrc, listScopeViolations } from './intrinsic-grc.rules';
import { deriveSail } from './sail.rules';
import type { Sail, SoraAnswers } from './sora.schema';

const MAX_SPECIFIC_CATEGORY_GRC = 7;

type SoraOutcome =
  'sail' | 'certified_category' | 'outside_igrc_table' | 'invalid_mitigations' | 'incomplete';

/** A result is `null` while an answer that it depends on is missing or not allowed. */
export interface SoraEvaluation {
  answers: SoraAnswers;
  outcome: SoraOutcome;
  intrinsicGrc: IntrinsicGrc | null;
  finalGrc: FinalGrc | null;
  initialArc: InitialArc | null;
  residualArc: ResidualArc | null;
  tmpr: Tmpr | null;
  sail: Sail | null;
  containment: Containment | null;
}

const NO_RESULTS = {
  intrinsicGrc: null,
  finalGrc: null,
  initialArc: null,
  residualArc: null,
  tmpr: null,
  sail: null,
  containment: null,
};

function selectOutcome(finalGrc: FinalGrc, sail: Sail | null): SoraOutcome {
  if (finalGrc.grc > MAX_SPECIFIC_CATEGORY_GRC) return 'certified_category';
  return sail ? 'sail' : 'incomplete';
}

/** Derives the classes in the method's order and stops at the first one without a result. */
export function evaluateSora(answers: SoraAnswers): SoraEvaluation {
  const incomplete: SoraEvaluation = { ...NO_RESULTS, answers, outcome: 'incomplete' };
  if (listScopeViolations(answers).length > 0) {
    return { ...incomplete, outcome: 'outside_igrc_table' };
  }
  if (answers.flightMode === null || answers.payload === null) return incomplete;

  const intrinsicGrc = deriveIntrinsicGrc(answers);
  if (!intrinsicGrc) return incomplete;
  if (listMitigationConflicts(answers).length > 0) {
    return { ...incomplete, intrinsicGrc, outcome: 'invalid_mitigations' };
  }
  const finalGrc = deriveFinalGrc(answers, intrinsicGrc);
  if (!finalGrc) return { ...incomplete, intrinsicGrc };

  const initialArc = deriveInitialArc(answers);
  const residualArc = initialArc && deriveResidualArc(answers, initialArc.arc);
  const sail = residualArc && deriveSail(finalGrc.grc, residualArc.arc);
  return {
    answers,
    outcome: selectOutcome(finalGrc, sail),
    intrinsicGrc,
    finalGrc,
    initialArc,
    residualArc,
    sail,
    tmpr: residualArc && deriveTmpr(answers.flightMode, residualArc.arc),
    containment: sail && deriveContainment(answers, intrinsicGrc.column, sail),
  };
}

import type { Language } from '../../i18n/language';
import { createTranslator } from '../../i18n/strings';
import { findHighestBand, TONE_BY_BAND } from './matrix/matrix.rules';
import { matrixStrings } from './matrix/matrix.strings';
import type {
  AssessmentKind,
  MatrixAssessment,
  RiskAssessment,
  SoraAssessment,
} from './risk-assessment.schema';
import { riskStrings } from './risk.strings';
import { evaluateSora } from './sora/sora.rules';

function summarizeMatrix({ hazards }: MatrixAssessment, language: Language): string {
  const t = createTranslator(matrixStrings, language);
  const band = findHighestBand(hazards, 'residual');
  if (!band) return t('noHazards');
  return `${t(`band.${band}`)} · ${t('hazardCount', { count: hazards.length })}`;
}

function isContainmentOutOfScope({ answers }: SoraAssessment): boolean {
  return evaluateSora(answers).containment?.level === 'out_of_scope';
}

function summarizeSora(assessment: SoraAssessment, language: Language): string {
  const t = createTranslator(riskStrings, language);
  const { sail, grcFinal, arcResidual } = assessment;
  if (!sail) return t('outsideSpecificCategory');
  if (isContainmentOutOfScope(assessment)) return `${t('containmentOutOfScope')} · SAIL ${sail}`;
  return `SAIL ${sail} · GRC ${grcFinal} · ARC-${arcResidual}`;
}

/** Returns the result in one line: "SAIL II · GRC 3 · ARC-b" or "Tolerable · 6 hazards". */
export function summarizeAssessment(assessment: RiskAssessment, language: Language): string {
  return assessment.kind === 'matrix'
    ? summarizeMatrix(assessment, language)
    : summarizeSora(assessment, language);
}

export function getAssessmentKindLabel(kind: AssessmentKind, language: Language): string {
  return createTranslator(riskStrings, language)(`kind.${kind}`);
}

/** A SORA is never `success`, because a SAIL is not an authorisation. */
export function getAssessmentTone(
  assessment: RiskAssessment,
): 'neutral' | 'brand' | 'success' | 'warning' | 'danger' {
  if (assessment.kind === 'sora') {
    return assessment.sail && !isContainmentOutOfScope(assessment) ? 'brand' : 'danger';
  }
  const band = findHighestBand(assessment.hazards, 'residual');
  return band ? TONE_BY_BAND[band] : 'neutral';
}

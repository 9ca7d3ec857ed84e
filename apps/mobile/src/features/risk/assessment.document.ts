import type { Block, PdfDocument } from '../../export/document';
import type { Formatter } from '../../i18n/formatter';
import type { DocumentContext } from './assessment-provenance';
import { buildMatrixDocument, buildMatrixOverviewBlocks } from './matrix/matrix.document';
import type { RiskAssessment } from './risk-assessment.schema';
import { buildSoraDocument, buildSoraOverviewBlocks } from './sora/sora.document';
import { evaluateSora } from './sora/sora.rules';

export function buildAssessmentDocument(
  assessment: RiskAssessment,
  context: DocumentContext,
): PdfDocument {
  return assessment.kind === 'matrix'
    ? buildMatrixDocument(assessment, context)
    : buildSoraDocument(assessment, context);
}

/** Returns the short form of `assessment`, without a heading, for use in another document. */
export function buildAssessmentBlocks(assessment: RiskAssessment, formatter: Formatter): Block[] {
  return assessment.kind === 'matrix'
    ? buildMatrixOverviewBlocks(assessment.hazards, formatter.language)
    : buildSoraOverviewBlocks(evaluateSora(assessment.answers), formatter);
}

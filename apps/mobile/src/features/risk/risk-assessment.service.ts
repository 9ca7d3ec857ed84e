import { toIsoInstant } from '@hoverbook/core/time';
import type { Language } from '../../i18n/language';
import type { Database } from '../../storage/database';
import { flightCollection } from '../flights/flight.schema';
import type { AssessmentDraft } from './assessment-draft.schema';
import { discardDraft, findDraft, storeDraft } from './assessment-draft.service';
import { createCopyName } from './assessment-name.rules';
import { type AssessmentAnalysis, countReferencingFlights } from './risk-assessment.rules';
import { type RiskAssessment, riskAssessmentCollection } from './risk-assessment.schema';

export interface AssessmentContext {
  database: Database;
  /** The language of generated names. */
  language: Language;
  getNowMs: () => number;
}

/** An assessment that a flight uses is evidence: only its `archived` flag may change. */
function isUsedByFlight(database: Database, assessmentId: string): boolean {
  return countReferencingFlights(database.getCollection(flightCollection).list(), assessmentId) > 0;
}

/** Creates or replaces the assessment with `content.id`, dated now. */
function writeAssessment(
  { database, getNowMs }: AssessmentContext,
  content: AssessmentAnalysis & { id: string; name: string },
): RiskAssessment {
  const assessments = database.getCollection(riskAssessmentCollection);
  const assessedAt = toIsoInstant(getNowMs());
  const createdAt = assessments.get(content.id)?.createdAt ?? assessedAt;
  return assessments.save({ ...content, archived: false, createdAt, assessedAt });
}

function findUnusedCopyName(context: AssessmentContext, name: string, copyId: string): string {
  const assessments = context.database.getCollection(riskAssessmentCollection).list();
  const otherNames = assessments.filter(({ id }) => id !== copyId).map((other) => other.name);
  return createCopyName(name, otherNames, context.language);
}

function selectSaveTarget(
  context: AssessmentContext,
  draft: AssessmentDraft,
): { id: string; name: string } {
  const { assessmentId, copyId } = draft;
  const name = draft.name.trim();
  if (!isUsedByFlight(context.database, assessmentId)) return { id: assessmentId, name };

  const original = context.database.getCollection(riskAssessmentCollection).get(assessmentId);
  const isRenamed = name !== original?.name;
  return { id: copyId, name: isRenamed ? name : findUnusedCopyName(context, name, copyId) };
}

/**
 * Saves `analysis` as the draft's assessment, or as a copy if a flight uses that assessment. The
 * draft reserves both ids and is discarded last, so repeating a failed call adds no duplicate.
 */
export function saveDraftAsAssessment(
  context: AssessmentContext,
  draft: AssessmentDraft,
  analysis: AssessmentAnalysis,
): RiskAssessment {
  const assessment = writeAssessment(context, { ...analysis, ...selectSaveTarget(context, draft) });
  discardDraft(context.database, draft.assessmentId);
  return assessment;
}

export function duplicateAssessment(
  context: AssessmentContext,
  assessment: RiskAssessment,
  copyId: string,
): RiskAssessment {
  const name = findUnusedCopyName(context, assessment.name, copyId);
  return writeAssessment(context, { ...assessment, id: copyId, name });
}

/**
 * Returns the assessment that has the new `name`. If a flight uses `assessment`, that is a copy
 * under `copyId`, and the original is archived with the name that the flight recorded.
 */
export function renameAssessment(
  database: Database,
  assessment: RiskAssessment,
  { name, copyId }: { name: string; copyId: string },
): RiskAssessment {
  if (name === assessment.name) return assessment;
  const assessments = database.getCollection(riskAssessmentCollection);
  const isUsed = isUsedByFlight(database, assessment.id);

  const id = isUsed ? copyId : assessment.id;
  const renamed = assessments.save({ ...assessment, id, name, archived: false });
  if (isUsed) assessments.update(assessment.id, { archived: true });

  const draft = findDraft(database, assessment.id);
  if (draft) storeDraft(database, { ...draft, name, assessmentId: renamed.id }, assessment.id);
  return renamed;
}

/** Deletes the assessment and its draft. An assessment that a flight uses is archived instead. */
export function deleteOrArchiveAssessment(database: Database, assessmentId: string): void {
  const assessments = database.getCollection(riskAssessmentCollection);
  if (isUsedByFlight(database, assessmentId)) {
    assessments.update(assessmentId, { archived: true });
    return;
  }
  assessments.remove(assessmentId);
  discardDraft(database, assessmentId);
}

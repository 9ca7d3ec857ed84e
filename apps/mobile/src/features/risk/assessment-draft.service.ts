import type { Database } from '../../storage/database';
import { type AssessmentDraft, assessmentDraftsValue } from './assessment-draft.schema';

function listOtherDrafts(database: Database, assessmentId: string): AssessmentDraft[] {
  const drafts = database.getValue(assessmentDraftsValue).get();
  return drafts.filter((draft) => draft.assessmentId !== assessmentId);
}

export function findDraft(database: Database, assessmentId: string): AssessmentDraft | undefined {
  const drafts = database.getValue(assessmentDraftsValue).get();
  return drafts.find((draft) => draft.assessmentId === assessmentId);
}

/** Stores `draft` in place of the draft of `replacedAssessmentId`, in one write. */
export function storeDraft(
  database: Database,
  draft: AssessmentDraft,
  replacedAssessmentId = draft.assessmentId,
): void {
  const otherDrafts = listOtherDrafts(database, replacedAssessmentId);
  database.getValue(assessmentDraftsValue).set([draft, ...otherDrafts]);
}

export function discardDraft(database: Database, assessmentId: string): void {
  database.getValue(assessmentDraftsValue).set(listOtherDrafts(database, assessmentId));
}

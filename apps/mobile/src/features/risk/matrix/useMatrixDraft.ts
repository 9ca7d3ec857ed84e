import { useState } from 'react';
import { useSaveAction } from '../../../components/useSaveAction';
import { useDependencies } from '../../../platform/useDependencies';
import { useDatabase, useRecord } from '../../../storage/useDatabase';
import type { MatrixDraft } from '../assessment-draft.schema';
import { storeDraft } from '../assessment-draft.service';
import { riskAssessmentCollection } from '../risk-assessment.schema';
import { useAssessmentDraft } from '../risk.store';

interface MatrixDraftHandle {
  draft: MatrixDraft;
  /** Resolves to whether the draft was stored. */
  updateDraft: (changes: Partial<Pick<MatrixDraft, 'name' | 'hazards'>>) => Promise<boolean>;
}

/** Until its first change, the draft mirrors the saved assessment and is not stored. */
export function useMatrixDraft(assessmentId: string): MatrixDraftHandle {
  const database = useDatabase();
  const save = useSaveAction();
  const [copyId] = useState(useDependencies().createId);
  const storedDraft = useAssessmentDraft(assessmentId);
  const { name = '', hazards = [] } = useRecord(riskAssessmentCollection, assessmentId) ?? {};
  const draft: MatrixDraft =
    storedDraft?.kind === 'matrix'
      ? storedDraft
      : { kind: 'matrix', assessmentId, copyId, name, hazards };

  return {
    draft,
    updateDraft: (changes) => save(() => storeDraft(database, { ...draft, ...changes })),
  };
}

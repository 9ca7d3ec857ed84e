import { playHaptic } from '@hoverbook/ui';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSaveAction } from '../../../components/useSaveAction';
import { useFormatter } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import { useDatabase, useRecord } from '../../../storage/useDatabase';
import type { SoraDraft } from '../assessment-draft.schema';
import { storeDraft } from '../assessment-draft.service';
import { createSoraAnalysis } from '../risk-assessment.rules';
import { riskAssessmentCollection } from '../risk-assessment.schema';
import { useAssessmentDraft } from '../risk.store';
import { useDraftSubmission } from '../useDraftSubmission';
import type { SoraEvaluation } from './sora.rules';
import { EMPTY_SORA_ANSWERS, type SoraFormValues } from './sora.schema';
import {
  evaluateSoraForm,
  type FieldIssue,
  findReachableStep,
  listStepIssues,
  toSoraFormValues,
} from './sora-form.rules';
import { SORA_STEPS, type SoraStep } from './sora-steps.rules';

export interface SoraWizard {
  step: SoraStep;
  stepIndex: number;
  name: string;
  values: SoraFormValues;
  evaluation: SoraEvaluation;
  /** Disallowed answers at once, and the step's other issues after an attempt to continue. */
  visibleIssues: FieldIssue[];
  /** `failed`: the latest change is in memory only. */
  draftStatus: 'unchanged' | 'stored' | 'failed';
  isCopy: boolean;
  submitLabel: string;
  changeName: (name: string) => void;
  changeValues: (changes: Partial<SoraFormValues>) => void;
  goToStep: (step: SoraStep) => void;
  /** Advances, or saves on the last step, unless the step is blocked. */
  completeStep: () => void;
}

export function useSoraWizard(assessmentId: string): SoraWizard {
  const formatter = useFormatter();
  const database = useDatabase();
  const { createId } = useDependencies();
  const save = useSaveAction();
  const assessment = useRecord(riskAssessmentCollection, assessmentId);
  const storedDraft = useAssessmentDraft(assessmentId);
  const { isCopy, submitLabel, submitDraft } = useDraftSubmission(assessmentId);

  function loadDraft(): SoraDraft {
    if (storedDraft?.kind === 'sora') return storedDraft;
    return {
      kind: 'sora',
      assessmentId,
      copyId: createId(),
      name: assessment?.name ?? '',
      step: 'operation',
      values: toSoraFormValues(assessment?.answers ?? EMPTY_SORA_ANSWERS, formatter),
    };
  }

  const [draft, setDraft] = useState(loadDraft);
  const [draftStatus, setDraftStatus] = useState<SoraWizard['draftStatus']>(
    storedDraft ? 'stored' : 'unchanged',
  );
  const [hasAttemptedStep, setHasAttemptedStep] = useState(false);

  const formState = evaluateSoraForm(draft, formatter);
  const { evaluation } = formState;
  const step = findReachableStep(draft.step, formState);
  const stepIndex = SORA_STEPS.indexOf(step);
  const issues = listStepIssues(step, formState);

  async function updateDraft(changes: Partial<SoraDraft>): Promise<void> {
    const nextDraft = { ...draft, step, ...changes };
    setDraft(nextDraft);
    const isStored = await save(() => storeDraft(database, nextDraft));
    setDraftStatus(isStored ? 'stored' : 'failed');
  }

  function goToStep(nextStep: SoraStep): void {
    setHasAttemptedStep(false);
    // Paging through a saved assessment without a change leaves no draft.
    if (draftStatus === 'unchanged') setDraft({ ...draft, step: nextStep });
    else void updateDraft({ step: nextStep });
  }

  function completeStep(): void {
    const nextStep = SORA_STEPS[stepIndex + 1];
    Keyboard.dismiss();
    if (issues.length > 0) {
      playHaptic('warning');
      setHasAttemptedStep(true);
    } else if (nextStep) {
      goToStep(nextStep);
    } else {
      submitDraft(draft, createSoraAnalysis(evaluation.answers));
    }
  }

  return {
    step,
    stepIndex,
    evaluation,
    draftStatus,
    isCopy,
    submitLabel,
    goToStep,
    completeStep,
    name: draft.name,
    values: draft.values,
    visibleIssues: issues.filter((issue) => hasAttemptedStep || issue.kind === 'disallowed'),
    changeName: (name) => void updateDraft({ name }),
    changeValues: (changes) => void updateDraft({ values: { ...draft.values, ...changes } }),
  };
}

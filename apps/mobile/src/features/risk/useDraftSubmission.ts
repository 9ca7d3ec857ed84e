import { useSaveAction } from '../../components/useSaveAction';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { AssessmentDraft } from './assessment-draft.schema';
import type { AssessmentAnalysis } from './risk-assessment.rules';
import { saveDraftAsAssessment } from './risk-assessment.service';
import { useAssessmentContext, useReferencingFlightCount } from './risk.store';
import { riskStrings } from './risk.strings';

interface DraftSubmission {
  /** True if a flight uses the assessment, so that submitting creates a copy. */
  isCopy: boolean;
  submitLabel: string;
  /** Saves the draft and replaces the editor with the saved assessment. */
  submitDraft: (draft: AssessmentDraft, analysis: AssessmentAnalysis) => void;
}

export function useDraftSubmission(assessmentId: string): DraftSubmission {
  const t = useStrings(riskStrings);
  const navigation = useAppNavigation();
  const context = useAssessmentContext();
  const save = useSaveAction();
  const isCopy = useReferencingFlightCount(assessmentId) > 0;

  function submitDraft(draft: AssessmentDraft, analysis: AssessmentAnalysis): void {
    // The second press of a double tap arrives after the editor has lost focus.
    if (!navigation.isFocused()) return;
    void save(
      () => {
        const { id } = saveDraftAsAssessment(context, draft, analysis);
        navigation.popTo('RiskAssessmentDetail', { assessmentId: id });
      },
      { successMessage: t(isCopy ? 'savedAsCopy' : 'saved') },
    );
  }

  return { isCopy, submitLabel: t(isCopy ? 'saveAsCopy' : 'saveAssessment'), submitDraft };
}

import { useMemo } from 'react';
import { useLanguage } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase, useRecords, useStoredValue } from '../../storage/useDatabase';
import { flightCollection } from '../flights/flight.schema';
import { type AssessmentDraft, assessmentDraftsValue } from './assessment-draft.schema';
import { countReferencingFlights, sortAssessmentsNewestFirst } from './risk-assessment.rules';
import { type RiskAssessment, riskAssessmentCollection } from './risk-assessment.schema';
import type { AssessmentContext } from './risk-assessment.service';

/** Returns every assessment, archived ones included, newest first. */
export function useAssessments(): RiskAssessment[] {
  const assessments = useRecords(riskAssessmentCollection);
  return useMemo(() => sortAssessmentsNewestFirst(assessments), [assessments]);
}

export function useAssessmentDraft(assessmentId: string): AssessmentDraft | undefined {
  const [drafts] = useStoredValue(assessmentDraftsValue);
  return drafts.find((draft) => draft.assessmentId === assessmentId);
}

export function useReferencingFlightCount(assessmentId: string): number {
  const flights = useRecords(flightCollection);
  return useMemo(() => countReferencingFlights(flights, assessmentId), [flights, assessmentId]);
}

export function useAssessmentContext(): AssessmentContext {
  const { getNowMs } = useDependencies();
  return { database: useDatabase(), language: useLanguage(), getNowMs };
}

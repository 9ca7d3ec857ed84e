/** An editor creates the assessment or hazard if no record has the given id yet. */
export type RiskRoutes = {
  RiskAssessments: { kind: 'matrix' | 'sora' };
  RiskAssessmentDetail: { assessmentId: string };
  AttachAssessment: { assessmentId: string };
  MatrixEditor: { assessmentId: string };
  HazardForm: { assessmentId: string; hazardId: string };
  CommonHazards: { assessmentId: string };
  SoraWizard: { assessmentId: string };
};

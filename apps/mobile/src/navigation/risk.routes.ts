export type RiskRoutes = {
  RiskAssessments: { kind: 'matrix' | 'sora' };
};

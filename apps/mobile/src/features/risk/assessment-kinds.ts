import type { AssessmentKind } from './risk-assessment.schema';

export const ASSESSMENT_KINDS: readonly AssessmentKind[] = ['matrix', 'sora'];

export const ICON_BY_KIND = { matrix: 'view-grid', sora: 'shield-check' } as const;

export const EDITOR_ROUTE_BY_KIND = { matrix: 'MatrixEditor', sora: 'SoraWizard' } as const;

import type { AssessmentKind } from './risk-assessment.schema';

export const ASSESSMENT_KINDS: readonly AssessmentKind[] = ['matrix', 'sora'];

export const ICON_BY_KIND = { matrix: 'shield-alert', sora: 'stairs' } as const;

export const EDITOR_ROUTE_BY_KIND = { matrix: 'MatrixEditor', sora: 'SoraWizard' } as const;

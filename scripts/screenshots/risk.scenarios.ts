import type { Page } from 'playwright-core';
import type { AppRoute } from '../../apps/mobile/dev/open-route';
import type { Scenario } from './scenario';

type Step = NonNullable<Scenario['steps']>;
type AssessmentRouteName =
  'RiskAssessmentDetail' | 'AttachAssessment' | 'MatrixEditor' | 'CommonHazards' | 'SoraWizard';

const END_OFFSET_PX = 10_000;

function createRoute(name: AssessmentRouteName, sampleName: string): AppRoute {
  return { name, params: { assessmentId: `sample-${sampleName}` } };
}

function createScenario(name: string, route: AppRoute, ...steps: Step[]): Scenario {
  return {
    name,
    route,
    sampleData: ['default', 'loadRiskEdgeCaseSample'],
    async steps(page, preview) {
      for (const runStep of steps) await runStep(page, preview);
    },
  };
}

function clickControl(
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Step {
  return (page) => page.getByRole(role, { name, exact: true }).last().click();
}

function scrollToOffset(offsetPx: number): Step {
  return (_page, preview) => preview.scrollTo(offsetPx);
}

function advanceWizard(stepCount: number): Step[] {
  return Array.from({ length: stepCount }, () =>
    clickControl(/^(Continue|See result|See summary)$/),
  );
}

const MATRIX_LIST: AppRoute = { name: 'RiskAssessments', params: { kind: 'matrix' } };
const SORA_LIST: AppRoute = { name: 'RiskAssessments', params: { kind: 'sora' } };
const NEW_MATRIX = createRoute('MatrixEditor', 'new');
const MATRIX_EDITOR = createRoute('MatrixEditor', 'matrix-solar');
const MATRIX_DETAIL = createRoute('RiskAssessmentDetail', 'matrix-solar');
const SORA_DETAIL = createRoute('RiskAssessmentDetail', 'sora-spraying');
const WIZARD = createRoute('SoraWizard', 'sora-power-line');
const CERTIFIED_WIZARD = createRoute('SoraWizard', 'sora-certified');
const DRAFT_WIZARD = createRoute('SoraWizard', 'sora-draft');
const FLIGHT_DETAIL: AppRoute = { name: 'FlightDetail', params: { flightId: 'sample-flight-2' } };

export const scenarios: Scenario[] = [
  { name: 'saved-empty', route: SORA_LIST },
  { name: 'saved-missing', route: MATRIX_DETAIL },
  { name: 'saved-attach-empty', route: createRoute('AttachAssessment', 'matrix-solar') },
  createScenario('saved-matrices', MATRIX_LIST),
  createScenario('saved-soras', SORA_LIST),
  createScenario('saved-actions', MATRIX_DETAIL, clickControl('More actions')),
  createScenario(
    'saved-rename',
    MATRIX_DETAIL,
    clickControl('More actions'),
    clickControl(/^Rename/),
  ),
  createScenario(
    'saved-archive',
    MATRIX_DETAIL,
    clickControl('More actions'),
    clickControl('Delete'),
  ),
  createScenario('saved-attach', createRoute('AttachAssessment', 'matrix-solar')),
  createScenario('saved-picker', FLIGHT_DETAIL, clickControl(/^Attach an assessment/)),

  createScenario('matrix-new', NEW_MATRIX),
  createScenario('matrix-errors', NEW_MATRIX, clickControl('Save assessment')),
  createScenario(
    'matrix-common-hazards',
    createRoute('CommonHazards', 'matrix-training'),
    clickControl(/^Uninvolved people/, 'checkbox'),
  ),
  createScenario('matrix-editor', MATRIX_EDITOR),
  createScenario('matrix-editor-end', MATRIX_EDITOR, scrollToOffset(END_OFFSET_PX)),
  createScenario('matrix-hazard', MATRIX_EDITOR, clickControl(/^Uninvolved people/)),
  createScenario(
    'matrix-hazard-errors',
    NEW_MATRIX,
    clickControl(/^Your own hazard/),
    clickControl('Save hazard'),
  ),
  createScenario('matrix-detail', MATRIX_DETAIL),
  createScenario(
    'matrix-detail-filtered',
    MATRIX_DETAIL,
    clickControl(/^Improbable, Minor/, 'radio'),
    scrollToOffset(END_OFFSET_PX),
  ),
  createScenario(
    'matrix-detail-intolerable',
    createRoute('RiskAssessmentDetail', 'matrix-intolerable'),
  ),

  createScenario('wizard-1-blocked', createRoute('SoraWizard', 'new'), ...advanceWizard(1)),
  createScenario('wizard-2', WIZARD, ...advanceWizard(1)),
  createScenario('wizard-2-result', WIZARD, ...advanceWizard(1), scrollToOffset(END_OFFSET_PX)),
  createScenario(
    'wizard-3-conflict',
    WIZARD,
    ...advanceWizard(2),
    clickControl(/^Most are indoors/, 'radio'),
    clickControl(/^About 99 % fewer/, 'radio'),
    scrollToOffset(250),
  ),
  createScenario('wizard-4', WIZARD, ...advanceWizard(3)),
  createScenario('wizard-5', WIZARD, ...advanceWizard(4)),
  createScenario('wizard-5-result', WIZARD, ...advanceWizard(4), scrollToOffset(END_OFFSET_PX)),
  createScenario('wizard-6', WIZARD, ...advanceWizard(5)),
  createScenario(
    'wizard-6-claim',
    CERTIFIED_WIZARD,
    ...advanceWizard(5),
    clickControl('Yes, I claim ARC-b', 'radio'),
  ),
  createScenario('wizard-7', WIZARD, ...advanceWizard(6)),
  createScenario(
    'wizard-7-objectives',
    WIZARD,
    ...advanceWizard(6),
    clickControl(/^Safety objectives/),
  ),
  createScenario('wizard-7-outside', CERTIFIED_WIZARD, ...advanceWizard(6)),
  createScenario('wizard-8', DRAFT_WIZARD),
  createScenario('wizard-8-end', DRAFT_WIZARD, scrollToOffset(END_OFFSET_PX)),

  createScenario('sora-detail', SORA_DETAIL),
  createScenario('sora-detail-objectives', SORA_DETAIL, scrollToOffset(750)),
  createScenario('sora-detail-outside', createRoute('RiskAssessmentDetail', 'sora-certified')),
];

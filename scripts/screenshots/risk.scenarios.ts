import type { AppRoute } from '../../apps/mobile/dev/open-route';
import { clickControl } from './page-actions';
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

function createClickStep(
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' = 'button',
): Step {
  return (page) => clickControl(page, role, name);
}

function createScrollStep(offsetPx: number): Step {
  return (_page, preview) => preview.scrollTo(offsetPx);
}

function createContinueSteps(stepCount: number): Step[] {
  return Array.from({ length: stepCount }, () =>
    createClickStep(/^(Continue|See result|See summary)$/),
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
  createScenario('saved-actions', MATRIX_DETAIL, createClickStep('More actions')),
  createScenario(
    'saved-rename',
    MATRIX_DETAIL,
    createClickStep('More actions'),
    createClickStep(/^Rename/),
  ),
  createScenario(
    'saved-archive',
    MATRIX_DETAIL,
    createClickStep('More actions'),
    createClickStep('Delete'),
  ),
  createScenario('saved-attach', createRoute('AttachAssessment', 'matrix-solar')),
  createScenario('saved-picker', FLIGHT_DETAIL, createClickStep(/^Attach an assessment/)),

  createScenario('matrix-new', NEW_MATRIX),
  createScenario('matrix-errors', NEW_MATRIX, createClickStep('Save assessment')),
  createScenario(
    'matrix-common-hazards',
    createRoute('CommonHazards', 'matrix-training'),
    createClickStep(/^Uninvolved people/, 'checkbox'),
  ),
  createScenario('matrix-editor', MATRIX_EDITOR),
  createScenario('matrix-editor-end', MATRIX_EDITOR, createScrollStep(END_OFFSET_PX)),
  createScenario('matrix-hazard', MATRIX_EDITOR, createClickStep(/^Uninvolved people/)),
  createScenario(
    'matrix-hazard-errors',
    NEW_MATRIX,
    createClickStep(/^Your own hazard/),
    createClickStep('Save hazard'),
  ),
  createScenario('matrix-detail', MATRIX_DETAIL),
  createScenario(
    'matrix-detail-filtered',
    MATRIX_DETAIL,
    createClickStep(/^Improbable, Minor/, 'radio'),
    createScrollStep(END_OFFSET_PX),
  ),
  createScenario(
    'matrix-detail-intolerable',
    createRoute('RiskAssessmentDetail', 'matrix-intolerable'),
  ),

  createScenario('wizard-1-blocked', createRoute('SoraWizard', 'new'), ...createContinueSteps(1)),
  createScenario('wizard-2', WIZARD, ...createContinueSteps(1)),
  createScenario(
    'wizard-2-result',
    WIZARD,
    ...createContinueSteps(1),
    createScrollStep(END_OFFSET_PX),
  ),
  createScenario(
    'wizard-3-conflict',
    WIZARD,
    ...createContinueSteps(2),
    createClickStep(/^Most are indoors/, 'radio'),
    createClickStep(/^About 99 % fewer/, 'radio'),
    createScrollStep(250),
  ),
  createScenario('wizard-2-measurements', WIZARD, ...createContinueSteps(1), createScrollStep(600)),
  createScenario('wizard-4', WIZARD, ...createContinueSteps(3)),
  createScenario('wizard-5', WIZARD, ...createContinueSteps(4)),
  createScenario(
    'wizard-5-result',
    WIZARD,
    ...createContinueSteps(4),
    createScrollStep(END_OFFSET_PX),
  ),
  createScenario('wizard-6', WIZARD, ...createContinueSteps(5)),
  createScenario(
    'wizard-6-claim',
    CERTIFIED_WIZARD,
    ...createContinueSteps(5),
    createClickStep('Yes, I claim ARC-b', 'radio'),
  ),
  createScenario('wizard-7', WIZARD, ...createContinueSteps(6)),
  createScenario(
    'wizard-7-objectives',
    WIZARD,
    ...createContinueSteps(6),
    createClickStep(/^Safety objectives/),
  ),
  createScenario('wizard-7-outside', CERTIFIED_WIZARD, ...createContinueSteps(6)),
  createScenario('wizard-8', DRAFT_WIZARD),
  createScenario('wizard-8-end', DRAFT_WIZARD, createScrollStep(END_OFFSET_PX)),

  createScenario('sora-detail', SORA_DETAIL),
  createScenario('sora-detail-objectives', SORA_DETAIL, createScrollStep(750)),
  createScenario('sora-detail-outside', createRoute('RiskAssessmentDetail', 'sora-certified')),
];

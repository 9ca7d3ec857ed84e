import type { RiskRoutes } from '../../navigation/risk.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { AssessmentDetailScreen } from './AssessmentDetailScreen';
import { AssessmentListScreen } from './AssessmentListScreen';
import { AttachAssessmentScreen } from './AttachAssessmentScreen';
import { CommonHazardsScreen } from './matrix/CommonHazardsScreen';
import { HazardFormScreen } from './matrix/HazardFormScreen';
import { MatrixEditorScreen } from './matrix/MatrixEditorScreen';
import { SoraWizardScreen } from './sora/SoraWizardScreen';

export const riskScreens: ScreenTable<RiskRoutes> = {
  RiskAssessments: { component: AssessmentListScreen },
  RiskAssessmentDetail: { component: AssessmentDetailScreen },
  AttachAssessment: { component: AttachAssessmentScreen },
  MatrixEditor: { component: MatrixEditorScreen },
  HazardForm: { component: HazardFormScreen },
  CommonHazards: { component: CommonHazardsScreen },
  SoraWizard: { component: SoraWizardScreen },
};

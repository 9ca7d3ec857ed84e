import { Button, IconButton, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { DisclaimerBanner } from '../../../components/DisclaimerBanner';
import { Screen } from '../../../components/Screen';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import type { ScreenProps } from '../../../navigation/routes';
import { riskStrings } from '../risk.strings';
import { BlockedStepNotice } from './components/BlockedStepNotice';
import { StepContent } from './components/StepContent';
import { StepProgress } from './components/StepProgress';
import { SORA_STEPS } from './sora-steps.rules';
import { soraWizardStrings } from './sora-wizard.strings';
import { useSoraWizard } from './useSoraWizard';
import { useWizardExit } from './useWizardExit';

function SoraWizardContent({ assessmentId }: { assessmentId: string }): ReactNode {
  const t = useStrings(soraWizardStrings);
  const tCommon = useStrings(commonStrings);
  const tRisk = useStrings(riskStrings);
  const wizard = useSoraWizard(assessmentId);
  const closeWizard = useWizardExit(wizard);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { step, stepIndex, evaluation } = wizard;

  function getHeading(): string {
    if (step !== 'sail') return t(`step.${step}`);
    const { sail } = evaluation;
    return sail ? t('step.sail', { sail }) : tRisk('outsideSpecificCategory');
  }

  function getButtonLabel(): string {
    if (step === 'residual_arc') return t('seeResult');
    if (step === 'sail') return t('seeSummary');
    return step === 'summary' ? wizard.submitLabel : tCommon('continue');
  }

  return (
    <Screen
      title={tRisk('kind.sora')}
      actions={<IconButton icon="close" label={tCommon('close')} onPress={closeWizard} />}
      header={<StepProgress stepIndex={stepIndex} />}
      scrollKey={step}
      footer={
        <>
          {!isKeyboardVisible && (
            <Stack gap="none">
              <BlockedStepNotice issues={wizard.visibleIssues} />
              <DisclaimerBanner variant="note" />
            </Stack>
          )}
          <Button label={getButtonLabel()} onPress={wizard.completeStep} />
        </>
      }
    >
      <Stack gap="none">
        <Text variant="caption" color="tertiary" aria-live="polite">
          {t('stepCounter', { step: stepIndex + 1, total: SORA_STEPS.length })}
        </Text>
        <Text role="heading" variant="title">
          {getHeading()}
        </Text>
      </Stack>
      <StepContent wizard={wizard} />
    </Screen>
  );
}

export function SoraWizardScreen({ route }: ScreenProps<'SoraWizard'>): ReactNode {
  const { assessmentId } = route.params;
  return <SoraWizardContent key={assessmentId} assessmentId={assessmentId} />;
}

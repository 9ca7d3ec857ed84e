import { Button, Callout, SectionHeader, Stack, Text, TextField } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../../i18n/useLocale';
import { riskStrings } from '../../risk.strings';
import { describeAdjacentArea } from '../sora-results.presenter';
import { listStepFields } from '../sora-steps.rules';
import { soraWizardStrings } from '../sora-wizard.strings';
import { SoraOverview } from '../SoraOverview';
import type { SoraWizard } from '../useSoraWizard';
import { DroneSuggestions } from './DroneSuggestions';
import { CautionCallouts } from './SoraCallouts';
import { StepQuestions } from './StepQuestions';
import { StepResult } from './StepResult';
import { TermLinks } from './TermLinks';

function ContainmentQuestions({ wizard }: { wizard: SoraWizard }): ReactNode {
  const t = useStrings(soraWizardStrings);
  const formatter = useFormatter();
  const { maxSpeedMs } = wizard.evaluation.answers;
  if (maxSpeedMs === null || listStepFields('summary', wizard.evaluation).length === 0) return null;
  return (
    <>
      <Stack gap="xxs">
        <SectionHeader title={t('adjacentArea')} />
        <Text variant="caption" color="tertiary">
          {`${describeAdjacentArea(maxSpeedMs, formatter)} ${t('adjacentAreaPurpose')}`}
        </Text>
      </Stack>
      <StepQuestions wizard={wizard} />
    </>
  );
}

export function StepContent({ wizard }: { wizard: SoraWizard }): ReactNode {
  const t = useStrings(riskStrings);
  const tWizard = useStrings(soraWizardStrings);
  const { step, evaluation, visibleIssues } = wizard;
  const isResultStep = step === 'final_grc' || step === 'sail';

  if (step === 'summary') {
    return (
      <SoraOverview evaluation={evaluation} onEditStep={wizard.goToStep}>
        <ContainmentQuestions wizard={wizard} />
      </SoraOverview>
    );
  }
  return (
    <>
      {step === 'operation' && wizard.isCopy && (
        <Callout tone="brand" message={t('editCreatesCopy')} />
      )}
      {step === 'operation' && (
        <TextField
          label={t('name')}
          placeholder={t('namePlaceholder')}
          value={wizard.name}
          error={visibleIssues.find((issue) => issue.field === 'name')?.message}
          onChangeText={wizard.changeName}
        />
      )}
      {step === 'intrinsic_grc' && <DroneSuggestions onSelect={wizard.changeValues} />}
      <StepQuestions wizard={wizard} />
      <StepResult step={step} evaluation={evaluation} />
      {isResultStep && evaluation.outcome === 'certified_category' && (
        <Button
          variant="tint"
          label={tWizard('reviewMitigations')}
          onPress={() => wizard.goToStep('mitigations')}
        />
      )}
      <CautionCallouts step={step} evaluation={evaluation} />
      <TermLinks step={step} />
    </>
  );
}

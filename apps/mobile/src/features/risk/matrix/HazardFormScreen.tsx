import { zodResolver } from '@hookform/resolvers/zod';
import { Button, IconButton, useConfirm } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { FormTextField } from '../../../components/FormFields';
import { Screen } from '../../../components/Screen';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { commonStrings } from '../../../i18n/common.strings';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { ScreenProps } from '../../../navigation/routes';
import { RatingField } from './components/RatingField';
import type { Hazard } from './hazard.schema';
import { createHazardFormSchema, toHazardFormValues } from './hazard-form.rules';
import { type RiskStage, upsertHazard } from './matrix.rules';
import { matrixStrings } from './matrix.strings';
import { useMatrixDraft } from './useMatrixDraft';

export function HazardFormScreen({ route }: ScreenProps<'HazardForm'>): ReactNode {
  const { assessmentId, hazardId } = route.params;
  const t = useStrings(matrixStrings);
  const tCommon = useStrings(commonStrings);
  const confirm = useConfirm();
  const { draft, updateDraft } = useMatrixDraft(assessmentId);
  const [initialHazard] = useState(() => draft.hazards.find(({ id }) => id === hazardId));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createHazardFormSchema(useFormatter())),
    defaultValues: toHazardFormValues(initialHazard),
  });
  const hasMitigation = useWatch({ control, name: 'mitigation' }).trim() !== '';
  const leaveScreen = useDiscardGuard(formState.isDirty);

  async function storeHazards(hazards: Hazard[]): Promise<void> {
    if (await updateDraft({ hazards })) leaveScreen();
  }

  const submitHazard = handleSubmit((content) =>
    storeHazards(upsertHazard(draft.hazards, { ...content, id: hazardId })),
  );

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('removeHazardTitle'),
      message: t('removeHazardMessage'),
      confirmLabel: tCommon('remove'),
      isDestructive: true,
    });
    if (isConfirmed) await storeHazards(draft.hazards.filter(({ id }) => id !== hazardId));
  }

  function renderRatingField(stage: RiskStage): ReactNode {
    return (
      <Controller
        control={control}
        name={stage}
        render={({ field, fieldState }) => (
          <RatingField
            stage={stage}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <Screen
      title={t(initialHazard ? 'editHazard' : 'newHazard')}
      actions={
        initialHazard && (
          <IconButton icon="trash-can-outline" label={t('removeHazard')} onPress={confirmRemoval} />
        )
      }
      footer={<Button label={t('saveHazard')} onPress={submitHazard} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('hazard')}
        placeholder={t('hazardPlaceholder')}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {renderRatingField('initial')}
      <FormTextField
        control={control}
        name="mitigation"
        label={t('mitigation')}
        placeholder={t('mitigationPlaceholder')}
        hint={hasMitigation ? undefined : t('mitigationHint')}
        multiline
      />
      {hasMitigation && renderRatingField('residual')}
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { ChipGroup, Field } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../../components/FormFields';
import { FormSheet } from '../../../components/FormSheet';
import { useSaveAction } from '../../../components/useSaveAction';
import { createFieldSchemas } from '../../../i18n/field.schema';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDependencies } from '../../../platform/useDependencies';
import { useCollection } from '../../../storage/useDatabase';
import {
  CHECKLIST_PHASES,
  type ChecklistPhase,
  checklistTemplateCollection,
  MAX_NAME_LENGTH,
} from '../checklist.schema';
import { checklistStrings } from '../checklists.strings';

export function NewTemplateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useStrings(checklistStrings);
  const navigation = useAppNavigation();
  const templates = useCollection(checklistTemplateCollection);
  const save = useSaveAction();
  const fields = createFieldSchemas(useFormatter());
  const [templateId] = useState(useDependencies().createId);
  const [phase, setPhase] = useState<ChecklistPhase>('pre');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: fields.requiredText(MAX_NAME_LENGTH) })),
    defaultValues: { name: '' },
  });

  const createTemplate = handleSubmit(async ({ name }) => {
    if (!(await save(() => templates.save({ id: templateId, name, phase, items: [] })))) return;
    onClose();
    navigation.navigate('ChecklistEditor', { templateId });
  });

  return (
    <FormSheet
      title={t('newChecklist')}
      submitLabel={t('create')}
      hasUnsavedInput={formState.isDirty}
      onSubmit={createTemplate}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        autoFocus
      />
      <Field label={t('phase')}>
        <ChipGroup
          label={t('phase')}
          options={CHECKLIST_PHASES.map((value) => ({ value, label: t(value) }))}
          value={phase}
          onChange={setPhase}
        />
      </Field>
    </FormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { Button, SwitchRow } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../../components/FormFields';
import { FormSheet } from '../../../components/FormSheet';
import { useConfirmDeletion } from '../../../components/useConfirmDeletion';
import { commonStrings } from '../../../i18n/common.strings';
import { createFieldSchemas } from '../../../i18n/field.schema';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { removeItem, upsertItem } from '../checklist-template.rules';
import { type ChecklistItem, MAX_ITEM_TEXT_LENGTH } from '../checklist.schema';
import { checklistStrings } from '../checklists.strings';

interface ItemSheetProps {
  items: readonly ChecklistItem[];
  /** An id that is not in `items` adds an item. */
  itemId: string;
  onSave: (items: ChecklistItem[]) => Promise<boolean>;
  onClose: () => void;
}

export function ItemSheet({ items, itemId, onSave, onClose }: ItemSheetProps): ReactNode {
  const t = useStrings(checklistStrings);
  const tCommon = useStrings(commonStrings);
  const confirmDeletion = useConfirmDeletion();
  const fields = createFieldSchemas(useFormatter());
  const [initialItem] = useState(() => items.find(({ id }) => id === itemId));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ text: fields.requiredText(MAX_ITEM_TEXT_LENGTH), required: z.boolean() }),
    ),
    defaultValues: { text: initialItem?.text ?? '', required: initialItem?.required ?? true },
  });

  const saveItem = handleSubmit(async (values) => {
    if (await onSave(upsertItem(items, { id: itemId, ...values }))) onClose();
  });

  async function deleteItem({ text }: ChecklistItem): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('deleteItemTitle'),
      message: text,
    });
    if (isConfirmed && (await onSave(removeItem(items, itemId)))) onClose();
  }

  return (
    <FormSheet
      title={t(initialItem ? 'editItem' : 'newItem')}
      submitLabel={tCommon('save')}
      hasUnsavedInput={formState.isDirty}
      onSubmit={saveItem}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('itemText')}
        autoFocus={!initialItem}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="required"
        render={({ field }) => (
          <SwitchRow
            label={t('required')}
            description={t('requiredHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {initialItem && (
        <Button
          variant="dangerTint"
          label={t('deleteItem')}
          onPress={() => deleteItem(initialItem)}
        />
      )}
    </FormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { commonStrings } from '../i18n/common.strings';
import { createFieldSchemas } from '../i18n/field.schema';
import { useFormatter, useStrings } from '../i18n/useLocale';
import { FormTextField } from './FormFields';
import { FormSheet } from './FormSheet';

interface TextPromptProps {
  title: string;
  label: string;
  initialValue?: string;
  maxLength: number;
  /** Receives trimmed, non-empty text. The sheet closes when it resolves to true. */
  onSubmit: (text: string) => Promise<boolean>;
  onClose: () => void;
}

/** Asks for one line of required text, such as a name. */
export function TextPromptSheet({
  isOpen,
  ...promptProps
}: TextPromptProps & { isOpen: boolean }): ReactNode {
  return isOpen ? <TextPrompt {...promptProps} /> : null;
}

function TextPrompt({
  title,
  label,
  initialValue = '',
  maxLength,
  onSubmit,
  onClose,
}: TextPromptProps): ReactNode {
  const t = useStrings(commonStrings);
  const fields = createFieldSchemas(useFormatter());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ text: fields.requiredText(maxLength) })),
    defaultValues: { text: initialValue },
  });
  const submitText = handleSubmit(async ({ text }) => {
    if (await onSubmit(text)) onClose();
  });

  return (
    <FormSheet
      title={title}
      submitLabel={t('save')}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitText}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={label}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitText()}
      />
    </FormSheet>
  );
}

import { Chip, ChipRow, Stack } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../../components/FormFields';
import { useStrings } from '../../../i18n/useLocale';
import type { TextFieldName } from '../agro-draft.rules';
import { agroFormStrings } from '../agro-form.strings';
import { filterSuggestions, type Suggestion } from '../suggestion.rules';
import type { AgroForm } from '../useAgroForm';

interface SuggestionFieldProps<T extends Suggestion> {
  form: AgroForm;
  name: TextFieldName;
  label: string;
  suggestions: readonly T[];
  /** Fills the fields that belong to the selected name. */
  onSelect?: (suggestion: T) => void;
}

export function SuggestionField<T extends Suggestion>({
  form,
  name,
  label,
  suggestions,
  onSelect,
}: SuggestionFieldProps<T>): ReactNode {
  const t = useStrings(agroFormStrings);
  const matches = filterSuggestions(suggestions, useWatch({ control: form.control, name }));

  function selectSuggestion(suggestion: T): void {
    form.setValue(name, suggestion.name, { shouldValidate: true });
    onSelect?.(suggestion);
  }

  return (
    <Stack gap="sm">
      <FormTextField control={form.control} name={name} label={label} autoCorrect={false} />
      {matches.length > 0 && (
        <ChipRow>
          {matches.map((suggestion) => (
            <Chip
              key={suggestion.name}
              icon="history"
              label={suggestion.name}
              aria-label={t('useSuggestion', { name: suggestion.name })}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}

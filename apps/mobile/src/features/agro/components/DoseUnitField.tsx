import { ChipGroup, Field } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useStrings } from '../../../i18n/useLocale';
import { QUANTITY_UNITS } from '../agro-report.schema';
import { agroStrings } from '../agro.strings';
import type { AgroForm } from '../useAgroForm';

const UNIT_OPTIONS = QUANTITY_UNITS.map((unit) => ({ value: unit, label: `${unit}/ha` }));

interface DoseUnitFieldProps {
  form: AgroForm;
  name: 'unit' | `additionalProducts.${number}.unit`;
}

export function DoseUnitField({ form, name }: DoseUnitFieldProps): ReactNode {
  const label = useStrings(agroStrings)('doseUnit');
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <Field label={label}>
      <ChipGroup label={label} options={UNIT_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}

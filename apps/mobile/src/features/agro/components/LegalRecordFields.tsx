import { Icon, ListCard, ListRow, spacing, Stack } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { get, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormNumberField, FormTextField } from '../../../components/FormFields';
import { useStrings } from '../../../i18n/useLocale';
import { flightStrings } from '../../flights/flights.strings';
import { listLegalFieldNames } from '../agro-draft.rules';
import type { AgroDraft } from '../agro-draft.schema';
import { agroFormStrings } from '../agro-form.strings';
import { agroStrings } from '../agro.strings';
import type { AgroForm } from '../useAgroForm';

function countLegalFields(draft: AgroDraft): { filledCount: number; totalCount: number } {
  const texts: string[] = listLegalFieldNames(draft).map((name) => get(draft, name));
  return { filledCount: texts.filter((text) => text.trim()).length, totalCount: texts.length };
}

function LegalFieldList({ form: { control } }: { form: AgroForm }): ReactNode {
  const t = useStrings(agroStrings);
  const tForm = useStrings(agroFormStrings);
  const tFlight = useStrings(flightStrings);
  const [product, additionalProducts, plots] = useWatch({
    control,
    name: ['product', 'additionalProducts', 'plots'],
  });
  const codeProps = { control, autoCapitalize: 'characters', autoCorrect: false } as const;

  function getProductLabel(productName: string, index: number): string {
    if (additionalProducts.length === 0) return t('authorizationNumber');
    const name = productName || tForm('productNumber', { number: index + 1 });
    return tForm('fieldOfItem', { field: t('authorizationNumber'), name });
  }

  function getPlotLabel(plotName: string, index: number): string {
    if (plots.length === 1) return t('plotReference');
    const name = plotName || tForm('plotNumber', { number: index + 1 });
    return tForm('fieldOfItem', { field: t('plotReference'), name });
  }

  return (
    <Stack style={styles.fields}>
      <FormTextField
        {...codeProps}
        name="productAuthorizationNumber"
        label={getProductLabel(product, 0)}
      />
      {additionalProducts.map(({ name }, index) => (
        <FormTextField
          {...codeProps}
          key={index}
          name={`additionalProducts.${index}.authorizationNumber`}
          label={getProductLabel(name, index + 1)}
        />
      ))}
      {plots.map(({ name }, index) => (
        <FormTextField
          {...codeProps}
          key={index}
          name={`plots.${index}.reference`}
          label={getPlotLabel(name, index)}
          hint={index === 0 ? tForm('plotReferenceHint') : undefined}
        />
      ))}
      <FormTextField
        {...codeProps}
        name="eppoCode"
        label={t('eppoCode')}
        hint={tForm('eppoCodeHint')}
      />
      <FormNumberField
        control={control}
        name="bbchStage"
        label={t('bbchStage')}
        hint={tForm('bbchStageHint')}
        isInteger
      />
      <FormTextField control={control} name="targetPest" label={t('targetPest')} />
      <FormNumberField
        control={control}
        name="sprayVolumeLHa"
        label={t('sprayVolume')}
        hint={tForm('sprayVolumeHint')}
        unit="L/ha"
      />
      <FormTextField {...codeProps} name="applicatorLicence" label={t('applicatorLicence')} />
      <FormTextField {...codeProps} name="permitNumber" label={t('permitNumber')} />
      <FormTextField
        control={control}
        name="remarks"
        label={tFlight('remarks')}
        hint={tForm('remarksHint')}
        multiline
      />
    </Stack>
  );
}

interface LegalRecordFieldsProps {
  form: AgroForm;
  isOpen: boolean;
  onToggle: (isOpen: boolean) => void;
}

export function LegalRecordFields({ form, isOpen, onToggle }: LegalRecordFieldsProps): ReactNode {
  const t = useStrings(agroStrings);
  const tForm = useStrings(agroFormStrings);
  const counts = useWatch({ control: form.control, compute: countLegalFields });
  return (
    <ListCard>
      <ListRow
        icon="scale-balance"
        title={t('legalRecord')}
        subtitle={tForm('legalProgress', counts)}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="tertiary" />}
        onPress={() => onToggle(!isOpen)}
      />
      {isOpen && <LegalFieldList form={form} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({ fields: { paddingVertical: spacing.md } });

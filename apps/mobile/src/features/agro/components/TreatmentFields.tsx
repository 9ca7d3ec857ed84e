import { Button, Row, SectionHeader, useConfirm } from '@hoverbook/ui';
import { type ReactNode, useMemo } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { FormNumberField } from '../../../components/FormFields';
import { commonStrings } from '../../../i18n/common.strings';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import {
  EMPTY_PLOT,
  EMPTY_PRODUCT,
  MAX_ADDITIONAL_PRODUCT_COUNT,
  MAX_PLOT_COUNT,
  type TextFieldName,
} from '../agro-draft.rules';
import { agroFormStrings } from '../agro-form.strings';
import type { Plot } from '../agro-report.schema';
import { agroStrings } from '../agro.strings';
import type { ReportHistory } from '../suggestion.rules';
import type { AgroForm } from '../useAgroForm';
import { DoseUnitField } from './DoseUnitField';
import { FieldCard, FieldCardTitle } from './FieldCard';
import { SuggestionField } from './SuggestionField';

interface TreatmentFieldsProps {
  form: AgroForm;
  history: ReportHistory;
  /** A suggestion filled a legal field, which must not reach the record unseen. */
  onLegalFieldFilled: () => void;
}

export function TreatmentFields({
  form,
  history,
  onLegalFieldFilled,
}: TreatmentFieldsProps): ReactNode {
  const t = useStrings(agroStrings);
  const tForm = useStrings(agroFormStrings);
  const formatter = useFormatter();
  const tCommon = useStrings(commonStrings);
  const confirm = useConfirm();
  const { control, getValues, setValue } = form;
  const plots = useFieldArray({ control, name: 'plots' });
  const products = useFieldArray({ control, name: 'additionalProducts' });
  const [grower, firstProduct, unit] = useWatch({ control, name: ['grower', 'product', 'unit'] });
  const plotNames = useWatch({ control, compute: (draft) => draft.plots.map(({ name }) => name) });
  const productUnits = useWatch({
    control,
    compute: (draft) => draft.additionalProducts.map((product) => product.unit),
  });
  const growerPlots = useMemo(() => history.listPlots(grower), [history, grower]);
  const plotSuggestions = growerPlots.filter((plot) => !plotNames.includes(plot.name));

  function fillLegalField(name: TextFieldName, text: string): void {
    setValue(name, text, { shouldValidate: true });
    if (text) onLegalFieldFilled();
  }

  /** The dose is not copied, because the earlier one may be that of another product. */
  function fillPlot(index: number, plot: Plot): void {
    setValue(`plots.${index}.ha`, formatter.formatNumberInput(plot.ha), { shouldValidate: true });
    fillLegalField(`plots.${index}.reference`, plot.reference);
  }

  function addPlot(): void {
    plots.append({ ...EMPTY_PLOT, dosePerHa: getValues('plots').at(-1)?.dosePerHa ?? '' });
  }

  function confirmRemoval(name: string): Promise<boolean> {
    const title = tForm('removeTitle', { name });
    return confirm({ title, confirmLabel: tCommon('remove'), isDestructive: true });
  }

  async function removePlot(index: number): Promise<void> {
    const { name, ha } = getValues(`plots.${index}`);
    const title = name || tForm('plotNumber', { number: index + 1 });
    if (!(name || ha) || (await confirmRemoval(title))) plots.remove(index);
  }

  async function removeProduct(index: number): Promise<void> {
    const { name, dosePerHa } = getValues(`additionalProducts.${index}`);
    const title = name || tForm('productNumber', { number: index + 2 });
    if (!(name || dosePerHa) || (await confirmRemoval(title))) products.remove(index);
  }

  return (
    <>
      <FieldCard>
        <SuggestionField
          form={form}
          name="grower"
          label={t('grower')}
          suggestions={history.growers}
        />
        <SuggestionField
          form={form}
          name="crop"
          label={t('crop')}
          suggestions={history.crops}
          onSelect={(crop) => fillLegalField('eppoCode', crop.eppoCode)}
        />
        <SuggestionField
          form={form}
          name="product"
          label={t('product')}
          suggestions={history.products}
          onSelect={(product) => {
            setValue('unit', product.unit);
            fillLegalField('productAuthorizationNumber', product.authorizationNumber);
          }}
        />
        <DoseUnitField form={form} name="unit" />
      </FieldCard>

      <SectionHeader title={t('plots')} size="small" />
      {plots.fields.map(({ id }, index) => (
        <FieldCard key={id}>
          {plots.fields.length > 1 && (
            <FieldCardTitle
              title={tForm('plotNumber', { number: index + 1 })}
              removeLabel={tForm('removePlot', { number: index + 1 })}
              onRemove={() => void removePlot(index)}
            />
          )}
          <SuggestionField
            form={form}
            name={`plots.${index}.name`}
            label={tForm('plotName')}
            suggestions={plotSuggestions}
            onSelect={(plot) => fillPlot(index, plot)}
          />
          <Row align="flex-start" gap="md">
            <FormNumberField
              control={control}
              name={`plots.${index}.ha`}
              label={t('area')}
              unit="ha"
              fill
            />
            <FormNumberField
              control={control}
              name={`plots.${index}.dosePerHa`}
              label={t('dose')}
              hint={products.fields.length > 0 ? firstProduct : undefined}
              unit={`${unit}/ha`}
              fill
            />
          </Row>
        </FieldCard>
      ))}

      <Row wrap>
        <Button
          variant="tint"
          size="small"
          icon="plus"
          label={tForm('addPlot')}
          isDisabled={plots.fields.length >= MAX_PLOT_COUNT}
          onPress={addPlot}
        />
        <Button
          variant="tint"
          size="small"
          icon="plus"
          label={tForm('addProduct')}
          isDisabled={products.fields.length >= MAX_ADDITIONAL_PRODUCT_COUNT}
          onPress={() => products.append(EMPTY_PRODUCT)}
        />
      </Row>

      {products.fields.map(({ id }, index) => (
        <FieldCard key={id}>
          <FieldCardTitle
            title={tForm('productNumber', { number: index + 2 })}
            removeLabel={tForm('removeProduct', { number: index + 2 })}
            onRemove={() => void removeProduct(index)}
          />
          <SuggestionField
            form={form}
            name={`additionalProducts.${index}.name`}
            label={tForm('productName')}
            suggestions={history.products}
            onSelect={(product) => {
              setValue(`additionalProducts.${index}.unit`, product.unit);
              fillLegalField(
                `additionalProducts.${index}.authorizationNumber`,
                product.authorizationNumber,
              );
            }}
          />
          <FormNumberField
            control={control}
            name={`additionalProducts.${index}.dosePerHa`}
            label={tForm('productDose')}
            unit={`${productUnits[index] ?? EMPTY_PRODUCT.unit}/ha`}
          />
          <DoseUnitField form={form} name={`additionalProducts.${index}.unit`} />
        </FieldCard>
      ))}
    </>
  );
}

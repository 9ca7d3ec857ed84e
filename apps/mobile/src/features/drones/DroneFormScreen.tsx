import {
  Button,
  Callout,
  ChipGroup,
  Field,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  Sheet,
  SwitchRow,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { FormNumberField, FormTextField } from '../../components/FormFields';
import { Screen } from '../../components/Screen';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../storage/useDatabase';
import { PresetList } from './components/PresetList';
import { CLASS_MARKS, droneCollection } from './drone.schema';
import { droneStrings } from './drones.strings';
import { useDroneForm } from './useDroneForm';

export function DroneFormScreen({ route }: ScreenProps<'DroneForm'>): ReactNode {
  const t = useStrings(droneStrings);
  const { speed, temperature } = useFormatter();
  const drone = useRecord(droneCollection, route.params?.droneId);
  const { control, appliedPreset, applyPreset, submitForm } = useDroneForm(drone, route.params);
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const windFieldProps = { control, unit: speed.symbol, fill: true };
  const temperatureFieldProps = { control, unit: temperature.symbol, fill: true, isSigned: true };

  return (
    <Screen
      title={t(drone ? 'editDrone' : 'addDrone')}
      footer={<Button label={t('saveDrone')} onPress={submitForm} />}
    >
      <ListCard>
        <ListRow
          icon="magnify"
          tone="brand"
          title={t('choosePreset')}
          subtitle={appliedPreset?.model ?? t('choosePresetHint')}
          onPress={() => setIsPresetSheetOpen(true)}
        />
      </ListCard>
      {appliedPreset && <Callout icon="book-open-variant" message={t('checkManual')} />}
      <FormTextField control={control} name="name" label={t('name')} autoCorrect={false} />
      <FormTextField control={control} name="model" label={t('model')} autoCorrect={false} />
      <FormNumberField control={control} name="weightG" label={t('weight')} unit="g" isInteger />

      <SectionHeader title={t('limits')} />
      <Row align="flex-start" gap="md">
        <FormNumberField {...windFieldProps} name="maxWindKmh" label={t('maxWind')} />
        <FormNumberField {...windFieldProps} name="maxGustKmh" label={t('maxGust')} />
      </Row>
      <Row align="flex-start" gap="md">
        <FormNumberField {...temperatureFieldProps} name="minTempC" label={t('minTemp')} />
        <FormNumberField {...temperatureFieldProps} name="maxTempC" label={t('maxTemp')} />
      </Row>
      <ListCard>
        <Controller
          control={control}
          name="rainOk"
          render={({ field }) => (
            <SwitchRow
              label={t('rainOk')}
              description={t('rainOkHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListCard>

      <SectionHeader title={t('identification')} />
      <FormTextField
        control={control}
        name="serialNumber"
        label={t('serialNumber')}
        hint={t('serialNumberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field label={t('classMark')}>
        <Controller
          control={control}
          name="classMark"
          render={({ field }) => (
            <ChipGroup
              label={t('classMark')}
              options={[null, ...CLASS_MARKS].map((value) => ({
                value,
                label: value ?? t('noClassMark'),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>

      <Sheet
        isOpen={isPresetSheetOpen}
        onClose={() => setIsPresetSheetOpen(false)}
        title={t('choosePreset')}
        body="fixed"
      >
        <PresetList
          onSelect={(preset) => {
            setIsPresetSheetOpen(false);
            applyPreset(preset);
          }}
        />
      </Sheet>
    </Screen>
  );
}

import { SPEED_CONVERTERS, TEMPERATURE_CONVERTERS } from '@hoverbook/core/units';
import {
  Button,
  Card,
  ListRow,
  NumberField,
  type NumberFieldProps,
  OptionsSheet,
  Row,
  SectionHeader,
  SelectField,
  Text,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useRecord } from '../../../storage/useDatabase';
import { flightCollection } from '../../flights/flight.schema';
import { toConditionValues } from '../agro-draft.rules';
import type { AgroFormParser } from '../agro-form.schema';
import { agroFormStrings } from '../agro-form.strings';
import type { ConditionName, SprayConditions } from '../agro-report.schema';
import { describeConditionSource, formatDeltaT } from '../spray-conditions.presenter';
import { calculateDeltaTC, getForecastConditions } from '../spray-conditions.rules';
import { sprayConditionStrings } from '../spray-conditions.strings';
import type { AgroForm } from '../useAgroForm';
import { DriftCallouts } from './DriftCallouts';

const COMPASS_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

const FIELD_NAME_BY_CONDITION = {
  windKmh: 'wind',
  windDirectionDeg: 'windDirectionDeg',
  tempC: 'temperature',
  humidityPct: 'humidityPct',
} as const;

function markAsMeasured(form: AgroForm, conditionName: ConditionName): void {
  const names = form.getValues('forecastConditionNames').filter((name) => name !== conditionName);
  form.setValue('forecastConditionNames', names);
}

interface MeasurementFieldProps extends Pick<NumberFieldProps, 'unit' | 'isSigned' | 'isInteger'> {
  form: AgroForm;
  conditions: SprayConditions;
  name: Exclude<ConditionName, 'windDirectionDeg'>;
}

function MeasurementField({
  form,
  conditions,
  name,
  ...fieldProps
}: MeasurementFieldProps): ReactNode {
  const t = useStrings(sprayConditionStrings);
  const formatter = useFormatter();
  const { field, fieldState } = useController({
    control: form.control,
    name: FIELD_NAME_BY_CONDITION[name],
  });
  const { ref, value, onChange, onBlur } = field;
  return (
    <View style={name === 'humidityPct' ? styles.narrowField : styles.wideField}>
      <NumberField
        {...fieldProps}
        ref={ref}
        label={t(name)}
        hint={describeConditionSource(conditions, name, formatter)}
        error={fieldState.error?.message}
        value={value}
        onChangeText={(text) => {
          markAsMeasured(form, name);
          onChange(text);
        }}
        onBlur={onBlur}
      />
    </View>
  );
}

function WindDirectionField({
  form,
  conditions,
}: Pick<MeasurementFieldProps, 'form' | 'conditions'>): ReactNode {
  const t = useStrings(sprayConditionStrings);
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const compassOptions = COMPASS_BEARINGS_DEG.map((value) => ({
    value,
    label: formatter.formatCompassPoint(value),
  }));
  const compassPoint = formatter.formatCompassPoint(conditions.windDirectionDeg);
  const selectedOption = compassOptions.find((option) => option.label === compassPoint);

  return (
    <>
      <SelectField
        label={t('windDirectionDeg')}
        hint={describeConditionSource(conditions, 'windDirectionDeg', formatter)}
        value={selectedOption?.label ?? null}
        onPress={() => setIsSheetOpen(true)}
        fill
      />
      <OptionsSheet<number | null>
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('windDirectionDeg')}
        options={[...compassOptions, { value: null, label: t('source.unknown') }]}
        value={selectedOption?.value ?? null}
        onChange={(bearingDeg) => {
          markAsMeasured(form, 'windDirectionDeg');
          form.setValue('windDirectionDeg', bearingDeg);
        }}
      />
    </>
  );
}

interface ConditionFieldsProps {
  form: AgroForm;
  parser: AgroFormParser;
}

export function ConditionFields({ form, parser }: ConditionFieldsProps): ReactNode {
  const t = useStrings(sprayConditionStrings);
  const tForm = useStrings(agroFormStrings);
  const formatter = useFormatter();
  const { flightId, windUnit, temperatureUnit } = form.getValues();
  const conditions = useWatch({ control: form.control, compute: parser.parseConditions });
  const flight = useRecord(flightCollection, flightId);
  const forecast = getForecastConditions(flight?.weatherSnapshot ?? null);
  const hasForecast = forecast.forecastConditionNames.length > 0;
  const replacedNames = forecast.forecastConditionNames.filter(
    (name) => !conditions.forecastConditionNames.includes(name),
  );

  function restoreForecast(): void {
    const values = toConditionValues(forecast, { windUnit, temperatureUnit }, formatter);
    for (const name of replacedNames) {
      const fieldName = FIELD_NAME_BY_CONDITION[name];
      form.setValue(fieldName, values[fieldName], { shouldValidate: true });
    }
    form.setValue('forecastConditionNames', [
      ...conditions.forecastConditionNames,
      ...replacedNames,
    ]);
  }

  const binding = { form, conditions };
  return (
    <>
      <SectionHeader title={t('conditions')} size="small" />
      <Card>
        <Text variant="caption" color="secondary">
          {tForm(hasForecast ? 'conditionsHint' : 'conditionsMissingHint')}
        </Text>
        <Row align="flex-start" gap="md">
          <MeasurementField {...binding} name="windKmh" unit={SPEED_CONVERTERS[windUnit].symbol} />
          <WindDirectionField {...binding} />
        </Row>
        <Row align="flex-start" gap="md">
          <MeasurementField
            {...binding}
            name="tempC"
            unit={TEMPERATURE_CONVERTERS[temperatureUnit].symbol}
            isSigned
          />
          <MeasurementField {...binding} name="humidityPct" unit="%" isInteger />
        </Row>
        {replacedNames.length > 0 && (
          <Button
            variant="tint"
            size="small"
            icon="restore"
            label={tForm('restoreForecast')}
            onPress={restoreForecast}
          />
        )}
        <ListRow
          title={t('deltaT')}
          subtitle={t('deltaTHint')}
          value={formatDeltaT(calculateDeltaTC(conditions), formatter)}
        />
        <DriftCallouts conditions={conditions} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ wideField: { flex: 1.3 }, narrowField: { flex: 1 } });

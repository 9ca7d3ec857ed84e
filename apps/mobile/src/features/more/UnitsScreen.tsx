import {
  DISTANCE_UNITS,
  SPEED_CONVERTERS,
  TEMPERATURE_CONVERTERS,
  TEMPERATURE_UNITS,
  WIND_UNITS,
} from '@hoverbook/core/units';
import { Card, ChipGroup, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useSettings } from '../settings/settings.store';
import { moreStrings } from './more.strings';
import { useUpdateSettings } from './useUpdateSettings';

const EXAMPLE_WIND_KMH = 18;
const EXAMPLE_TEMP_C = 20;

interface UnitCardProps<Unit extends string> {
  label: string;
  units: readonly Unit[];
  value: Unit;
  getUnitLabel: (unit: Unit) => string;
  onChange: (unit: Unit) => void;
}

function UnitCard<Unit extends string>({
  units,
  getUnitLabel,
  ...groupProps
}: UnitCardProps<Unit>): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {groupProps.label}
      </Text>
      <ChipGroup
        {...groupProps}
        options={units.map((unit) => ({ value: unit, label: getUnitLabel(unit) }))}
      />
    </Card>
  );
}

export function UnitsScreen(): ReactNode {
  const t = useStrings(moreStrings);
  const { speed, height, temperature } = useFormatter();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const example = t('unitExample', {
    wind: speed.format(EXAMPLE_WIND_KMH),
    height: height.format(settings.defaultHeightM),
    temperature: temperature.format(EXAMPLE_TEMP_C),
  });

  return (
    <Screen title={t('units')}>
      <UnitCard
        label={t('windUnit')}
        units={WIND_UNITS}
        value={settings.windUnit}
        getUnitLabel={(unit) => SPEED_CONVERTERS[unit].symbol}
        onChange={(windUnit) => updateSettings({ windUnit })}
      />
      <UnitCard
        label={t('distanceUnit')}
        units={DISTANCE_UNITS}
        value={settings.distanceUnit}
        getUnitLabel={(unit) => t(`distanceUnit.${unit}`)}
        onChange={(distanceUnit) => updateSettings({ distanceUnit })}
      />
      <UnitCard
        label={t('temperatureUnit')}
        units={TEMPERATURE_UNITS}
        value={settings.temperatureUnit}
        getUnitLabel={(unit) => TEMPERATURE_CONVERTERS[unit].symbol}
        onChange={(temperatureUnit) => updateSettings({ temperatureUnit })}
      />
      <Text variant="caption" color="tertiary">
        {example} {t('trafficUnitNote')}
      </Text>
    </Screen>
  );
}

import { Divider, ListRow, SearchField, Text } from '@hoverbook/ui';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { searchPresets, toDroneLimits } from '../drone-preset.rules';
import type { DronePreset } from '../drone-presets';
import { droneStrings } from '../drones.strings';

export function PresetList({ onSelect }: { onSelect: (preset: DronePreset) => void }): ReactNode {
  const t = useStrings(droneStrings);
  const formatter = useFormatter();
  const [query, setQuery] = useState('');

  function describePreset(preset: DronePreset): string {
    const weight = preset.weightG === null ? null : formatter.formatWeight(preset.weightG);
    const wind = `${t('maxWind')} ${formatter.speed.format(toDroneLimits(preset).maxWindKmh)}`;
    return [preset.classMark, weight, wind].filter(Boolean).join(' · ');
  }

  return (
    <>
      <SearchField label={t('searchModels')} value={query} onChangeText={setQuery} />
      <FlashList
        data={searchPresets(query)}
        keyExtractor={(preset) => preset.model}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Text color="secondary">{t('noPreset')}</Text>}
        renderItem={({ item: preset }) => (
          <ListRow
            title={preset.model}
            subtitle={describePreset(preset)}
            onPress={() => onSelect(preset)}
          />
        )}
      />
    </>
  );
}

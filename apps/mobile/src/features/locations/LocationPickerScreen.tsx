import { SearchField } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { LocationCard } from './components/LocationCard';
import { LocationOptions } from './components/LocationOptions';
import { locationStrings } from './locations.strings';
import { useCurrentLocation } from './useCurrentLocation';

export function LocationPickerScreen({ navigation }: ScreenProps<'LocationPicker'>): ReactNode {
  const t = useStrings(locationStrings);
  const { coordinates, name, source, permission, isLocating, dropPin, selectGps } =
    useCurrentLocation();
  const [query, setQuery] = useState('');

  async function closeIfSaved(saveResult: Promise<boolean>): Promise<void> {
    if ((await saveResult) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('title')}
      header={<SearchField label={t('search')} value={query} onChangeText={setQuery} />}
    >
      <LocationOptions
        query={query}
        origin={coordinates}
        permission={permission}
        isLocating={isLocating}
        selectionCard={<LocationCard location={{ ...coordinates, name }} source={source} />}
        onSelect={(point, pinName) => closeIfSaved(dropPin(point, pinName))}
        onSelectGps={() => closeIfSaved(selectGps())}
      />
    </Screen>
  );
}

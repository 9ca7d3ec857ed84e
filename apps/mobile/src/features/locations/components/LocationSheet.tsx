import type { Coordinates } from '@hoverbook/core/geodesy';
import { SearchField, Sheet, showToast, spacing } from '@hoverbook/ui';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import { isFixFresh } from '../current-location.rules';
import type { NamedLocation } from '../location.schema';
import { locationStrings } from '../locations.strings';
import { useCurrentLocation } from '../useCurrentLocation';
import { useGpsPosition } from '../useGpsPosition';
import { usePlaceNameFinder } from '../usePlaceName';
import { LocationCard } from './LocationCard';
import { LocationOptions } from './LocationOptions';

interface LocationSheetProps {
  title: string;
  value: NamedLocation | null;
  onSelect: (location: NamedLocation) => void;
  onClose: () => void;
}

/** The location picker in a sheet, open while it is mounted. */
export function LocationSheet({ title, value, onSelect, onClose }: LocationSheetProps): ReactNode {
  const t = useStrings(locationStrings);
  const { getNowMs } = useDependencies();
  const { coordinates } = useCurrentLocation();
  const { permission, requestFix } = useGpsPosition({ isTracking: false });
  const fixRequest = useMutation({ mutationFn: requestFix });
  const findPlaceName = usePlaceNameFinder();
  const [query, setQuery] = useState('');

  async function selectPoint({ lat, lon }: Coordinates, name?: string): Promise<void> {
    onSelect({ lat, lon, name: name ?? (await findPlaceName({ lat, lon })) });
  }

  function selectGps(): void {
    // A callback of `mutate` does not run after unmounting, so a late fix replaces no other choice.
    fixRequest.mutate(undefined, {
      onSuccess(fix) {
        if (fix && isFixFresh(fix, getNowMs())) void selectPoint(fix);
        else showToast(t('gpsFailed'), 'error');
      },
    });
  }

  return (
    <Sheet isOpen body="fixed" title={title} onClose={onClose}>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.options}>
        <LocationOptions
          query={query}
          origin={value ?? coordinates}
          permission={permission}
          isLocating={fixRequest.isPending}
          selectionCard={value && <LocationCard location={value} source="pin" />}
          onSelect={selectPoint}
          onSelectGps={selectGps}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { flexGrow: 1, gap: spacing.md } });

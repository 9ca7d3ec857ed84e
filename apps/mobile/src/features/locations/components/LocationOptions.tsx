import type { Coordinates } from '@hoverbook/core/geodesy';
import { ListCard, ListRow, useTheme } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStrings } from '../../../i18n/useLocale';
import type { PermissionState } from '../../../platform/permission-state';
import { locationStrings } from '../locations.strings';
import { MapPinSheet } from './MapPinSheet';
import { SavedSiteList } from './SavedSiteList';
import { SearchResults } from './SearchResults';

const GPS_HINT_BY_PERMISSION = {
  granted: 'gpsHint',
  undetermined: 'gpsHint',
  denied: 'gpsAllow',
  blocked: 'gpsBlocked',
} as const;

interface LocationOptionsProps {
  query: string;
  /** The map opens here, and distances are measured from here. */
  origin: Coordinates;
  permission: PermissionState;
  isLocating?: boolean;
  /** Shown above the options while `query` is empty. */
  selectionCard: ReactNode;
  /** Only a town has a `name`. Other points take theirs from the nearest site or town. */
  onSelect: (point: Coordinates, name?: string) => void;
  onSelectGps: () => void;
}

/** The body of the location picker, below its search field. */
export function LocationOptions({
  query,
  origin,
  permission,
  isLocating = false,
  selectionCard,
  onSelect,
  onSelectGps,
}: LocationOptionsProps): ReactNode {
  const t = useStrings(locationStrings);
  const { colors } = useTheme();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const openMap = (): void => setIsMapOpen(true);

  return (
    <>
      {query.trim() === '' ? (
        <>
          {selectionCard}
          <ListCard>
            <ListRow
              icon="crosshairs-gps"
              tone="brand"
              title={t('useGps')}
              subtitle={t(isLocating ? 'reasonLocating' : GPS_HINT_BY_PERMISSION[permission])}
              trailing={isLocating && <ActivityIndicator color={colors.brand.text} />}
              onPress={onSelectGps}
            />
            <ListRow
              icon="map"
              tone="brand"
              title={t('chooseOnMap')}
              subtitle={t('mapHint')}
              onPress={openMap}
            />
          </ListCard>
          <SavedSiteList origin={origin} onSelect={onSelect} />
        </>
      ) : (
        <SearchResults query={query} origin={origin} onSelect={onSelect} onOpenMap={openMap} />
      )}
      {isMapOpen && (
        <MapPinSheet
          initialPoint={origin}
          onSelect={onSelect}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </>
  );
}

import type { Coordinates } from '@hoverbook/core/geodesy';
import { Button, ListRow, playHaptic, radius, Sheet } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import { createPinMarker } from '../location-markers';
import { locationStrings } from '../locations.strings';
import { usePlaceName } from '../usePlaceName';

const INITIAL_ZOOM = 11;

interface MapPinSheetProps {
  initialPoint: Coordinates;
  onSelect: (point: Coordinates) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function MapPinSheet({ initialPoint, onSelect, onClose }: MapPinSheetProps): ReactNode {
  const t = useStrings(locationStrings);
  const { formatCoordinates } = useFormatter();
  const { MapView } = useDependencies();
  // A GPS fix that arrives later must not move the map under the pilot's finger.
  const [camera] = useState({ center: initialPoint, zoom: INITIAL_ZOOM });
  const [point, setPoint] = useState(initialPoint);
  const name = usePlaceName(point);

  function movePin(nextPoint: Coordinates): void {
    playHaptic('selection');
    setPoint(nextPoint);
  }

  return (
    <Sheet
      isOpen
      body="fixed"
      title={t('chooseOnMap')}
      subtitle={t('mapInstruction')}
      onClose={onClose}
      footer={
        <>
          <ListRow
            icon="map-marker"
            tone="brand"
            title={name}
            subtitle={formatCoordinates(point)}
          />
          <Button label={t('useThisLocation')} onPress={() => onSelect(point)} />
        </>
      }
    >
      <View style={styles.map}>
        <MapView
          accessibilityLabel={t('mapLabel', { name })}
          camera={camera}
          markers={[createPinMarker(point)]}
          onPress={movePin}
          onLongPress={movePin}
          longPressLabel={t('movePinToCenter')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', borderRadius: radius.card },
});

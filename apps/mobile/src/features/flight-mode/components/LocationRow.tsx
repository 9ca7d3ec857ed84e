import { ListRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useCurrentLocation } from '../../locations/useCurrentLocation';
import { flightModeStrings } from '../flight-mode.strings';

export function LocationRow(): ReactNode {
  const t = useStrings(flightModeStrings);
  const { formatDistance } = useFormatter();
  const navigation = useAppNavigation();
  const { name, source, accuracyM, isFallback, isLocating } = useCurrentLocation();

  function describeSource(): string {
    if (isLocating) return t('locating');
    if (source === 'gps' && accuracyM !== null) {
      return t('gpsAccuracy', { accuracy: formatDistance(accuracyM) });
    }
    return t(`source.${source}`);
  }

  return (
    <ListRow
      icon={isFallback ? 'map-marker-question' : 'map-marker'}
      tone={isFallback ? 'warning' : 'neutral'}
      title={name}
      subtitle={describeSource()}
      onPress={() => navigation.navigate('LocationPicker')}
    />
  );
}

import { Callout } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isPermissionRefused } from '../../platform/permission-state';
import { locationStrings } from './locations.strings';
import { useCurrentLocation } from './useCurrentLocation';

/** With precise location turned off, phones report an accuracy of several kilometres. */
const MAX_PRECISE_ACCURACY_M = 200;

/** Explains a fallback or approximate location and opens the picker. Otherwise renders nothing. */
export function LocationNotice(): ReactNode {
  const t = useStrings(locationStrings);
  const { formatDistance } = useFormatter();
  const navigation = useAppNavigation();
  const { source, name, isLocating, accuracyM, permission } = useCurrentLocation();
  const openPicker = (): void => navigation.navigate('LocationPicker');

  if (source === 'gps' || source === 'pin') {
    if (accuracyM === null || accuracyM <= MAX_PRECISE_ACCURACY_M) return null;
    const message = t('approximate', { accuracy: formatDistance(accuracyM) });
    return <Callout icon="crosshairs-question" message={message} onPress={openPicker} />;
  }

  const shownLocation = t(`showing.${source}`, { name });
  if (isLocating) {
    const message = `${t('reasonLocating')} ${shownLocation}`;
    return <Callout tone="brand" icon="crosshairs" message={message} onPress={openPicker} />;
  }
  const reason = t(isPermissionRefused(permission) ? 'reasonDenied' : 'reasonNoFix');
  return (
    <Callout icon="map-marker-off" message={`${reason} ${shownLocation}`} onPress={openPicker} />
  );
}

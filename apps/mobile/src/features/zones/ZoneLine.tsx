import type { Coordinates } from '@hoverbook/core/geodesy';
import { Callout } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useZoneCheck } from './useZoneCheck';
import { summarizeZones } from './zone-summary';
import { zoneStrings } from './zones.strings';

/** Summarizes the zones at `point` and opens the zone map. */
export function ZoneLine({ point }: { point: Coordinates | null }): ReactNode {
  const t = useStrings(zoneStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { status, snapshot } = useZoneCheck(point);
  const summary = status === 'loading' ? null : summarizeZones(snapshot, formatter);
  return (
    <Callout
      icon="map-marker-radius"
      tone={summary?.tone ?? 'neutral'}
      message={summary?.text ?? t('checking')}
      onPress={() => navigation.navigate('Zones')}
    />
  );
}

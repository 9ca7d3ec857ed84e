import { ListRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { ZoneSnapshot } from '../../flights/snapshot.schema';
import { summarizeZones } from '../../zones/zone-summary';
import { flightModeStrings } from '../flight-mode.strings';

interface ZonesRowProps {
  snapshot: ZoneSnapshot | null;
  isLoading: boolean;
}

export function ZonesRow({ snapshot, isLoading }: ZonesRowProps): ReactNode {
  const t = useStrings(flightModeStrings);
  const navigation = useAppNavigation();
  const { text, tone } = summarizeZones(snapshot, useFormatter());
  const isPending = isLoading && !snapshot;
  return (
    <ListRow
      icon="map-marker-radius"
      tone={isPending ? 'neutral' : tone}
      title={t('zones')}
      subtitle={isPending ? t('zonesLoading') : text}
      onPress={() => navigation.navigate('Zones')}
    />
  );
}

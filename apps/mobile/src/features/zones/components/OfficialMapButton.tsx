import { Button } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useOpenLink } from '../../../components/useOpenLink';
import { useStrings } from '../../../i18n/useLocale';
import type { CountryCoverage } from '../zone-index';
import { zoneStrings } from '../zones.strings';

/** EASA's list of national aviation authorities and their zone maps. */
const AUTHORITY_LIST_URL = 'https://www.easa.europa.eu/en/domains/civil-drones/naa';

/** Opens `map`, or the list of authorities if `map` is `null`. */
export function OfficialMapButton({ map }: { map: CountryCoverage['officialMap'] }): ReactNode {
  const t = useStrings(zoneStrings);
  const openLink = useOpenLink();
  return (
    <Button
      variant="tint"
      icon="open-in-new"
      label={map ? t('openOfficialMap', { name: map.name }) : t('findOfficialMap')}
      onPress={() => openLink(map?.url ?? AUTHORITY_LIST_URL)}
    />
  );
}

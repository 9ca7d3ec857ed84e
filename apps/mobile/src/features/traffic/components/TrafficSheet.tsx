import { TRAFFIC_RADIUS_M } from '@hoverbook/core/traffic';
import { Button, type IconName, List, ListRow, MapSheet, SectionHeader } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { CreditLinks } from '../../../components/CreditLinks';
import { SheetListSkeleton } from '../../../components/SheetListSkeleton';
import { commonStrings } from '../../../i18n/common.strings';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useIsOnline } from '../../../platform/useIsOnline';
import { describeMotion, describePosition } from '../traffic.presenter';
import type { Contact } from '../traffic.rules';
import { trafficStrings } from '../traffic.strings';
import type { TrafficState } from '../useTraffic';

const ICON_BY_KIND: Record<Contact['kind'], IconName> = {
  aeroplane: 'airplane',
  helicopter: 'helicopter',
  glider: 'airplane',
  drone: 'quadcopter',
  surface: 'truck',
  unknown: 'airplane',
};

function ContactRow({ contact, onPress }: { contact: Contact; onPress: () => void }): ReactNode {
  const t = useStrings(trafficStrings);
  const formatter = useFormatter();
  const { isAlert, isApproaching, isStale } = contact;
  const motion = describeMotion(contact, formatter);
  return (
    <ListRow
      icon={isAlert ? 'alert' : ICON_BY_KIND[contact.kind]}
      tone={isAlert ? 'warning' : 'neutral'}
      title={contact.callsign}
      titleColor={isStale ? 'tertiary' : 'primary'}
      subtitle={isAlert ? `${t(isApproaching ? 'lowAndApproaching' : 'low')}\n${motion}` : motion}
      value={describePosition(contact, formatter)}
      accessibilityHint={t('showOnMap')}
      onPress={onPress}
    />
  );
}

interface TrafficSheetProps {
  traffic: TrafficState;
  siteName: string;
  resetKey: number;
  onSelectContact: (contact: Contact) => void;
  onHeightChange: (height: number) => void;
}

export function TrafficSheet({
  traffic,
  siteName,
  onSelectContact,
  ...sheetProps
}: TrafficSheetProps): ReactNode {
  const t = useStrings(trafficStrings);
  const tCommon = useStrings(commonStrings);
  const { formatDistance } = useFormatter();
  const isOnline = useIsOnline();
  const { status, contacts } = traffic;

  function describeTraffic(): { title: string; note: string } {
    if (status === 'unavailable') {
      return {
        title: t('unavailable'),
        note: t(isOnline ? 'unavailableOnline' : 'unavailableOffline'),
      };
    }
    if (status === 'connecting') return { title: t('loading'), note: t('incomplete') };
    if (contacts.length === 0) return { title: t('noneDetected'), note: t('noneDetectedNote') };
    const radius = formatDistance(TRAFFIC_RADIUS_M);
    return { title: t('aircraftCount', { count: contacts.length, radius }), note: t('incomplete') };
  }

  const { title, note } = describeTraffic();
  return (
    <MapSheet
      title={title}
      subtitle={`${t('siteAndProvider', { name: siteName })}\n${note}`}
      restingFraction={0.36}
      {...sheetProps}
    >
      {status === 'connecting' && contacts.length === 0 && <SheetListSkeleton rowCount={2} />}
      {status === 'unavailable' && (
        <Button
          label={tCommon('tryAgain')}
          variant="tint"
          size="small"
          isLoading={traffic.isFetching}
          onPress={traffic.retryRequest}
        />
      )}
      {status !== 'live' && contacts.length > 0 && (
        <SectionHeader size="small" title={t('lastKnown')} />
      )}
      {contacts.length > 0 && (
        <List>
          {contacts.map((contact) => (
            <ContactRow
              key={contact.id}
              contact={contact}
              onPress={() => onSelectContact(contact)}
            />
          ))}
        </List>
      )}
      <CreditLinks
        provider={{ label: t('provider'), url: 'https://www.adsb.lol/' }}
        licence={{ label: t('licence'), url: 'https://opendatacommons.org/licenses/odbl/1-0/' }}
      />
    </MapSheet>
  );
}

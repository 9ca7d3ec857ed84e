import type { Coordinates } from '@hoverbook/core/geodesy';
import { preventLineBreaks } from '@hoverbook/core/text';
import { type IconName, ListRow, playHaptic, type Tone } from '@hoverbook/ui';
import { type ReactNode, useEffect, useRef } from 'react';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsOnline } from '../../platform/useIsOnline';
import { describeAge, describePosition, joinDetails } from './traffic.presenter';
import type { Contact } from './traffic.rules';
import { trafficStrings } from './traffic.strings';
import { useTraffic } from './useTraffic';

interface RowContent {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

/** Plays one haptic for each aircraft, however often it enters and leaves `alerts`. */
function useAlertHaptic(alerts: readonly Contact[]): void {
  const alertedIdsRef = useRef(new Set<string>());
  useEffect(() => {
    for (const { id } of alerts) {
      if (alertedIdsRef.current.has(id)) continue;
      alertedIdsRef.current.add(id);
      playHaptic('warning');
    }
  }, [alerts]);
}

/** The nearest low aircraft as one list row, which opens the traffic map. */
export function TrafficRow({ site, siteName }: { site: Coordinates; siteName: string }): ReactNode {
  const t = useStrings(trafficStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { status, contacts } = useTraffic(site);
  const alerts = contacts.filter((contact) => contact.isAlert);
  useAlertHaptic(alerts);

  function describeAlert(contact: Contact): RowContent {
    return {
      icon: 'alert',
      tone: 'warning',
      title: t('lowAircraft', {
        position: preventLineBreaks(describePosition(contact, formatter)),
      }),
      subtitle: joinDetails([
        contact.callsign,
        contact.isApproaching && t('approaching'),
        (contact.isStale || status !== 'live') && describeAge(contact.ageMs, formatter),
        alerts.length > 1 && t('moreLowAircraft', { count: alerts.length - 1 }),
      ]),
    };
  }

  function describeTraffic(): RowContent {
    const nearestAlert = alerts[0] && describeAlert(alerts[0]);
    if (status === 'unavailable') {
      const reason = t(isOnline ? 'unavailableOnline' : 'unavailableOffline');
      const subtitle = nearestAlert
        ? joinDetails([nearestAlert.title, nearestAlert.subtitle])
        : reason;
      return { icon: 'airplane-off', tone: 'warning', title: t('unavailable'), subtitle };
    }
    if (nearestAlert) return nearestAlert;

    const liveTitle = t(contacts.length === 0 ? 'noneDetected' : 'noLowAircraft');
    return {
      icon: 'airplane',
      tone: 'neutral',
      title: status === 'live' ? liveTitle : t('loading'),
      subtitle: t('siteNote', { name: siteName }),
    };
  }

  return <ListRow {...describeTraffic()} onPress={() => navigation.navigate('Traffic')} />;
}

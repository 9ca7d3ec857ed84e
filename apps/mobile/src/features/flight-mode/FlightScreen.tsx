import { EmptyState, ThemeProvider } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { TabScreen } from '../../components/TabScreen';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useActiveDrone } from '../drones/drones.store';
import { useRunningFlight } from '../flights/flights.store';
import { BriefingView } from './components/BriefingView';
import { InProgressView } from './components/InProgressView';
import { flightModeStrings } from './flight-mode.strings';

export function FlightScreen(): ReactNode {
  const t = useStrings(flightModeStrings);
  const navigation = useAppNavigation();
  const runningFlight = useRunningFlight();
  const drone = useActiveDrone();

  if (runningFlight) {
    return (
      <ThemeProvider scheme="dark">
        <InProgressView flight={runningFlight} />
      </ThemeProvider>
    );
  }
  if (drone) return <BriefingView drone={drone} />;
  return (
    <TabScreen title={t('title')}>
      <EmptyState
        icon="quadcopter"
        tone="brand"
        title={t('noDroneTitle')}
        message={t('noDroneMessage')}
        action={{
          label: t('addDrone'),
          icon: 'plus',
          onPress: () => navigation.navigate('DroneForm'),
        }}
      />
    </TabScreen>
  );
}

import {
  type IconName,
  spacing,
  TAB_BAR_HEIGHT,
  TabBar,
  ThemeProvider,
  useTheme,
} from '@hoverbook/ui';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRunningFlight } from '../features/flights/flights.store';
import { useStrings } from '../i18n/useLocale';
import type { TabRoutes } from '../navigation/routes';
import { appStrings } from './app.strings';
import { RUNNING_FLIGHT_BANNER_HEIGHT, RunningFlightBanner } from './RunningFlightBanner';

const TABS: readonly { key: keyof TabRoutes; icon: IconName }[] = [
  { key: 'Before', icon: 'weather-partly-cloudy' },
  { key: 'Flight', icon: 'quadcopter' },
  { key: 'Logbook', icon: 'notebook' },
  { key: 'Campus', icon: 'school' },
  { key: 'More', icon: 'dots-horizontal-circle' },
];
const BANNER_GAP = spacing.sm;

function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the height that the tab bar and the banner cover at the bottom of the tab `tabName`. */
export function useCoveredHeight(tabName: string): number {
  const hasBanner = useRunningFlight() !== undefined && tabName !== 'Flight';
  const bannerHeight = hasBanner ? RUNNING_FLIGHT_BANNER_HEIGHT + BANNER_GAP : 0;
  return useBottomOffset() + TAB_BAR_HEIGHT + bannerHeight;
}

/** Hides the content that would scroll into view below the floating bar. */
function BottomFade({ height }: { height: number }): ReactNode {
  const backgroundColor = useTheme().colors.background;
  const boxShadow = `0 0 16px 12px ${backgroundColor}`;
  return <View style={[styles.fade, { height, backgroundColor, boxShadow }]} />;
}

export function AppTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const t = useStrings(appStrings);
  const { scheme } = useTheme();
  const bottom = useBottomOffset();
  const isFocused = useIsFocused();
  const runningFlight = useRunningFlight();
  const activeTabName = state.routeNames[state.index] ?? 'Before';
  const coveredHeight = useCoveredHeight(activeTabName);
  // The in-progress screen is dark in both schemes.
  const isOnRunningFlight = runningFlight !== undefined && activeTabName === 'Flight';

  return (
    <ThemeProvider scheme={isOnRunningFlight ? 'dark' : scheme}>
      {isOnRunningFlight && isFocused && <StatusBar style="light" />}
      <BottomFade height={coveredHeight - TAB_BAR_HEIGHT / 2} />
      <View style={[styles.container, { bottom }]}>
        {runningFlight && !isOnRunningFlight && (
          <RunningFlightBanner
            flight={runningFlight}
            onPress={() => navigation.navigate('Flight')}
          />
        )}
        <TabBar
          tabs={TABS.map((tab) => ({ ...tab, label: t(`tab.${tab.key}`) }))}
          activeKey={activeTabName}
          onSelect={(tabName) => navigation.navigate(tabName)}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, gap: BANNER_GAP },
});

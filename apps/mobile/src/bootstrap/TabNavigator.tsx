import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ScreenOverlayScope } from '../components/ScreenOverlayScope';
import { TabBarInsetContext } from '../components/TabScreen';
import { CampusScreen } from '../features/campus/CampusScreen';
import { FlightScreen } from '../features/flight-mode/FlightScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { LogbookScreen } from '../features/logbook/LogbookScreen';
import { MoreScreen } from '../features/more/MoreScreen';
import type { TabRoutes } from '../navigation/routes';
import { AppTabBar, useCoveredHeight } from './AppTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

interface TabLayoutProps {
  tabName: keyof TabRoutes;
  children: ReactNode;
}

function TabLayout({ tabName, children }: TabLayoutProps): ReactNode {
  return (
    <TabBarInsetContext value={useCoveredHeight(tabName)}>
      <ScreenOverlayScope>{children}</ScreenOverlayScope>
    </TabBarInsetContext>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabLayout tabName={route.name}>{children}</TabLayout>}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      <Tab.Screen name="Before" component={HomeScreen} />
      <Tab.Screen name="Flight" component={FlightScreen} />
      <Tab.Screen name="Logbook" component={LogbookScreen} />
      <Tab.Screen name="Campus" component={CampusScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

import type { MoreRoutes } from '../../navigation/more.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { DataSourcesScreen } from './DataSourcesScreen';
import { DeleteLocalDataScreen } from './DeleteLocalDataScreen';
import { PilotProfileScreen } from './PilotProfileScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { UnitsScreen } from './UnitsScreen';

export const moreScreens: ScreenTable<MoreRoutes> = {
  PilotProfile: { component: PilotProfileScreen },
  Units: { component: UnitsScreen },
  DataSources: { component: DataSourcesScreen },
  Privacy: { component: PrivacyScreen },
  DeleteLocalData: { component: DeleteLocalDataScreen },
};

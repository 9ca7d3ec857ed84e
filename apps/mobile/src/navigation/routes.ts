import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AgroRoutes } from './agro.routes';
import type { BackupFileRoutes } from './backup-file.routes';
import type { CampusRoutes } from './campus.routes';
import type { ChecklistsRoutes } from './checklists.routes';
import type { CloudBackupRoutes } from './cloud-backup.routes';
import type { DronesRoutes } from './drones.routes';
import type { FlightDocumentsRoutes } from './flight-documents.routes';
import type { FlightModeRoutes } from './flight-mode.routes';
import type { GlossaryRoutes } from './glossary.routes';
import type { LocationsRoutes } from './locations.routes';
import type { LogImportRoutes } from './log-import.routes';
import type { LogbookRoutes } from './logbook.routes';
import type { MoreRoutes } from './more.routes';
import type { RiskRoutes } from './risk.routes';
import type { TrafficRoutes } from './traffic.routes';
import type { WeatherRoutes } from './weather.routes';
import type { ZonesRoutes } from './zones.routes';

export type TabRoutes = {
  Before: undefined;
  Flight: undefined;
  Logbook: undefined;
  Campus: undefined;
  More: undefined;
};

/** Parameters hold ids only. A screen reads its records from storage. */
export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AgroRoutes &
  BackupFileRoutes &
  CampusRoutes &
  ChecklistsRoutes &
  CloudBackupRoutes &
  DronesRoutes &
  FlightDocumentsRoutes &
  FlightModeRoutes &
  GlossaryRoutes &
  LocationsRoutes &
  LogImportRoutes &
  LogbookRoutes &
  MoreRoutes &
  RiskRoutes &
  TrafficRoutes &
  WeatherRoutes &
  ZonesRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

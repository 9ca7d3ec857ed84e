import { agroScreens } from '../features/agro/agro.screens';
import { backupFileScreens } from '../features/backup-file/backup-file.screens';
import { campusScreens } from '../features/campus/campus.screens';
import { checklistsScreens } from '../features/checklists/checklists.screens';
import { cloudBackupScreens } from '../features/cloud-backup/cloud-backup.screens';
import { dronesScreens } from '../features/drones/drones.screens';
import { flightDocumentsScreens } from '../features/flight-documents/flight-documents.screens';
import { flightModeScreens } from '../features/flight-mode/flight-mode.screens';
import { glossaryScreens } from '../features/glossary/glossary.screens';
import { locationsScreens } from '../features/locations/locations.screens';
import { logImportScreens } from '../features/log-import/log-import.screens';
import { logbookScreens } from '../features/logbook/logbook.screens';
import { moreScreens } from '../features/more/more.screens';
import { riskScreens } from '../features/risk/risk.screens';
import { trafficScreens } from '../features/traffic/traffic.screens';
import { weatherScreens } from '../features/weather/weather.screens';
import { zonesScreens } from '../features/zones/zones.screens';

export const stackScreens = {
  ...agroScreens,
  ...backupFileScreens,
  ...campusScreens,
  ...checklistsScreens,
  ...cloudBackupScreens,
  ...dronesScreens,
  ...flightDocumentsScreens,
  ...flightModeScreens,
  ...glossaryScreens,
  ...locationsScreens,
  ...logImportScreens,
  ...logbookScreens,
  ...moreScreens,
  ...riskScreens,
  ...trafficScreens,
  ...weatherScreens,
  ...zonesScreens,
};

import type { CollectionDefinition } from '../../storage/collection-definition';
import { agroReportCollection } from '../agro/agro-report.schema';
import {
  checklistRunCollection,
  checklistTemplateCollection,
} from '../checklists/checklist.schema';
import { droneCollection } from '../drones/drone.schema';
import { flightPhotoCollection } from '../flights/flight-photo.schema';
import { flightCollection } from '../flights/flight.schema';
import { savedSiteCollection } from '../locations/saved-site.schema';
import { logImportCollection } from '../log-import/log-import.schema';
import { riskAssessmentCollection } from '../risk/risk-assessment.schema';
import { pilotProfileCollection } from '../settings/pilot-profile.schema';

/**
 * Every collection of the pilot's records. A collection comes after those that it depends on, so
 * that an interrupted copy leaves no flight without its drone.
 */
export const RECORD_COLLECTIONS: readonly CollectionDefinition[] = [
  pilotProfileCollection,
  droneCollection,
  savedSiteCollection,
  checklistTemplateCollection,
  checklistRunCollection,
  riskAssessmentCollection,
  flightCollection,
  flightPhotoCollection,
  logImportCollection,
  agroReportCollection,
];

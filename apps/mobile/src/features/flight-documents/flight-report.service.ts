import type { AppDependencies } from '../../platform/app-dependencies';
import type { Database } from '../../storage/database';
import { listFlightRuns } from '../checklists/checklist-run.rules';
import { type ChecklistRun, checklistRunCollection } from '../checklists/checklist.schema';
import { type Drone, droneCollection } from '../drones/drone.schema';
import type { FlightPhoto } from '../flights/flight-photo.schema';
import type { Flight } from '../flights/flight.schema';
import { combineLogFigures, type FlightLogFigures } from '../log-import/log-figures.rules';
import { logImportCollection } from '../log-import/log-import.schema';
import { countUnreadableAttachments } from '../record-catalog/flight-attachments';
import { type RiskAssessment, riskAssessmentCollection } from '../risk/risk-assessment.schema';
import type { PilotProfile } from '../settings/pilot-profile.schema';

/** About 250 dpi at the printed size. */
const PHOTO_MAX_EDGE_PX = 900;

type PhotoDependencies = Pick<AppDependencies, 'files' | 'imageScaler'>;

export interface FlightReport {
  flight: Flight;
  pilot: PilotProfile;
  drone: Drone | undefined;
  checklistRuns: ChecklistRun[];
  assessment: RiskAssessment | undefined;
  logFigures: FlightLogFigures | null;
  /** `null` for a photo whose file is absent or cannot be decoded. */
  photoDataUris: (string | null)[];
  unreadableRecordCount: number;
}

async function loadPhotoDataUri(
  { files, imageScaler }: PhotoDependencies,
  { localUri }: FlightPhoto,
): Promise<string | null> {
  try {
    if (!files.exists(localUri)) return null;
    return await imageScaler.downscaleToDataUri(files.getUri(localUri), PHOTO_MAX_EDGE_PX);
  } catch {
    return null;
  }
}

export async function loadFlightReport(
  database: Database,
  dependencies: PhotoDependencies,
  {
    flight,
    pilot,
    photos,
  }: { flight: Flight; pilot: PilotProfile; photos: readonly FlightPhoto[] },
): Promise<FlightReport> {
  const photoDataUris: FlightReport['photoDataUris'] = [];
  // Sequential, so that only one decoded photo is in memory at a time.
  for (const photo of photos) photoDataUris.push(await loadPhotoDataUri(dependencies, photo));

  const { riskAssessmentId } = flight;
  const logs = database.getCollection(logImportCollection).list();
  return {
    flight,
    pilot,
    drone: database.getCollection(droneCollection).get(flight.droneId),
    checklistRuns: listFlightRuns(database.getCollection(checklistRunCollection).list(), flight),
    assessment: riskAssessmentId
      ? database.getCollection(riskAssessmentCollection).get(riskAssessmentId)
      : undefined,
    logFigures: combineLogFigures(logs.filter((log) => log.flightId === flight.id)),
    photoDataUris,
    unreadableRecordCount: countUnreadableAttachments(database, flight.id),
  };
}

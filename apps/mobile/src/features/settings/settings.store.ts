import { useRecord, useStoredValue } from '../../storage/useDatabase';
import {
  EMPTY_PILOT_PROFILE,
  PILOT_PROFILE_ID,
  type PilotProfile,
  pilotProfileCollection,
} from './pilot-profile.schema';
import { type Settings, settingsValue } from './settings.schema';

export function useSettings(): Settings {
  return useStoredValue(settingsValue)[0];
}

export function usePilotProfile(): PilotProfile {
  return useRecord(pilotProfileCollection, PILOT_PROFILE_ID) ?? EMPTY_PILOT_PROFILE;
}

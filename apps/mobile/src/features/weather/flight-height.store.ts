import { z } from 'zod';
import { defineStoredValue } from '../../storage/stored-value';
import { useStoredValue } from '../../storage/useDatabase';
import { MAX_FLIGHT_HEIGHT_M, MIN_FLIGHT_HEIGHT_M } from '../settings/settings.schema';
import { useSettings } from '../settings/settings.store';

const heightSchema = z.number().min(MIN_FLIGHT_HEIGHT_M).max(MAX_FLIGHT_HEIGHT_M);

const heightOverrideValue = defineStoredValue({
  key: 'flightHeightOverride',
  area: 'records',
  schema: z.object({ heightM: heightSchema, overriddenDefaultM: heightSchema }).nullable(),
  defaultValue: null,
});

interface FlightHeight {
  heightM: number;
  /** Throws if the write fails. */
  setHeightM: (heightM: number) => void;
}

/** The height that every verdict is for. A new default height replaces the pilot's selection. */
export function useFlightHeight(): FlightHeight {
  const { defaultHeightM } = useSettings();
  const [override, storedOverride] = useStoredValue(heightOverrideValue);
  return {
    heightM: override?.overriddenDefaultM === defaultHeightM ? override.heightM : defaultHeightM,
    setHeightM: (heightM) => storedOverride.set({ heightM, overriddenDefaultM: defaultHeightM }),
  };
}

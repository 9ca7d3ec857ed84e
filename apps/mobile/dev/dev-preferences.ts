import { createMMKV } from 'react-native-mmkv';
import { z } from 'zod';
import { defineStoredValue, StoredValue } from '../src/storage/stored-value';
import { FAKE_MODES } from './fake-modes';

const devPreferencesSchema = z.object({
  hasLiveWeather: z.boolean(),
  hasDeviceGps: z.boolean(),
  hasMediaStore: z.boolean(),
  modes: z.record(z.string(), z.enum(FAKE_MODES)),
});

export type DevPreferences = z.infer<typeof devPreferencesSchema>;

const devPreferencesValue = defineStoredValue({
  key: 'preferences',
  area: 'records',
  schema: devPreferencesSchema,
  defaultValue: { hasLiveWeather: false, hasDeviceGps: false, hasMediaStore: false, modes: {} },
});

/** The control panel's choices have their own MMKV instance, so clearing app data keeps them. */
export function openDevPreferences(): StoredValue<DevPreferences> {
  return new StoredValue(devPreferencesValue, createMMKV({ id: 'dev' }));
}

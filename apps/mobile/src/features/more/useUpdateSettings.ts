import { useSaveAction } from '../../components/useSaveAction';
import { useDatabase } from '../../storage/useDatabase';
import { type Settings, settingsValue } from '../settings/settings.schema';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const storedSettings = useDatabase().getValue(settingsValue);
  const save = useSaveAction();
  return (changes) => void save(() => storedSettings.set({ ...storedSettings.get(), ...changes }));
}

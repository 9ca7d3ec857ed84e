import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback } from 'react';

const WAKE_LOCK_TAG = 'flight-in-progress';

/** The system can refuse the lock, as in a power-saving mode. The timer does not depend on it. */
function ignoreRefusal(): void {}

function holdWakeLock(): () => void {
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(ignoreRefusal);
  return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(ignoreRefusal);
}

/** Keeps the display on while the calling screen is focused and `isEnabled` is true. */
export function useScreenAwake(isEnabled: boolean): void {
  useFocusEffect(useCallback(() => (isEnabled ? holdWakeLock() : undefined), [isEnabled]));
}

import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

/** The system can deny the wake lock, as in a power-saving mode. No caller depends on it. */
function ignoreRejection(): void {}

function acquireWakeLock(tag: string): () => void {
  activateKeepAwakeAsync(tag).catch(ignoreRejection);
  return () => void deactivateKeepAwake(tag).catch(ignoreRejection);
}

/** Keeps the display on while the calling screen is focused and `isEnabled` is true. */
export function useScreenAwake(isEnabled: boolean): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => (isEnabled ? acquireWakeLock(tag) : undefined), [isEnabled, tag]),
  );
}

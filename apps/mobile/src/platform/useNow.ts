import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from './useDependencies';

/** Returns epoch milliseconds, refreshed every `intervalMs` and when the app resumes. */
export function useNow(intervalMs: number): number {
  const { getNowMs } = useDependencies();
  const [nowMs, setNowMs] = useState(getNowMs);

  useEffect(() => {
    const refreshNow = (): void => setNowMs(getNowMs());
    const intervalId = setInterval(refreshNow, intervalMs);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [getNowMs, intervalMs]);

  return nowMs;
}

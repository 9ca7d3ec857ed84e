import { showToast } from '@hoverbook/ui';
import { useEffect, useRef, useState } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { getDeviceTimeZone } from '../../platform/device-time-zone';
import { useDependencies } from '../../platform/useDependencies';
import { usePlaceNameFinder } from '../locations/usePlaceName';
import { importStrings } from './import-screen.strings';
import { readLogFiles, type ReadProgress, type ReadResult } from './log-reader.service';

interface LogFileReader {
  /** `null` while no file is being read. */
  progress: ReadProgress | null;
  /** Opens the file picker. Resolves to `null` if reading is cancelled. */
  pickAndReadFiles: () => Promise<ReadResult | null>;
  cancelReading: () => void;
}

export function useLogFileReader(): LogFileReader {
  const t = useStrings(importStrings);
  const { documentPicker, createId, getNowMs } = useDependencies();
  const findPlaceName = usePlaceNameFinder();
  const [progress, setProgress] = useState<ReadProgress | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancelReading(): void {
    abortControllerRef.current?.abort();
    setProgress(null);
  }

  async function pickAndReadFiles(): Promise<ReadResult | null> {
    const files = await documentPicker.pickFiles({ allowsMultiple: true }).catch(() => {
      showToast(t('pickerFailed'), 'error');
      return [];
    });
    if (files.length === 0) return null;

    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const result = await readLogFiles(
      files,
      { createId, getNowMs, findPlaceName, fallbackTimeZone: getDeviceTimeZone() },
      { signal: abortControllerRef.current.signal, onProgress: setProgress },
    );
    if (result) setProgress(null);
    return result;
  }

  return { progress, pickAndReadFiles, cancelReading };
}

import type { DeviceDependencies } from '../src/platform/app-dependencies';
import type { DocumentPicker } from '../src/platform/document-picker';
import {
  createSampleEncryptedPair,
  createSampleRecord,
  createSampleSubtitles,
} from './flight-log-fixtures/sample-log-files';
import { createMemoryPickedFile } from './memory-file-handles';

interface SampleLogPicker extends DocumentPicker {
  /** Makes the next `pickFiles` call return generated flight records. */
  queueSampleLogs: () => void;
}

export function createSampleLogPicker({
  documentPicker,
  getNowMs,
}: DeviceDependencies): SampleLogPicker {
  let isQueued = false;
  return {
    ...documentPicker,
    queueSampleLogs() {
      isQueued = true;
    },
    async pickFiles(options) {
      if (!isQueued) return documentPicker.pickFiles(options);
      isQueued = false;
      const nowMs = getNowMs();
      return [
        createSampleRecord(nowMs),
        ...Object.values(createSampleEncryptedPair(nowMs)),
        createSampleSubtitles(nowMs),
      ].map(({ name, bytes }) => createMemoryPickedFile(name, bytes));
    },
  };
}

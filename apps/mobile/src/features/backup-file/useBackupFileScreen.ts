import { yieldToEventLoop } from '@hoverbook/core/event-loop';
import { toLocalDate } from '@hoverbook/core/time';
import { playHaptic, type Tone, useConfirm } from '@hoverbook/ui';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { getDeviceTimeZone } from '../../platform/device-time-zone';
import type { FileReadHandle } from '../../platform/file-store';
import { useDependencies } from '../../platform/useDependencies';
import { useScreenAwake } from '../../platform/useScreenAwake';
import { useDatabase } from '../../storage/useDatabase';
import { flightCollection } from '../flights/flight.schema';
import { exportBackup } from './backup-export.service';
import { BackupFileError } from './backup-file-error';
import { backupFileStrings } from './backup-file.strings';
import { restoreBackup } from './backup-restore.service';
import { verifyBackup } from './backup-verification.service';
import type { ReportProgress } from './file-chunks';

export interface BackupProgress {
  phase: 'saving' | 'verifying' | 'restoring';
  fraction: number;
}

interface Outcome {
  tone: Tone;
  title: string;
  message: string;
}

interface BackupFileViewModel {
  progress: BackupProgress | null;
  outcome: Outcome | null;
  startExport: () => void;
  startRestore: () => void;
  cancelOperation: () => void;
}

export function useBackupFileScreen(): BackupFileViewModel {
  const t = useStrings(backupFileStrings);
  const { formatDate, formatNumber } = useFormatter();
  const database = useDatabase();
  const dependencies = useDependencies();
  const confirm = useConfirm();
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const cancelOperation = (): void => controllerRef.current?.abort();

  useScreenAwake(progress !== null);
  // Going back leads to "Delete local data", which must not run before the file is complete.
  usePreventRemove(progress !== null, () => playHaptic('warning'));

  function createProgressReporter(phase: BackupProgress['phase']): ReportProgress {
    setProgress({ phase, fraction: 0 });
    return async (fraction) => {
      setProgress({ phase, fraction });
      await yieldToEventLoop();
      if (controllerRef.current?.signal.aborted) throw new Error(`Phase "${phase}" was cancelled`);
    };
  }

  async function saveBackupFile(): Promise<Outcome | null> {
    const directory = await dependencies.documentPicker.pickDirectory();
    if (!directory) return null;
    const today = toLocalDate(dependencies.getNowMs(), getDeviceTimeZone());
    const output = await directory.createFile(`hoverbook-backup-${today}.zip`, 'application/zip');
    const { missingFileCount, unreadableCount } = await exportBackup(
      database,
      dependencies,
      output,
      createProgressReporter('saving'),
    );
    const warnings = [
      missingFileCount > 0 && t('missingFiles', { count: missingFileCount }),
      unreadableCount > 0 && t('unreadable', { count: unreadableCount }),
    ].filter(Boolean);
    return warnings.length === 0
      ? { tone: 'success', title: t('savedTitle'), message: t('savedMessage') }
      : { tone: 'warning', title: t('savedTitle'), message: warnings.join(' ') };
  }

  async function verifyAndRestore(handle: FileReadHandle): Promise<Outcome | null> {
    const backup = await verifyBackup(handle, createProgressReporter('verifying'));
    setProgress(null);
    const isConfirmed = await confirm({
      title: t('restoreTitle', {
        date: formatDate(backup.manifest.createdAt, getDeviceTimeZone()),
      }),
      message: t('restoreMessage', {
        count: backup.recordsByCollection.get(flightCollection)?.length ?? 0,
      }),
      confirmLabel: t('restoreConfirm'),
    });
    if (!isConfirmed) return null;
    const { recordCount, fileCount } = await restoreBackup(
      database,
      dependencies,
      backup,
      createProgressReporter('restoring'),
    );
    const title = t('restoredTitle');
    const summary = t('restoredMessage', {
      records: formatNumber(recordCount),
      files: formatNumber(fileCount),
    });
    if (backup.unreadableCount > 0) {
      const warning = t('unreadable', { count: backup.unreadableCount });
      return { tone: 'warning', title, message: `${summary} ${warning}` };
    }
    const message = recordCount + fileCount === 0 ? t('nothingRestored') : summary;
    return { tone: 'success', title, message };
  }

  async function restoreBackupFile(): Promise<Outcome | null> {
    const [file] = await dependencies.documentPicker.pickFiles({ allowsMultiple: false });
    if (!file) return null;
    const handle = await file.openReadHandle();
    return verifyAndRestore(handle).finally(() => handle.close());
  }

  async function runOperation(
    name: 'save' | 'restore',
    operation: () => Promise<Outcome | null>,
  ): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setOutcome(null);
    try {
      const result = await operation();
      if (result) playHaptic('success');
      setOutcome(result);
    } catch (error) {
      if (controller.signal.aborted) return;
      const message =
        error instanceof BackupFileError ? t(`problem.${error.problem}`) : t(`${name}Failed`);
      playHaptic('error');
      setOutcome({ tone: 'danger', title: t(`${name}FailedTitle`), message });
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return {
    progress,
    outcome,
    startExport: () => runOperation('save', saveBackupFile),
    startRestore: () => runOperation('restore', restoreBackupFile),
    cancelOperation,
  };
}

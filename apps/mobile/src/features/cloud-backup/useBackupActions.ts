import { useConfirm } from '@hoverbook/ui';
import { useState } from 'react';
import { useConfirmDeletion } from '../../components/useConfirmDeletion';
import { useSaveAction } from '../../components/useSaveAction';
import { useStrings } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase } from '../../storage/useDatabase';
import type { Session } from '../auth/session.schema';
import { useCompletedFlights } from '../flights/flights.store';
import { deleteCloudBackup, turnBackupOff, turnBackupOn } from './cloud-backup.service';
import { cloudBackupStrings } from './cloud-backup.strings';

interface BackupActions {
  runningAction: 'turnOn' | 'delete' | null;
  confirmTurnOn: () => void;
  turnOff: () => void;
  requestDeletion: () => void;
}

export function useBackupActions({ userId, displayName }: Session): BackupActions {
  const t = useStrings(cloudBackupStrings);
  const database = useDatabase();
  const dependencies = useDependencies();
  const flights = useCompletedFlights();
  const confirm = useConfirm();
  const confirmDeletion = useConfirmDeletion();
  const save = useSaveAction();
  const [runningAction, setRunningAction] = useState<BackupActions['runningAction']>(null);

  async function confirmTurnOn(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('turnOnTitle', { count: flights.length }),
      message: t('turnOnMessage', { name: displayName }),
      confirmLabel: t('turnOnConfirm'),
    });
    if (!isConfirmed) return;
    setRunningAction('turnOn');
    await save(() => turnBackupOn(database, dependencies, userId), {
      failureMessage: t('turnOnFailed'),
    });
    setRunningAction(null);
  }

  async function requestDeletion(): Promise<void> {
    if (!(await confirmDeletion({ title: t('deleteTitle'), message: t('deleteMessage') }))) return;
    setRunningAction('delete');
    await save(() => deleteCloudBackup(database, dependencies, userId), {
      successMessage: t('deleted'),
      failureMessage: t('deleteFailed'),
    });
    setRunningAction(null);
  }

  return {
    runningAction,
    confirmTurnOn,
    turnOff: () => save(() => turnBackupOff(database)),
    requestDeletion,
  };
}

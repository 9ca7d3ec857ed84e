import { ListRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getDeviceTimeZone } from '../../platform/device-time-zone';
import { useStoredValue } from '../../storage/useDatabase';
import { lastBackupFileValue } from './backup-file.schema';
import { backupFileStrings } from './backup-file.strings';

export function BackupFileRow(): ReactNode {
  const t = useStrings(backupFileStrings);
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const [lastBackup] = useStoredValue(lastBackupFileValue);
  const date = lastBackup && formatDate(lastBackup.createdAt, getDeviceTimeZone());
  return (
    <ListRow
      icon="folder-zip-outline"
      title={t('title')}
      subtitle={date ? t('lastBackupOn', { date }) : t('noBackup')}
      onPress={() => navigation.navigate('BackupFile')}
    />
  );
}

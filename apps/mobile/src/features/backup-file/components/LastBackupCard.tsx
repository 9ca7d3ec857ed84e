import { Card, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { getDeviceTimeZone } from '../../../platform/device-time-zone';
import { useCollectionsRevision, useDatabase, useStoredValue } from '../../../storage/useDatabase';
import { RECORD_COLLECTIONS } from '../../record-catalog/record-collections';
import { lastBackupFileValue } from '../backup-file.schema';
import { backupFileStrings } from '../backup-file.strings';
import { calculateLogbookChecksum } from '../logbook-checksum';

export function LastBackupCard(): ReactNode {
  const t = useStrings(backupFileStrings);
  const { formatDateTime } = useFormatter();
  const database = useDatabase();
  const [lastBackup] = useStoredValue(lastBackupFileValue);
  useCollectionsRevision(RECORD_COLLECTIONS);

  function describeChanges(): string {
    if (!lastBackup) return t('noBackupMessage');
    return t(
      lastBackup.logbookChecksum === calculateLogbookChecksum(database)
        ? 'noChanges'
        : 'hasChanges',
    );
  }

  return (
    <Card gap="xs">
      <Text variant="caption" color="tertiary">
        {t('lastBackup')}
      </Text>
      <Text role="heading" variant="title">
        {lastBackup ? formatDateTime(lastBackup.createdAt, getDeviceTimeZone()) : t('noBackup')}
      </Text>
      <Text color="secondary">{describeChanges()}</Text>
    </Card>
  );
}

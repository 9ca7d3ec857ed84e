import { Card, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { getDeviceTimeZone } from '../../../platform/device-time-zone';
import { useCollectionsRevision, useDatabase, useStoredValue } from '../../../storage/useDatabase';
import { RECORD_COLLECTIONS } from '../../record-catalog/record-collections';
import { lastBackupFileAtValue } from '../backup-file.schema';
import { backupFileStrings } from '../backup-file.strings';

export function LastBackupCard(): ReactNode {
  const t = useStrings(backupFileStrings);
  const { formatDateTime } = useFormatter();
  const database = useDatabase();
  const [lastBackupAt] = useStoredValue(lastBackupFileAtValue);
  useCollectionsRevision(RECORD_COLLECTIONS);

  function describeChanges(sinceInstant: string): string {
    const count = RECORD_COLLECTIONS.flatMap((definition) =>
      database.getCollection(definition).listEntries(),
    ).filter((entry) => entry.updatedAt > sinceInstant).length;
    return count === 0 ? t('noChanges') : t('changeCount', { count });
  }

  return (
    <Card gap="xs">
      <Text variant="caption" color="tertiary">
        {t('lastBackup')}
      </Text>
      <Text role="heading" variant="title">
        {lastBackupAt ? formatDateTime(lastBackupAt, getDeviceTimeZone()) : t('noBackup')}
      </Text>
      <Text color="secondary">
        {lastBackupAt ? describeChanges(lastBackupAt) : t('noBackupMessage')}
      </Text>
    </Card>
  );
}

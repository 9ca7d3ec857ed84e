import { DetailRow, IconTile, ListCard, Row, spacing, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { getDeviceTimeZone } from '../../../platform/device-time-zone';
import { useCompletedFlights } from '../../flights/flights.store';
import { cloudBackupStrings } from '../cloud-backup.strings';
import type { BackupOverview } from '../useBackupOverview';
import { APPEARANCE_BY_STATUS } from './status-appearance';

interface BackupStatusCardProps {
  overview: BackupOverview;
  accountName: string;
}

export function BackupStatusCard({ overview, accountName }: BackupStatusCardProps): ReactNode {
  const t = useStrings(cloudBackupStrings);
  const { formatDateTime, formatNumber } = useFormatter();
  const flights = useCompletedFlights();
  const { status, isOn, lastBackupAt, pendingCount } = overview;
  const lastBackup = lastBackupAt ? formatDateTime(lastBackupAt, getDeviceTimeZone()) : t('notYet');
  return (
    <ListCard>
      <Stack style={styles.status}>
        <Row gap="md">
          <IconTile {...APPEARANCE_BY_STATUS[status]} size={52} />
          <Text role="heading" variant="heading" aria-live="polite" fill>
            {t(`status.${status}`)}
          </Text>
        </Row>
        {(status === 'offline' || status === 'retrying') && (
          <Text color="secondary">{t(`notice.${status}`)}</Text>
        )}
      </Stack>
      <DetailRow label={t('account')} value={accountName} />
      <DetailRow label={t('flights')} value={formatNumber(flights.length)} />
      {isOn && <DetailRow label={t('lastBackup')} value={lastBackup} />}
      {isOn && <DetailRow label={t('pendingChanges')} value={formatNumber(pendingCount)} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({ status: { paddingVertical: spacing.md } });

import { ListRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { cloudBackupStrings } from './cloud-backup.strings';
import { APPEARANCE_BY_STATUS } from './components/status-appearance';
import { useBackupOverview } from './useBackupOverview';

export function CloudBackupRow(): ReactNode {
  const t = useStrings(cloudBackupStrings);
  const navigation = useAppNavigation();
  const { status } = useBackupOverview();
  return (
    <ListRow
      {...APPEARANCE_BY_STATUS[status]}
      title={t('title')}
      subtitle={t(`status.${status}`)}
      onPress={() => navigation.navigate('CloudBackup')}
    />
  );
}

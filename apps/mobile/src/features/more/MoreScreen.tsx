import { ListCard, ListRow, SectionHeader, Sheet, Text } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { version } from '../../../package.json';
import { TabScreen } from '../../components/TabScreen';
import { UnreadableRecordsNotice } from '../../components/UnreadableRecordsNotice';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSession } from '../auth/useSession';
import { BackupFileRow } from '../backup-file/BackupFileRow';
import { CloudBackupRow } from '../cloud-backup/CloudBackupRow';
import { RECORD_COLLECTIONS } from '../record-catalog/record-collections';
import { usePilotProfile } from '../settings/settings.store';
import { PreferencesCard } from './components/PreferencesCard';
import { SignOutRow } from './components/SignOutRow';
import { moreStrings } from './more.strings';

export function MoreScreen(): ReactNode {
  const t = useStrings(moreStrings);
  const tCommon = useStrings(commonStrings);
  const { navigate } = useAppNavigation();
  const profile = usePilotProfile();
  const session = useSession();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);

  return (
    <TabScreen title={t('title')}>
      <UnreadableRecordsNotice collections={RECORD_COLLECTIONS} />
      <ListCard>
        <ListRow
          icon="account"
          tone="brand"
          title={profile.name || t('pilotProfile')}
          subtitle={profile.operatorNumber || t('profilePrompt')}
          onPress={() => navigate('PilotProfile')}
        />
      </ListCard>

      <SectionHeader title={t('records')} size="small" />
      <ListCard>
        <ListRow
          icon="quadcopter"
          tone="brand"
          title={t('drones')}
          onPress={() => navigate('Drones')}
        />
        <ListRow
          icon="sprout"
          tone="success"
          title={t('agroReports')}
          onPress={() => navigate('AgroReports')}
        />
        <BackupFileRow />
        <CloudBackupRow />
      </ListCard>

      <SectionHeader title={t('preferences')} size="small" />
      <PreferencesCard onOpenUnits={() => navigate('Units')} />

      <SectionHeader title={t('about')} size="small" />
      <ListCard>
        <ListRow
          icon="scale-balance"
          title={tCommon('disclaimerTitle')}
          onPress={() => setIsDisclaimerOpen(true)}
        />
        <ListRow
          icon="database-outline"
          title={t('dataSources')}
          onPress={() => navigate('DataSources')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('privacy')}
          onPress={() => navigate('Privacy')}
        />
      </ListCard>

      <ListCard>
        {session && <SignOutRow displayName={session.displayName} />}
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('deleteLocalData')}
          titleColor="danger"
          onPress={() => navigate('DeleteLocalData')}
        />
      </ListCard>
      <Text variant="caption" color="tertiary" align="center">
        {t('version', { version })}
      </Text>

      <Sheet
        isOpen={isDisclaimerOpen}
        onClose={() => setIsDisclaimerOpen(false)}
        title={tCommon('disclaimerTitle')}
      >
        <Text color="secondary">{tCommon('disclaimerFull')}</Text>
      </Sheet>
    </TabScreen>
  );
}

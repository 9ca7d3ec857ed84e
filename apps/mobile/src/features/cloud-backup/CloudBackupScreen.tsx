import { EmptyState } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../auth/useSession';
import { cloudBackupStrings } from './cloud-backup.strings';
import { APPEARANCE_BY_STATUS } from './components/status-appearance';
import { StudentBackupView } from './components/StudentBackupView';
import { useBackupOverview } from './useBackupOverview';

export function CloudBackupScreen({ navigation }: ScreenProps<'CloudBackup'>): ReactNode {
  const t = useStrings(cloudBackupStrings);
  const session = useSession();
  const overview = useBackupOverview();
  const openSignIn = (): void => navigation.popTo('Tabs', { screen: 'Campus' });

  if (session && overview.status !== 'otherAccount') {
    return <StudentBackupView session={session} overview={overview} onSignIn={openSignIn} />;
  }

  const signInAction = { label: t('signIn'), onPress: openSignIn };
  const backupFileAction = {
    label: t('saveBackupFile'),
    onPress: () => navigation.navigate('BackupFile'),
  };
  const deletionAction = {
    label: t('deleteLocalData'),
    onPress: () => navigation.navigate('DeleteLocalData'),
  };
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={APPEARANCE_BY_STATUS[overview.status].icon}
        title={t(`status.${overview.status}`)}
        message={t(session ? 'otherAccountMessage' : 'signedOutMessage')}
        action={session ? backupFileAction : signInAction}
        secondaryAction={session ? deletionAction : backupFileAction}
      />
    </Screen>
  );
}

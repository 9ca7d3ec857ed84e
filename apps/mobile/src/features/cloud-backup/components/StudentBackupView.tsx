import { Button, ListCard, ListRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';
import { useStrings } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import type { Session } from '../../auth/session.schema';
import { cloudBackupStrings } from '../cloud-backup.strings';
import { CloudBackupNotice } from '../CloudBackupNotice';
import { useBackupActions } from '../useBackupActions';
import type { BackupOverview } from '../useBackupOverview';
import { BackupStatusCard } from './BackupStatusCard';

interface StudentBackupViewProps {
  session: Session;
  overview: BackupOverview;
  onSignIn: () => void;
}

export function StudentBackupView({
  session,
  overview,
  onSignIn,
}: StudentBackupViewProps): ReactNode {
  const t = useStrings(cloudBackupStrings);
  const { mediaStore } = useDependencies();
  const { runningAction, confirmTurnOn, turnOff, requestDeletion } = useBackupActions(session);
  const { status, isOn, requestSync } = overview;
  const isDeleting = runningAction === 'delete';

  function renderMainButton(): ReactNode {
    if (status === 'expired') return <Button label={t('signIn')} onPress={onSignIn} />;
    if (isOn) {
      return (
        <Button
          label={t('backUpNow')}
          isLoading={status === 'syncing'}
          isDisabled={status === 'offline'}
          onPress={requestSync}
        />
      );
    }
    return (
      <Button
        label={t('turnOn')}
        isLoading={runningAction === 'turnOn'}
        isDisabled={isDeleting}
        onPress={confirmTurnOn}
      />
    );
  }

  return (
    <Screen title={t('title')} footer={renderMainButton()}>
      {!isDeleting && <CloudBackupNotice />}
      <BackupStatusCard overview={overview} accountName={session.displayName} />
      <ListCard>
        <ListRow
          icon="cloud-upload-outline"
          tone="brand"
          title={t('uploadedTitle')}
          subtitle={t('uploadedText')}
        />
        <ListRow
          icon="cellphone"
          title={t('localTitle')}
          subtitle={t(mediaStore ? 'localTextWithMedia' : 'localText')}
        />
      </ListCard>
      <ListCard>
        {isOn && (
          <ListRow
            icon="cloud-off-outline"
            title={t('turnOff')}
            hasChevron={false}
            onPress={turnOff}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t(isDeleting ? 'deleting' : 'deleteBackup')}
          titleColor="danger"
          hasChevron={false}
          isDisabled={runningAction !== null || status === 'expired'}
          onPress={requestDeletion}
        />
      </ListCard>
    </Screen>
  );
}

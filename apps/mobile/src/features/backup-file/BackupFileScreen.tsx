import { Button, Callout, Card, ListCard, ListRow, ProgressBar, Row, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import { backupFileStrings } from './backup-file.strings';
import { LastBackupCard } from './components/LastBackupCard';
import { type BackupProgress, useBackupFileScreen } from './useBackupFileScreen';

function ProgressCard({ phase, fraction }: BackupProgress): ReactNode {
  const t = useStrings(backupFileStrings);
  return (
    <Card>
      <Row>
        <Text role="heading" variant="heading" fill>
          {t(`progress.${phase}`)}
        </Text>
        <Text variant="rowTitle" isTabular>
          {Math.floor(fraction * 100)} %
        </Text>
      </Row>
      <ProgressBar label={t(`progress.${phase}`)} fraction={fraction} />
      <Text color="secondary">{t('keepOpen')}</Text>
    </Card>
  );
}

export function BackupFileScreen(): ReactNode {
  const t = useStrings(backupFileStrings);
  const tCommon = useStrings(commonStrings);
  const { progress, outcome, startExport, startRestore, cancelOperation } = useBackupFileScreen();
  return (
    <Screen
      title={t('title')}
      scrollKey={outcome?.message}
      footer={
        progress ? (
          <Button label={tCommon('cancel')} variant="neutral" onPress={cancelOperation} />
        ) : (
          <Button label={t('saveBackup')} icon="tray-arrow-down" onPress={startExport} />
        )
      }
    >
      {outcome && <Callout {...outcome} />}
      {progress ? <ProgressCard {...progress} /> : <LastBackupCard />}
      <ListCard>
        <ListRow icon="folder-zip-outline" title={t('contentTitle')} subtitle={t('contentText')} />
        <ListRow icon="laptop" title={t('destinationTitle')} subtitle={t('destinationText')} />
      </ListCard>
      <ListCard>
        <ListRow
          icon="backup-restore"
          tone="brand"
          title={t('restore')}
          subtitle={t('restoreHint')}
          isDisabled={progress !== null}
          onPress={startRestore}
        />
      </ListCard>
    </Screen>
  );
}

import { ActionSheet, IconButton, useConfirm } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useSaveAction } from '../../../components/useSaveAction';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDependencies } from '../../../platform/useDependencies';
import { useDatabase } from '../../../storage/useDatabase';
import type { LogImport } from '../log-import.schema';
import { removeLog } from '../log-import.service';
import { replayStrings } from '../replay/replay.strings';

export function LogMenuButton({
  log,
  variant,
}: {
  log: LogImport;
  variant: 'plain' | 'floating';
}): ReactNode {
  const t = useStrings(replayStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const database = useDatabase();
  const { files } = useDependencies();
  const confirm = useConfirm();
  const save = useSaveAction();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmRemoval(): Promise<void> {
    const isTrackAbsent = log.samplesPath !== null && !files.exists(log.samplesPath);
    const isConfirmed = await confirm({
      title: t('removeTitle'),
      message: t(isTrackAbsent ? 'removeMissingMessage' : 'removeMessage'),
      confirmLabel: tCommon('remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isRemoved = await save(() => removeLog(database, files, log), {
      successMessage: t('removed'),
    });
    if (isRemoved) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant={variant}
        label={tCommon('moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('title')}
        actions={[
          {
            label: t('viewFlight'),
            icon: 'notebook-outline',
            onPress: () => navigation.popTo('FlightDetail', { flightId: log.flightId }),
          },
          {
            label: t('removeRecord'),
            description: log.fileName,
            icon: 'delete-outline',
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
    </>
  );
}

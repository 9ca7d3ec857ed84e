import { Button, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { importStrings } from '../import-screen.strings';
import type { LogImportModel } from '../useLogImportScreen';

export function ImportFooter({ model }: { model: LogImportModel }): ReactNode {
  const t = useStrings(importStrings);
  const tCommon = useStrings(commonStrings);
  const { status, readyCount, pendingCount } = model;

  if (status === 'reading')
    return <Button label={tCommon('cancel')} variant="neutral" onPress={model.cancelReading} />;
  if (status === 'saved') return <Button label={tCommon('done')} onPress={model.closeScreen} />;
  if (status !== 'reviewing') {
    return (
      <Button
        label={t(status === 'idle' ? 'chooseFiles' : 'chooseOtherFiles')}
        icon="folder-open-outline"
        onPress={model.chooseFiles}
      />
    );
  }
  return (
    <>
      {pendingCount > 0 && (
        <Text variant="caption" weight="medium" color="warning" align="center">
          {t('pendingCount', { count: pendingCount })}
        </Text>
      )}
      <Button
        label={t('save', { count: Math.max(readyCount, 1) })}
        isDisabled={readyCount === 0}
        isLoading={model.isSaving}
        onPress={model.saveReadyFiles}
      />
    </>
  );
}

import { Callout } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useSaveAction } from '../../components/useSaveAction';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import { useStoredValue } from '../../storage/useDatabase';
import { backupOffReasonValue } from './cloud-backup.schema';
import { cloudBackupStrings } from './cloud-backup.strings';
import { useBackupOverview } from './useBackupOverview';

/** Shows a backup problem that does not resolve by itself. Renders nothing otherwise. */
export function CloudBackupNotice({ onPress }: { onPress?: () => void }): ReactNode {
  const t = useStrings(cloudBackupStrings);
  const tCommon = useStrings(commonStrings);
  const save = useSaveAction();
  const [offReason, storedOffReason] = useStoredValue(backupOffReasonValue);
  const { status, isOn, rejectedCount, skippedCount } = useBackupOverview();

  function getMessage(): string | null {
    if (!isOn) return offReason && t(`notice.${offReason}`);
    if (status === 'refused' || status === 'expired') return t(`notice.${status}`);
    if (skippedCount > 0) return t('skipped', { count: skippedCount });
    return rejectedCount > 0 ? t('rejected', { count: rejectedCount }) : null;
  }

  const message = getMessage();
  if (message === null) return null;
  if (offReason === 'deletedElsewhere') {
    const dismissAction = {
      label: tCommon('close'),
      onPress: () => save(() => storedOffReason.reset()),
    };
    return <Callout icon="cloud-off-outline" message={message} action={dismissAction} />;
  }
  return <Callout icon="cloud-alert-outline" message={message} onPress={onPress} />;
}

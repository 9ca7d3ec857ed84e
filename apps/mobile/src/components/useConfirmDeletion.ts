import { useConfirm } from '@hoverbook/ui';
import { commonStrings } from '../i18n/common.strings';
import { useStrings } from '../i18n/useLocale';

interface DeletionPrompt {
  title: string;
  message: string;
}

/** Returns a function that opens a dialog and resolves to whether the deletion was confirmed. */
export function useConfirmDeletion(): (prompt: DeletionPrompt) => Promise<boolean> {
  const t = useStrings(commonStrings);
  const confirm = useConfirm();
  return (prompt) => confirm({ ...prompt, confirmLabel: t('delete'), isDestructive: true });
}

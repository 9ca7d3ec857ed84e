import { playHaptic, showToast } from '@hoverbook/ui';
import { useCallback } from 'react';
import { commonStrings } from '../i18n/common.strings';
import { useStrings } from '../i18n/useLocale';

interface SaveOptions {
  /** Shown in a toast, with a haptic, after the write succeeds. */
  successMessage?: string;
  /** Replaces the default failure message. */
  failureMessage?: string;
}

type SaveAction = (write: () => unknown, options?: SaveOptions) => Promise<boolean>;

/**
 * Returns a function that calls `write` at once and resolves to whether it succeeded. It shows a
 * failure to the pilot and never rejects.
 */
export function useSaveAction(): SaveAction {
  const t = useStrings(commonStrings);
  return useCallback(
    async (write, { successMessage, failureMessage = t('saveFailed') } = {}) => {
      try {
        await write();
      } catch {
        playHaptic('error');
        showToast(failureMessage, 'error');
        return false;
      }
      if (successMessage) {
        playHaptic('success');
        showToast(successMessage);
      }
      return true;
    },
    [t],
  );
}

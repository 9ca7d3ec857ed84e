import { useConfirm } from '@hoverbook/ui';
import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { commonStrings } from '../i18n/common.strings';
import { useStrings } from '../i18n/useLocale';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const t = useStrings(commonStrings);
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: t('discard'),
        cancelLabel: t('keepEditing'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}

/**
 * Asks before the screen is removed while `hasUnsavedInput` is true. Returns `leaveScreen`, which
 * runs `navigate` (by default, going back) without the question: call it after a save or deletion.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): (navigate?: () => void) => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(
    (navigate = navigation.goBack) => {
      // After a double tap on Save, the second call must not remove another screen.
      if (!navigation.isFocused()) return;
      isLeavingRef.current = true;
      navigate();
      isLeavingRef.current = false;
    },
    [navigation],
  );
}

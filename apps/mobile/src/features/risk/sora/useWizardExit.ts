import { showToast } from '@hoverbook/ui';
import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from '../../../components/useDiscardGuard';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { SORA_STEPS } from './sora-steps.rules';
import { soraWizardStrings } from './sora-wizard.strings';
import type { SoraWizard } from './useSoraWizard';

/** The actions of the header's back button, the back gesture and Android's back button. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes back navigation go to the previous step, and returns a function that closes the wizard. */
export function useWizardExit({ stepIndex, draftStatus, goToStep }: SoraWizard): () => void {
  const t = useStrings(soraWizardStrings);
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isClosingRef = useRef(false);
  const previousStep = SORA_STEPS[stepIndex - 1];
  const hasUnstoredInput = draftStatus === 'failed';

  usePreventRemove(previousStep !== undefined || hasUnstoredInput, async ({ data: { action } }) => {
    const isBackAction = BACK_ACTION_TYPES.includes(action.type);
    if (isBackAction && previousStep && !isClosingRef.current) {
      goToStep(previousStep);
      return;
    }
    const isDiscardingInput = isBackAction && hasUnstoredInput;
    if (!isDiscardingInput || (await confirmDiscard())) navigation.dispatch(action);
  });

  return () => {
    if (draftStatus === 'stored') showToast(t('draftSaved'));
    isClosingRef.current = true;
    navigation.goBack();
    isClosingRef.current = false;
  };
}

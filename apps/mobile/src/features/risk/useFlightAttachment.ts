import { useConfirm } from '@hoverbook/ui';
import { useSaveAction } from '../../components/useSaveAction';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import { useCollection } from '../../storage/useDatabase';
import { type Flight, flightCollection } from '../flights/flight.schema';
import { riskStrings } from './risk.strings';

type SetFlightAssessment = (flight: Flight, assessmentId: string | null) => Promise<boolean>;

/**
 * Returns a function that attaches an assessment to a flight, or detaches it for `null`. It asks
 * before it changes an existing attachment, and resolves to whether the flight was updated.
 */
export function useFlightAttachment(): SetFlightAssessment {
  const t = useStrings(riskStrings);
  const tCommon = useStrings(commonStrings);
  const flights = useCollection(flightCollection);
  const confirm = useConfirm();
  const save = useSaveAction();

  return async (flight, assessmentId) => {
    if (flight.riskAssessmentId === assessmentId) return false;
    if (flight.riskAssessmentId !== null) {
      const isConfirmed = await confirm({
        title: t(assessmentId ? 'replaceTitle' : 'detachTitle'),
        message: t('changeEvidenceMessage'),
        confirmLabel: assessmentId ? t('replace') : tCommon('remove'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
    }
    return save(() => flights.update(flight.id, { riskAssessmentId: assessmentId }), {
      successMessage: assessmentId ? t('attached') : undefined,
    });
  };
}

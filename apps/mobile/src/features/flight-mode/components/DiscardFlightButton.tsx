import { IconButton, useConfirm } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useSaveAction } from '../../../components/useSaveAction';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useDatabase } from '../../../storage/useDatabase';
import { useDeleteFlight } from '../../flight-deletion/useDeleteFlight';
import type { Flight } from '../../flights/flight.schema';
import { prepareDiscard } from '../flight-mode.service';
import { flightModeStrings } from '../flight-mode.strings';

interface DiscardFlightButtonProps {
  flight: Flight;
  variant: 'plain' | 'surface';
  /** Called once the pilot has confirmed, before the flight is deleted. */
  onConfirm?: () => void;
}

export function DiscardFlightButton({
  flight,
  variant,
  onConfirm,
}: DiscardFlightButtonProps): ReactNode {
  const t = useStrings(flightModeStrings);
  const tCommon = useStrings(commonStrings);
  const database = useDatabase();
  const confirm = useConfirm();
  const save = useSaveAction();
  const deleteFlight = useDeleteFlight();

  async function discardFlight(): Promise<void> {
    prepareDiscard(database, flight);
    await deleteFlight(flight.id);
  }

  async function requestDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: tCommon('discard'),
      cancelLabel: t('keepFlight'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm?.();
    await save(discardFlight, { successMessage: t('discarded') });
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('discardFlight')}
      variant={variant}
      onPress={requestDiscard}
    />
  );
}

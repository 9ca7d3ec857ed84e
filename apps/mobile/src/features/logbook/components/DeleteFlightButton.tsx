import { Button, useConfirm } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useSaveAction } from '../../../components/useSaveAction';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDeleteFlight } from '../../flight-deletion/useDeleteFlight';
import { logbookStrings } from '../logbook.strings';

export function DeleteFlightButton({ flightId }: { flightId: string }): ReactNode {
  const t = useStrings(logbookStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const save = useSaveAction();
  const deleteFlight = useDeleteFlight();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await save(() => deleteFlight(flightId), { successMessage: t('deleted') });
    if (isDeleted) navigation.goBack();
  }

  return <Button label={t('deleteFlight')} variant="dangerTint" onPress={confirmDeletion} />;
}

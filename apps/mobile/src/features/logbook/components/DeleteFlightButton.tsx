import { Button, spacing } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useConfirmDeletion } from '../../../components/useConfirmDeletion';
import { useSaveAction } from '../../../components/useSaveAction';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDeleteFlight } from '../../flight-deletion/useDeleteFlight';
import { logbookStrings } from '../logbook.strings';

export function DeleteFlightButton({ flightId }: { flightId: string }): ReactNode {
  const t = useStrings(logbookStrings);
  const navigation = useAppNavigation();
  const confirmDeletion = useConfirmDeletion();
  const save = useSaveAction();
  const deleteFlight = useDeleteFlight();

  async function requestDeletion(): Promise<void> {
    if (!(await confirmDeletion({ title: t('deleteTitle'), message: t('deleteMessage') }))) return;
    const isDeleted = await save(() => deleteFlight(flightId), { successMessage: t('deleted') });
    if (isDeleted) navigation.goBack();
  }

  return (
    <Button
      label={t('deleteFlight')}
      variant="dangerTint"
      onPress={requestDeletion}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginVertical: spacing.md } });

import { Button, Callout, ListCard, ListRow, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useConfirmDeletion } from '../../components/useConfirmDeletion';
import { useSaveAction } from '../../components/useSaveAction';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useRecords } from '../../storage/useDatabase';
import { droneCollection } from '../drones/drone.schema';
import { flightPhotoCollection } from '../flights/flight-photo.schema';
import { flightCollection } from '../flights/flight.schema';
import { moreStrings } from './more.strings';
import { useDeleteLocalData } from './useDeleteLocalData';

export function DeleteLocalDataScreen({ navigation }: ScreenProps<'DeleteLocalData'>): ReactNode {
  const t = useStrings(moreStrings);
  const { formatNumber } = useFormatter();
  const flights = useRecords(flightCollection);
  const drones = useRecords(droneCollection);
  const photos = useRecords(flightPhotoCollection);
  const confirmDeletion = useConfirmDeletion();
  const save = useSaveAction();
  const deleteLocalData = useDeleteLocalData();

  async function requestDeletion(): Promise<void> {
    if (!(await confirmDeletion({ title: t('deleteTitle'), message: t('deleteMessage') }))) return;
    const isDeleted = await save(deleteLocalData, {
      successMessage: t('deleted'),
      failureMessage: t('deleteFailed'),
    });
    // A reset also discards the state of mounted tabs, such as a filter on a deleted drone.
    if (isDeleted) navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <Screen
      title={t('deleteLocalData')}
      footer={
        <>
          <Button label={t('backUpFirst')} onPress={() => navigation.navigate('BackupFile')} />
          <Button label={t('deleteEverything')} variant="dangerTint" onPress={requestDeletion} />
        </>
      }
    >
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          {t('deleteHeading')}
        </Text>
        <Text color="secondary">{t('deleteIntro')}</Text>
      </Stack>
      <Callout message={t('retentionNote')} />
      <ListCard>
        <ListRow
          icon="notebook-outline"
          title={t('flights')}
          value={formatNumber(flights.length)}
        />
        <ListRow icon="quadcopter" title={t('drones')} value={formatNumber(drones.length)} />
        <ListRow
          icon="image-multiple-outline"
          title={t('photos')}
          value={formatNumber(photos.length)}
        />
      </ListCard>
    </Screen>
  );
}

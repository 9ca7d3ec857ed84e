import {
  Button,
  defineStyles,
  Icon,
  Pressable,
  radius,
  Sheet,
  spacing,
  Text,
  useConfirm,
  useTheme,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSaveAction } from '../../../components/useSaveAction';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import { removeRecordWithFiles } from '../../../storage/record-files';
import { useDatabase } from '../../../storage/useDatabase';
import { AddPhotoSheet, type PhotoSource } from './AddPhotoSheet';
import { PhotoImage } from './PhotoImage';
import {
  type FlightPhoto,
  flightPhotoCollection,
  MAX_PHOTOS_PER_FLIGHT,
} from '../flight-photo.schema';
import { addFlightPhoto } from '../flight-photos.service';
import { photoStrings } from '../flight-photos.strings';
import { useFlightPhotos } from '../flights.store';

/** Stores each change at once, independently of any form that contains the grid. */
export function PhotoGrid({ flightId }: { flightId: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useStrings(photoStrings);
  const tCommon = useStrings(commonStrings);
  const database = useDatabase();
  const dependencies = useDependencies();
  const save = useSaveAction();
  const confirm = useConfirm();
  const photos = useFlightPhotos(flightId);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhoto = photos.find((photo) => photo.id === openPhotoId);
  const remainingCount = MAX_PHOTOS_PER_FLIGHT - photos.length;

  async function addPhotos(pickUris: PhotoSource): Promise<void> {
    setIsAdding(true);
    await save(
      async () => {
        for (const uri of await pickUris()) {
          await addFlightPhoto(database, dependencies, flightId, uri);
        }
      },
      { failureMessage: t('addFailed') },
    );
    setIsAdding(false);
  }

  async function removePhoto(photo: FlightPhoto): Promise<void> {
    setOpenPhotoId(null);
    const hasFile = dependencies.files.exists(photo.localUri);
    const isConfirmed = await confirm({
      title: t('removeTitle'),
      message: t(hasFile ? 'removeMessage' : 'removeMissingMessage'),
      confirmLabel: tCommon('remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const collection = database.getCollection(flightPhotoCollection);
    await save(() => removeRecordWithFiles(collection, dependencies.files, photo));
  }

  return (
    <>
      <View style={styles.grid}>
        {photos.map((photo, photoIndex) => (
          <View key={photo.id} style={styles.cell}>
            <Pressable
              aria-label={t('photoLabel', { number: photoIndex + 1 })}
              onPress={() => setOpenPhotoId(photo.id)}
              style={styles.tile}
            >
              <PhotoImage photo={photo} size="thumbnail" />
            </Pressable>
          </View>
        ))}
        {remainingCount > 0 && (
          <View style={styles.cell}>
            <Pressable
              aria-label={t('addPhoto')}
              isDisabled={isAdding}
              onPress={() => setIsAddSheetOpen(true)}
              style={[styles.tile, styles.addTile]}
            >
              {isAdding ? (
                <ActivityIndicator color={colors.brand.text} />
              ) : (
                <Icon name="camera-plus-outline" color="brand" />
              )}
              <Text variant="label" weight="semibold" color="brand" align="center">
                {t('addPhoto')}
              </Text>
            </Pressable>
          </View>
        )}
      </View>
      <AddPhotoSheet
        isOpen={isAddSheetOpen}
        maxCount={remainingCount}
        onSelectSource={addPhotos}
        onClose={() => setIsAddSheetOpen(false)}
      />
      {openPhoto && (
        <Sheet
          isOpen
          onClose={() => setOpenPhotoId(null)}
          title={t('photoLabel', { number: photos.indexOf(openPhoto) + 1 })}
          footer={
            <Button
              label={t('removePhoto')}
              variant="dangerTint"
              onPress={() => removePhoto(openPhoto)}
            />
          }
        >
          <PhotoImage photo={openPhoto} size="full" />
        </Sheet>
      )}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { aspectRatio: 1, borderRadius: radius.button },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand.text,
    backgroundColor: colors.brand.tint,
  },
}));

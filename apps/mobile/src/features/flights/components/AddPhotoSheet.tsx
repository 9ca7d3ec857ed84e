import { ActionSheet, type SheetAction, showToast } from '@hoverbook/ui';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { isPermissionRefused } from '../../../platform/permission-state';
import { useDependencies } from '../../../platform/useDependencies';
import { photoStrings } from '../flight-photos.strings';

/** Opens a system picker and resolves to temporary URIs. */
export type PhotoSource = () => Promise<string[]>;

interface AddPhotoSheetProps {
  isOpen: boolean;
  maxCount: number;
  onSelectSource: (pickUris: PhotoSource) => void;
  onClose: () => void;
}

export function AddPhotoSheet({
  isOpen,
  maxCount,
  onSelectSource,
  onClose,
}: AddPhotoSheetProps): ReactNode {
  const t = useStrings(photoStrings);
  const tCommon = useStrings(commonStrings);
  const { photoPicker, links } = useDependencies();
  const { data: permission = 'undetermined', refetch: refetchPermission } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => photoPicker.getCameraPermission(),
  });
  const isCameraRefused = isPermissionRefused(permission);

  async function takePhoto(): Promise<string[]> {
    if ((await photoPicker.requestCameraPermission()) !== 'granted') {
      showToast(t('cameraDenied'), 'info');
      await refetchPermission();
      return [];
    }
    const uri = await photoPicker.takePhoto();
    return uri === null ? [] : [uri];
  }

  const cameraAction: SheetAction = {
    label: t('takePhoto'),
    icon: 'camera-outline',
    onPress: () => onSelectSource(takePhoto),
  };
  const libraryAction: SheetAction = {
    label: t('chooseFromLibrary'),
    icon: 'image-multiple-outline',
    onPress: () => onSelectSource(() => photoPicker.pickPhotos(maxCount)),
  };
  const settingsAction: SheetAction = {
    label: tCommon('openSettings'),
    icon: 'cog-outline',
    onPress: () => links.openAppSettings(),
  };

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('addPhoto')}
      subtitle={isCameraRefused ? t('cameraDenied') : undefined}
      actions={isCameraRefused ? [libraryAction, settingsAction] : [cameraAction, libraryAction]}
    />
  );
}

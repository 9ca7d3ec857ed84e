import { showToast } from '@hoverbook/ui';
import { useMemo, useState } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/useDependencies';
import { useFlightPhotos } from '../flights/flights.store';
import { storyStrings } from './story.strings';

export interface StoryBackground {
  /** The flight's photos, then the one picked from the library. */
  photoUris: string[];
  unavailablePhotoCount: number;
  /** `null` is the brand gradient. */
  photoUri: string | null;
  /** False until the selected photo has loaded, because a capture would lack it. */
  isReady: boolean;
  selectPhoto: (uri: string | null) => void;
  pickLibraryPhoto: () => Promise<void>;
  handlePhotoLoad: () => void;
  handlePhotoError: () => void;
}

export function useStoryBackground(flightId: string): StoryBackground {
  const t = useStrings(storyStrings);
  const { files, photoPicker } = useDependencies();
  const photos = useFlightPhotos(flightId);
  const flightPhotoUris = useMemo(
    () =>
      photos
        .filter((photo) => files.exists(photo.localUri))
        .map((photo) => files.getUri(photo.localUri)),
    [photos, files],
  );
  const [libraryUris, setLibraryUris] = useState<string[]>([]);
  const [photoUri, setPhotoUri] = useState(flightPhotoUris[0] ?? null);
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);

  function selectPhoto(uri: string | null): void {
    if (uri !== photoUri) setIsPhotoLoaded(false);
    setPhotoUri(uri);
  }

  async function pickLibraryPhoto(): Promise<void> {
    try {
      const [uri] = await photoPicker.pickPhotos(1);
      if (uri === undefined) return;
      setLibraryUris([uri]);
      selectPhoto(uri);
    } catch {
      showToast(t('photoFailed'), 'error');
    }
  }

  return {
    photoUris: [...flightPhotoUris, ...libraryUris],
    unavailablePhotoCount: photos.length - flightPhotoUris.length,
    photoUri,
    isReady: photoUri === null || isPhotoLoaded,
    selectPhoto,
    pickLibraryPhoto,
    handlePhotoLoad: () => setIsPhotoLoaded(true),
    handlePhotoError() {
      showToast(t('photoFailed'), 'error');
      selectPhoto(null);
    },
  };
}

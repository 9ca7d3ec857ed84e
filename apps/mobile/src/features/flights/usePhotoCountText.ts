import { useStrings } from '../../i18n/useLocale';
import { MAX_PHOTOS_PER_FLIGHT } from './flight-photo.schema';
import { photoStrings } from './flight-photos.strings';
import { useFlightPhotos } from './flights.store';

/** Returns "2 of 10". */
export function usePhotoCountText(flightId: string): string {
  const t = useStrings(photoStrings);
  const photos = useFlightPhotos(flightId);
  return t('photoCount', { current: photos.length, max: MAX_PHOTOS_PER_FLIGHT });
}

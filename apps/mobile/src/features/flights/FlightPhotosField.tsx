import { Field } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { PhotoGrid } from './components/PhotoGrid';
import { photoStrings } from './flight-photos.strings';
import { usePhotoCountText } from './usePhotoCountText';

export function FlightPhotosField({ flightId }: { flightId: string }): ReactNode {
  const t = useStrings(photoStrings);
  const photoCountText = usePhotoCountText(flightId);
  return (
    <Field label={t('photos')} hint={photoCountText}>
      <PhotoGrid flightId={flightId} />
    </Field>
  );
}

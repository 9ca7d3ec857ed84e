import { Card, SectionHeader } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { PhotoGrid } from './components/PhotoGrid';
import { photoStrings } from './flight-photos.strings';
import { usePhotoCountText } from './usePhotoCountText';

export function FlightPhotosSection({ flightId }: { flightId: string }): ReactNode {
  const t = useStrings(photoStrings);
  const photoCountText = usePhotoCountText(flightId);
  return (
    <>
      <SectionHeader title={t('photos')} detail={photoCountText} size="small" />
      <Card>
        <PhotoGrid flightId={flightId} />
      </Card>
    </>
  );
}

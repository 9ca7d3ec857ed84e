import { calculateBearingDeg, calculateDistanceM, type Coordinates } from '@hoverbook/core/geodesy';
import { type IconName, ListRow, type Tone } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../i18n/useLocale';
import type { NamedLocation } from '../location.schema';

const APPEARANCE_BY_KIND = {
  site: { icon: 'star', tone: 'warning' },
  town: { icon: 'home-city', tone: 'neutral' },
  coordinates: { icon: 'map-marker', tone: 'brand' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

/** A bearing over a shorter distance is GPS noise. */
const MIN_SHOWN_DISTANCE_M = 25;

interface PlaceRowProps {
  kind: keyof typeof APPEARANCE_BY_KIND;
  place: NamedLocation;
  /** The row shows the distance and direction from here. */
  origin: Coordinates;
  description?: string;
  onPress: () => void;
}

export function PlaceRow({ kind, place, origin, description, onPress }: PlaceRowProps): ReactNode {
  const { formatCompassPoint, formatCoordinates, formatDistance } = useFormatter();
  const distanceM = calculateDistanceM(origin, place);
  const offset =
    distanceM >= MIN_SHOWN_DISTANCE_M &&
    `${formatDistance(distanceM)} ${formatCompassPoint(calculateBearingDeg(origin, place))}`;
  return (
    <ListRow
      {...APPEARANCE_BY_KIND[kind]}
      title={place.name}
      subtitle={[description, offset].filter(Boolean).join(' · ') || formatCoordinates(place)}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

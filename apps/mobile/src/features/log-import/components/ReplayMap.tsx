import { useTheme } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStrings } from '../../../i18n/useLocale';
import type { MapInsets } from '../../../platform/map-view';
import { useDependencies } from '../../../platform/useDependencies';
import type { PlaybackStore } from '../replay/playback.store';
import { findTrackPosition, type ReplayTrack } from '../replay/replay.rules';
import { replayStrings } from '../replay/replay.strings';
import { AircraftMarker, StartMarker } from './ReplayMarkers';

const REMAINING_TRACK_OPACITY = 0.32;

interface ReplayMapProps {
  track: ReplayTrack;
  playback: PlaybackStore;
  insets: MapInsets;
}

/** Mapbox styles accept `rgba()` but not `#RRGGBBAA`. */
function applyOpacity(hexColor: string, opacity: number): string {
  const channels = [1, 3, 5].map((index) => Number.parseInt(hexColor.slice(index, index + 2), 16));
  return `rgba(${channels.join(', ')}, ${opacity})`;
}

/** The line keeps its identity, so scrubbing sends the map only `progress` and the marker. */
export function ReplayMap({ track, playback, insets }: ReplayMapProps): ReactNode {
  const t = useStrings(replayStrings);
  const { MapView } = useDependencies();
  const trackColor = useTheme().colors.brand.text;
  const timeS = useStore(playback, (state) => state.timeS);
  const { coordinates, headingDeg, progress } = findTrackPosition(track, timeS);

  return (
    <MapView
      accessibilityLabel={t('map')}
      camera={{ bounds: track.bounds }}
      insets={insets}
      layers={[
        {
          id: 'track',
          kind: 'progress-line',
          data: track.line,
          width: 4,
          color: applyOpacity(trackColor, REMAINING_TRACK_OPACITY),
          progressColor: trackColor,
          progress,
        },
      ]}
      markers={[
        { id: 'start', coordinates: track.start, view: <StartMarker label={t('trackStart')} /> },
        {
          id: 'aircraft',
          coordinates,
          view: <AircraftMarker label={t('aircraft')} headingDeg={headingDeg} />,
        },
      ]}
    />
  );
}

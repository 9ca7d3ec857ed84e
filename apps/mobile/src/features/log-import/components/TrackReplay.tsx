import { MapSheet, Stack } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MapScreen } from '../../../components/MapScreen';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { describeLogFigures, joinDetails } from '../log-description.rules';
import { logStrings } from '../log-import.strings';
import type { Replay, ReplayTrack } from '../replay/replay.rules';
import { usePlayback } from '../replay/usePlayback';
import { LogMenuButton } from './LogMenuButton';
import { PlaybackControls } from './PlaybackControls';
import type { LogViewProps } from './replay-props';
import { ReplayCharts } from './ReplayCharts';
import { ReplayMap } from './ReplayMap';
import { TrackExportButton } from './TrackExportButton';

/** Below this window height the charts shrink, so that the map and the controls both fit. */
const COMPACT_WINDOW_HEIGHT = 740;

export function TrackReplay({
  replay,
  track,
  ...viewProps
}: LogViewProps & { replay: Replay; track: ReplayTrack }): ReactNode {
  const t = useStrings(logStrings);
  const formatter = useFormatter();
  const playback = usePlayback(replay.durationS);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const [topHeight, setTopHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { log, placeName } = viewProps;

  return (
    <MapScreen
      map={
        <ReplayMap
          track={track}
          playback={playback}
          insets={{ top: topHeight, bottom: sheetHeight }}
        />
      }
      actions={
        <>
          <TrackExportButton fixes={track.fixes} {...viewProps} />
          <LogMenuButton log={log} variant="floating" />
        </>
      }
      onTopHeightChange={setTopHeight}
    >
      <MapSheet
        title={placeName}
        subtitle={joinDetails([
          log.isTruncated && t('incomplete'),
          describeLogFigures(log, formatter),
        ])}
        restingFraction={0.66}
        onHeightChange={setSheetHeight}
      >
        <Stack gap="none">
          <ReplayCharts
            replay={replay}
            playback={playback}
            altitudeReference={log.altitudeReference}
            chartHeight={isCompact ? 28 : 50}
          />
          <PlaybackControls replay={replay} playback={playback} />
        </Stack>
      </MapSheet>
    </MapScreen>
  );
}

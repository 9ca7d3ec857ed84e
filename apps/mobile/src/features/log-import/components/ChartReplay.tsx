import { Callout, Card } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { logStrings } from '../log-import.strings';
import type { Replay } from '../replay/replay.rules';
import { replayStrings } from '../replay/replay.strings';
import { usePlayback } from '../replay/usePlayback';
import { LogScreen } from './LogScreen';
import { PlaybackControls } from './PlaybackControls';
import type { LogViewProps } from './replay-props';
import { ReplayCharts } from './ReplayCharts';

/** The replay of a log with fewer than 2 GPS samples. */
export function ChartReplay({
  replay,
  ...viewProps
}: LogViewProps & { replay: Replay }): ReactNode {
  const t = useStrings(replayStrings);
  const tLog = useStrings(logStrings);
  const playback = usePlayback(replay.durationS);
  const { altitudeReference, isTruncated } = viewProps.log;
  return (
    <LogScreen {...viewProps} footer={<PlaybackControls replay={replay} playback={playback} />}>
      <Callout tone="brand" icon="map-marker-off-outline" message={t('noGps')} />
      {isTruncated && <Callout message={tLog('truncatedMessage')} />}
      <Card>
        <ReplayCharts
          replay={replay}
          playback={playback}
          altitudeReference={altitudeReference}
          chartHeight={68}
        />
      </Card>
    </LogScreen>
  );
}

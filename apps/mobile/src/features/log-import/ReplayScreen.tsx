import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../storage/useDatabase';
import { flightCollection } from '../flights/flight.schema';
import { flightStrings } from '../flights/flights.strings';
import { ChartReplay } from './components/ChartReplay';
import { NoReplay } from './components/NoReplay';
import type { LogViewProps } from './components/replay-props';
import { ReplaySkeleton } from './components/ReplaySkeleton';
import { TrackReplay } from './components/TrackReplay';
import { logImportCollection } from './log-import.schema';
import { replayStrings } from './replay/replay.strings';
import { useReplay } from './replay/useReplay';

function LogReplay(viewProps: LogViewProps): ReactNode {
  const state = useReplay(viewProps.log);
  if (state.status === 'loading') return <ReplaySkeleton />;
  if (state.status === 'unavailable') {
    return <NoReplay reason={state.reason} onRetry={state.retryLoading} {...viewProps} />;
  }
  const { replay } = state;
  if (!replay.track) return <ChartReplay replay={replay} {...viewProps} />;
  return <TrackReplay replay={replay} track={replay.track} {...viewProps} />;
}

export function ReplayScreen({ route }: ScreenProps<'Replay'>): ReactNode {
  const t = useStrings(replayStrings);
  const tFlight = useStrings(flightStrings);
  const log = useRecord(logImportCollection, route.params.logImportId);
  const flight = useRecord(flightCollection, log?.flightId);
  if (!log || !flight) return <MissingRecordScreen title={t('title')} />;
  return (
    <LogReplay
      key={log.samplesPath}
      log={log}
      placeName={flight.placeName || tFlight('unknownLocation')}
      timeZone={flight.timeZone}
    />
  );
}

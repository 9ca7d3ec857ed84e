import type { LogImport } from '../log-import.schema';
import type { PlaybackStore } from '../replay/playback.store';
import type { Replay } from '../replay/replay.rules';

export interface PlaybackProps {
  replay: Replay;
  playback: PlaybackStore;
}

/** A log with the name and time zone of its flight's site. */
export interface LogViewProps {
  log: LogImport;
  placeName: string;
  timeZone: string;
}

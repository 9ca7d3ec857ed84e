import { toLocalDate } from '@hoverbook/core/time';
import { ActionSheet, IconButton } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useFileExport } from '../../../export/useFileExport';
import { useStrings } from '../../../i18n/useLocale';
import type { GpsSample } from '../parsers/log-sample';
import { replayStrings } from '../replay/replay.strings';
import { createGpx, createKml } from '../replay/track-export.rules';
import type { LogViewProps } from './replay-props';

export function TrackExportButton({
  log,
  placeName,
  timeZone,
  fixes,
}: LogViewProps & { fixes: readonly GpsSample[] }): ReactNode {
  const t = useStrings(replayStrings);
  const { busyFormat, shareText } = useFileExport();
  const [isOpen, setIsOpen] = useState(false);
  const { startAt, altitudeReference } = log;
  const track = { name: placeName, startAt, altitudeReference, fixes };
  const fileNameParts = [toLocalDate(startAt, timeZone), placeName];

  return (
    <>
      <IconButton
        icon="export-variant"
        variant="floating"
        label={t('exportTrack')}
        isLoading={busyFormat !== null}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('exportTrack')}
        actions={[
          {
            label: t('exportGpx'),
            description: t('exportGpxHint'),
            icon: 'map-marker-path',
            onPress: () => shareText(fileNameParts, 'gpx', () => createGpx(track)),
          },
          {
            label: t('exportKml'),
            description: t('exportKmlHint'),
            icon: 'earth',
            onPress: () => shareText(fileNameParts, 'kml', () => createKml(track)),
          },
        ]}
      />
    </>
  );
}

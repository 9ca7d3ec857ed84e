import { Card, Divider, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { formatLogDuration, formatLogStart, joinDetails } from '../log-description.rules';
import { combineLogFigures } from '../log-figures.rules';
import { replayStrings } from '../replay/replay.strings';
import { FileHeader } from './FileHeader';
import { LogFigures } from './LogFigures';
import { LogMenuButton } from './LogMenuButton';
import { OutlineTile } from './OutlineTile';
import type { LogViewProps } from './replay-props';

/** The frame of a log that is shown without a map: its summary, then `children`. */
export function LogScreen({
  log,
  placeName,
  timeZone,
  footer,
  children,
}: LogViewProps & { footer: ReactNode; children: ReactNode }): ReactNode {
  const t = useStrings(replayStrings);
  const formatter = useFormatter();
  const figures = combineLogFigures([log]);
  return (
    <Screen
      title={t('title')}
      actions={<LogMenuButton log={log} variant="plain" />}
      footer={footer}
    >
      <Card>
        <FileHeader
          title={placeName}
          fileName={log.fileName}
          leading={<OutlineTile outline={log.outline} />}
        />
        <Text variant="callout" weight="regular" color="secondary">
          {joinDetails([
            formatLogStart(log.startAt, timeZone, formatter),
            formatLogDuration(log.durationS, formatter),
          ])}
        </Text>
        <Divider />
        {figures && <LogFigures figures={figures} />}
      </Card>
      {children}
    </Screen>
  );
}

import { ListRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDependencies } from '../../../platform/useDependencies';
import { formatLogDuration, joinDetails } from '../log-description.rules';
import type { LogImport } from '../log-import.schema';
import { logStrings } from '../log-import.strings';

export function LogRow({ log, timeZone }: { log: LogImport; timeZone: string }): ReactNode {
  const t = useStrings(logStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { files } = useDependencies();
  const isFileMissing = log.samplesPath !== null && !files.exists(log.samplesPath);
  const canReplay = log.samplesPath !== null && !isFileMissing;
  return (
    <ListRow
      icon={canReplay ? 'play' : 'map-marker-off-outline'}
      tone={canReplay ? 'brand' : 'neutral'}
      title={t(canReplay ? 'replay' : 'noReplay')}
      subtitle={joinDetails([
        formatter.formatTime(log.startAt, timeZone),
        formatLogDuration(log.durationS, formatter),
        t(isFileMissing ? 'notOnPhone' : `format.${log.format}`),
        log.isTruncated && t('incomplete'),
      ])}
      onPress={() => navigation.navigate('Replay', { logImportId: log.id })}
    />
  );
}

import { Card, Icon, IconTile } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { PlannedImport } from '../import-plan.rules';
import { formatLogDuration, joinDetails } from '../log-description.rules';
import { FileHeader } from './FileHeader';

export function SavedImportCard({ plan }: { plan: PlannedImport }): ReactNode {
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { log, flight, candidate } = plan;
  const { fileName } = candidate.content;
  const title = joinDetails([
    formatter.formatDateTime(log.startAt, flight.timeZone),
    formatLogDuration(log.durationS, formatter),
  ]);
  return (
    <Card
      aria-label={`${title}, ${fileName}`}
      onPress={() => navigation.navigate('Replay', { logImportId: log.id })}
    >
      <FileHeader
        title={title}
        fileName={fileName}
        leading={<IconTile icon="check" tone="success" />}
        trailing={<Icon name="chevron-right" color="tertiary" />}
      />
    </Card>
  );
}

import { Card, Icon, IconTile } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { PlannedImport } from '../import-plan.rules';
import { importStrings } from '../import-screen.strings';
import { FileHeader } from './FileHeader';

export function SavedImportCard({ plan }: { plan: PlannedImport }): ReactNode {
  const t = useStrings(importStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { log, flight, candidate } = plan;
  const { fileName } = candidate.content;
  const title =
    plan.action === 'add_track'
      ? t('trackAdded')
      : formatter.formatDateTime(log.startAt, flight.timeZone);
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

import { Card, IconTile, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import type { StringKey } from '../../../i18n/strings';
import { useStrings } from '../../../i18n/useLocale';
import type { RejectedFile } from '../log-reader.service';
import { MAX_LOG_DURATION_H, MAX_LOG_SIZE_MB } from '../parsers/log-parse-error';
import { rejectionStrings } from '../rejection.strings';
import { FileHeader } from './FileHeader';

const MAX_QUOTED_LENGTH = 40;

const TITLE_KEY_BY_REASON: Partial<
  Record<RejectedFile['reason'], StringKey<typeof rejectionStrings>>
> = {
  unrecognized: 'unrecognizedTitle',
  agras_kml: 'unrecognizedTitle',
  mission_plan: 'unrecognizedTitle',
  too_large: 'tooLargeTitle',
};

export function RejectedFileCard({ file }: { file: RejectedFile }): ReactNode {
  const t = useStrings(rejectionStrings);
  const { fileName, reason, details } = file;
  return (
    <Card>
      <FileHeader
        title={t(TITLE_KEY_BY_REASON[reason] ?? 'unreadableTitle')}
        fileName={fileName}
        leading={<IconTile icon="file-alert-outline" tone="danger" />}
      />
      <Text variant="callout" weight="regular" color="secondary">
        {t(reason, {
          ...details,
          value: details.value?.slice(0, MAX_QUOTED_LENGTH) ?? '',
          maxSizeMb: MAX_LOG_SIZE_MB,
          maxDurationH: MAX_LOG_DURATION_H,
        })}
      </Text>
    </Card>
  );
}

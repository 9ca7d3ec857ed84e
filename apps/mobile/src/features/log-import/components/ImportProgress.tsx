import { Card, IconTile, ProgressBar, Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { importStrings } from '../import-screen.strings';
import type { ReadProgress } from '../log-reader.service';
import { FileHeader } from './FileHeader';

export function ImportProgress({ progress }: { progress: ReadProgress }): ReactNode {
  const t = useStrings(importStrings);
  const { fileName, fileIndex, fileCount, fraction } = progress;
  return (
    <Card gap="lg">
      <FileHeader
        title={t('reading')}
        fileName={fileName}
        leading={<IconTile icon="file-search-outline" tone="brand" />}
      />
      <Stack gap="sm">
        <ProgressBar fraction={fraction} label={t('reading')} />
        <Row justify="space-between">
          <Text variant="caption" color="secondary">
            {t('readingFile', { number: fileIndex + 1, total: fileCount })}
          </Text>
          <Text variant="caption" weight="semibold" isTabular>
            {Math.floor(fraction * 100)} %
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}

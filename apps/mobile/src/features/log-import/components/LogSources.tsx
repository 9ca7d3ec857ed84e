import { ListCard, ListRow, SectionHeader, Stack } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { importStrings } from '../import-screen.strings';

export function LogSources(): ReactNode {
  const t = useStrings(importStrings);
  return (
    <Stack>
      <SectionHeader title={t('sourcesTitle')} size="small" />
      <ListCard>
        <ListRow icon="apple" title={t('iosSource')} subtitle={t('iosSourceHint')} />
        <ListRow icon="android" title={t('androidSource')} subtitle={t('androidSourceHint')} />
        <ListRow
          icon="file-delimited-outline"
          title={t('csvSource')}
          subtitle={t('csvSourceHint')}
        />
        <ListRow icon="subtitles-outline" title={t('srtSource')} subtitle={t('srtSourceHint')} />
      </ListCard>
    </Stack>
  );
}

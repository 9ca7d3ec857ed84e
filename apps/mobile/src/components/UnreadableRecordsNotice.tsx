import { Callout } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../i18n/useLocale';
import type { CollectionDefinition } from '../storage/collection-definition';
import { useCollectionsRevision, useDatabase } from '../storage/useDatabase';
import { unreadableRecordStrings } from './unreadable-records.strings';

interface UnreadableRecordsNoticeProps {
  collections: readonly CollectionDefinition[];
}

/** Belongs above every list of records and its empty state. Renders nothing if all are readable. */
export function UnreadableRecordsNotice({ collections }: UnreadableRecordsNoticeProps): ReactNode {
  const t = useStrings(unreadableRecordStrings);
  const database = useDatabase();
  useCollectionsRevision(collections);
  const records = collections.flatMap((definition) =>
    database.getCollection(definition).listUnreadable(),
  );
  const newerCount = records.filter((record) => record.reason === 'newer').length;
  const invalidCount = records.length - newerCount;
  return (
    <>
      {invalidCount > 0 && (
        <Callout title={t('invalidTitle', { count: invalidCount })} message={t('invalidMessage')} />
      )}
      {newerCount > 0 && (
        <Callout title={t('newerTitle', { count: newerCount })} message={t('newerMessage')} />
      )}
    </>
  );
}

import { MINUTE_MS } from '@hoverbook/core/time';
import { Button, ListCard, ListRow, SectionHeader } from '@hoverbook/ui';
import { type ReactNode, useMemo, useState } from 'react';
import { Screen } from '../../components/Screen';
import { UnreadableRecordsNotice } from '../../components/UnreadableRecordsNotice';
import { useStrings } from '../../i18n/useLocale';
import { useNow } from '../../platform/useNow';
import { useRecords } from '../../storage/useDatabase';
import { flightCollection } from '../flights/flight.schema';
import { findPostFlightTarget, listLatestRuns } from './checklist-run.rules';
import { checklistRunCollection, checklistTemplateCollection } from './checklist.schema';
import { checklistStrings } from './checklists.strings';
import { NewTemplateSheet } from './components/NewTemplateSheet';
import { RunRow } from './components/RunRow';
import { TemplateSection } from './components/TemplateSection';

const INITIAL_RUN_COUNT = 5;
const RUN_PAGE_SIZE = 20;

export function ChecklistsScreen(): ReactNode {
  const t = useStrings(checklistStrings);
  const runs = useRecords(checklistRunCollection);
  const flights = useRecords(flightCollection);
  const nowMs = useNow(MINUTE_MS);
  const [runCount, setRunCount] = useState(INITIAL_RUN_COUNT);
  const [isCreating, setIsCreating] = useState(false);
  const latestRuns = useMemo(() => listLatestRuns(runs, runCount), [runs, runCount]);
  const targetFlight = useMemo(() => findPostFlightTarget(flights, nowMs), [flights, nowMs]);

  return (
    <Screen
      title={t('title')}
      footer={<Button icon="plus" label={t('newChecklist')} onPress={() => setIsCreating(true)} />}
    >
      <UnreadableRecordsNotice
        collections={[checklistTemplateCollection, checklistRunCollection]}
      />
      <TemplateSection phase="pre" flightId={null} />
      <TemplateSection phase="post" flightId={targetFlight?.id ?? null} />
      <SectionHeader title={t('recentRuns')} size="small" />
      <ListCard>
        {latestRuns.map((run) => (
          <RunRow key={run.id} run={run} />
        ))}
        {runs.length === 0 && (
          <ListRow icon="history" title={t('noRunsTitle')} subtitle={t('noRunsMessage')} />
        )}
      </ListCard>
      {runs.length > runCount && (
        <Button
          variant="text"
          label={t('showOlder')}
          onPress={() => setRunCount(runCount + RUN_PAGE_SIZE)}
        />
      )}
      {isCreating && <NewTemplateSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

import { ListCard, ListRow, SectionHeader } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { useFlightRuns, useOpenRuns } from './checklists.store';
import { checklistStrings } from './checklists.strings';
import { ChecklistStatusRow } from './components/ChecklistStatusRow';
import { RunRow } from './components/RunRow';

/** A flight's runs. Only a post-flight checklist can be added afterwards. */
export function FlightChecklistsSection({ flightId }: { flightId: string }): ReactNode {
  const t = useStrings(checklistStrings);
  const runs = useFlightRuns(flightId);
  const openRuns = useOpenRuns({ phase: 'post', flightId });
  const closedRuns = runs.filter((run) => !openRuns.includes(run));
  const hasPreFlightRun = runs.some(({ phase }) => phase === 'pre');
  const hasPostFlightRun = runs.some(({ phase }) => phase === 'post');
  const isPostFlightComplete = runs.some((run) => run.phase === 'post' && run.completedAt !== null);

  return (
    <>
      <SectionHeader title={t('title')} size="small" />
      <ListCard>
        {!hasPreFlightRun && (
          <ListRow title={t('preFlightRow')} subtitle={t('notRecorded')} icon="clipboard-list" />
        )}
        {closedRuns.map((run) => (
          <RunRow key={run.id} run={run} />
        ))}
        {(openRuns.length > 0 || !isPostFlightComplete) && (
          <ChecklistStatusRow
            phase="post"
            flightId={flightId}
            runs={openRuns}
            emptyText={t(hasPostFlightRun ? 'startAgain' : 'notRecorded')}
          />
        )}
      </ListCard>
    </>
  );
}

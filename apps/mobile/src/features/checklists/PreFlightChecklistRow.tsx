import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { useOpenRuns } from './checklists.store';
import { checklistStrings } from './checklists.strings';
import { ChecklistStatusRow } from './components/ChecklistStatusRow';

/** The briefing's row: the runs that the next take-off records. */
export function PreFlightChecklistRow(): ReactNode {
  const t = useStrings(checklistStrings);
  const runs = useOpenRuns({ phase: 'pre', flightId: null });
  return <ChecklistStatusRow phase="pre" flightId={null} runs={runs} emptyText={t('notStarted')} />;
}

import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import { useFlightRuns } from './checklists.store';
import { ChecklistStatusRow } from './components/ChecklistStatusRow';

/** Opens a post-flight checklist, whose run is linked to the flight at its first check. */
export function PostFlightChecklistRow({ flightId }: { flightId: string }): ReactNode {
  const t = useStrings(commonStrings);
  const runs = useFlightRuns(flightId).filter(({ phase }) => phase === 'post');
  return (
    <ChecklistStatusRow phase="post" flightId={flightId} runs={runs} emptyText={t('optional')} />
  );
}

import { ListRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { summarizeRun } from '../checklist-run.rules';
import type { ChecklistRun } from '../checklist.schema';
import { checklistStrings } from '../checklists.strings';
import { useRunFlight } from '../useRunFlight';

/** A past run. A press opens its read-only record. */
export function RunRow({ run }: { run: ChecklistRun }): ReactNode {
  const t = useStrings(checklistStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { timeZone } = useRunFlight(run);
  const { isComplete, checkedCount, itemCount } = summarizeRun(run);
  const instant = run.completedAt ?? run.startedAt;
  const result = isComplete ? t('progress', { checkedCount, itemCount }) : t('incomplete');
  const day = formatter.formatDate(instant, timeZone, 'dayMonth');
  return (
    <ListRow
      title={run.templateName}
      subtitle={`${result} · ${day}, ${formatter.formatTime(instant, timeZone)}`}
      icon={isComplete ? 'clipboard-check' : 'clipboard-alert'}
      tone={isComplete ? 'success' : 'warning'}
      onPress={() => navigation.navigate('ChecklistRecord', { runId: run.id })}
    />
  );
}

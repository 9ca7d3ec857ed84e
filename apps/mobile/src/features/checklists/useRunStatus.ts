import type { Tone } from '@hoverbook/ui';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useCurrentLocation } from '../locations/useCurrentLocation';
import { summarizeRun } from './checklist-run.rules';
import type { ChecklistRun } from './checklist.schema';
import { checklistStrings } from './checklists.strings';

interface RunStatus {
  text: string;
  tone: Tone;
}

/** Describes the combined progress of `runs` in one line. Returns `null` for no runs. */
export function useRunStatus(runs: readonly ChecklistRun[]): RunStatus | null {
  const t = useStrings(checklistStrings);
  const formatter = useFormatter();
  const { timeZone } = useCurrentLocation();
  if (runs.length === 0) return null;

  const summaries = runs.map(summarizeRun);
  const sumCounts = (key: 'itemCount' | 'checkedCount' | 'uncheckedRequiredCount'): number =>
    summaries.reduce((total, summary) => total + summary[key], 0);
  const counts = { checkedCount: sumCounts('checkedCount'), itemCount: sumCounts('itemCount') };
  const completedAt = runs
    .flatMap((run) => run.completedAt ?? [])
    .sort()
    .at(-1);

  if (completedAt && summaries.every(({ isComplete }) => isComplete)) {
    const time = formatter.formatTime(completedAt, timeZone);
    return { text: t('doneAt', { ...counts, time }), tone: 'success' };
  }
  const count = sumCounts('uncheckedRequiredCount');
  const parts = [t('progress', counts), count > 0 && t('requiredLeft', { count })];
  return { text: parts.filter(Boolean).join(' · '), tone: 'warning' };
}

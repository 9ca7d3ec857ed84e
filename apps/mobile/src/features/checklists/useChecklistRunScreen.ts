import { playHaptic, useConfirm } from '@hoverbook/ui';
import { useSaveAction } from '../../components/useSaveAction';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase } from '../../storage/useDatabase';
import { RUN_VALIDITY_HOURS, type RunSummary, summarizeRun } from './checklist-run.rules';
import { removeRun, saveItemToggle } from './checklist-run.service';
import { hasSameItems } from './checklist-template.rules';
import type { ChecklistRun, ChecklistTemplate } from './checklist.schema';
import { useOpenRuns } from './checklists.store';
import { checklistStrings } from './checklists.strings';
import { useRunFlight } from './useRunFlight';

interface ChecklistRunViewModel extends Pick<ChecklistRun, 'items' | 'checked'> {
  summary: RunSummary;
  /** Says which flight the run is saved with. */
  note: string;
  isStarted: boolean;
  /** The template was edited after the run copied its items. */
  isOutdated: boolean;
  toggleItem: (itemId: string) => void;
  restartRun: () => Promise<void>;
  finishRun: () => void;
  openEditor: () => void;
}

export function useChecklistRunScreen(
  template: ChecklistTemplate,
  flightId: string | null,
): ChecklistRunViewModel {
  const t = useStrings(checklistStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const { getNowMs } = useDependencies();
  const save = useSaveAction();
  const confirm = useConfirm();
  const { flight, timeZone } = useRunFlight({ flightId });
  const run = useOpenRuns({ phase: template.phase, flightId }).find(
    ({ templateId }) => templateId === template.id,
  );
  const items = run?.items ?? template.items;
  const checked = run?.checked ?? [];
  const summary = summarizeRun({ items, checked });

  function describeTarget(): string {
    if (template.phase === 'pre') return t('preFlightNote', { hours: RUN_VALIDITY_HOURS });
    if (!flight) return t('noFlightNote');
    return t('postFlightNote', { dateTime: formatter.formatDateTime(flight.startAt, timeZone) });
  }

  return {
    items,
    checked,
    summary,
    note: describeTarget(),
    isStarted: run !== undefined,
    isOutdated: !hasSameItems(items, template.items),
    toggleItem(itemId) {
      void save(() => saveItemToggle(database, { template, flightId, itemId, nowMs: getNowMs() }));
    },
    async restartRun() {
      const isConfirmed = await confirm({
        title: t('startAgainTitle'),
        message: t('startAgainMessage'),
        confirmLabel: t('startAgain'),
        isDestructive: true,
      });
      if (isConfirmed && run) await save(() => removeRun(database, run));
    },
    finishRun() {
      if (summary.isComplete) playHaptic('success');
      navigation.goBack();
    },
    openEditor: () => navigation.navigate('ChecklistEditor', { templateId: template.id }),
  };
}

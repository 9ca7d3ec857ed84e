import { Button, List, ListRow, Sheet } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { RunScope } from '../checklist-run.rules';
import type { ChecklistRun } from '../checklist.schema';
import { useOpenRuns, useTemplates } from '../checklists.store';
import { checklistStrings } from '../checklists.strings';
import { useRunStatus } from '../useRunStatus';
import { TemplateRow } from './TemplateRow';

interface ChecklistStatusRowProps extends RunScope {
  runs: readonly ChecklistRun[];
  /** The subtitle while `runs` is empty. */
  emptyText: string;
}

/** Shows the progress of `runs`. A press opens the phase's only checklist, or a choice of them. */
export function ChecklistStatusRow({
  phase,
  flightId,
  runs,
  emptyText,
}: ChecklistStatusRowProps): ReactNode {
  const t = useStrings(checklistStrings);
  const navigation = useAppNavigation();
  const templates = useTemplates().filter((template) => template.phase === phase);
  const openRuns = useOpenRuns({ phase, flightId });
  const status = useRunStatus(runs);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const onlyTemplate = templates.length === 1 ? templates[0] : undefined;

  function openRun(templateId: string): void {
    setIsPickerOpen(false);
    navigation.navigate('ChecklistRun', { templateId, flightId });
  }

  function openChecklists(): void {
    setIsPickerOpen(false);
    navigation.navigate('Checklists');
  }

  return (
    <>
      <ListRow
        title={t(phase === 'pre' ? 'preFlightRow' : 'postFlightRow')}
        subtitle={status?.text ?? emptyText}
        icon={status?.tone === 'success' ? 'clipboard-check' : 'clipboard-list'}
        tone={status?.tone}
        onPress={() => (onlyTemplate ? openRun(onlyTemplate.id) : setIsPickerOpen(true))}
      />
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('chooseChecklist')}
      >
        <List>
          {templates.map((template) => (
            <TemplateRow
              key={template.id}
              template={template}
              openRuns={openRuns}
              onPress={() => openRun(template.id)}
            />
          ))}
        </List>
        <Button variant="text" label={t('manageChecklists')} onPress={openChecklists} />
      </Sheet>
    </>
  );
}

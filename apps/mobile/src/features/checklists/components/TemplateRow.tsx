import { type IconName, ListRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import type { ChecklistRun, ChecklistTemplate } from '../checklist.schema';
import { checklistStrings } from '../checklists.strings';
import { SPRAYING_TEMPLATE_ID } from '../default-templates';
import { useRunStatus } from '../useRunStatus';

interface TemplateRowProps {
  template: ChecklistTemplate;
  /** The open runs of all templates of this phase. */
  openRuns: readonly ChecklistRun[];
  hasChevron?: boolean;
  onPress: () => void;
}

function getTemplateIcon({ id, phase }: ChecklistTemplate): IconName {
  if (id === SPRAYING_TEMPLATE_ID) return 'sprout';
  return phase === 'pre' ? 'clipboard-check' : 'flag-checkered';
}

export function TemplateRow({ template, openRuns, ...rowProps }: TemplateRowProps): ReactNode {
  const t = useStrings(checklistStrings);
  const status = useRunStatus(openRuns.filter((run) => run.templateId === template.id));
  return (
    <ListRow
      title={template.name}
      subtitle={status?.text ?? t('itemCount', { count: template.items.length })}
      icon={getTemplateIcon(template)}
      tone={status?.tone ?? 'brand'}
      {...rowProps}
    />
  );
}

import { type SheetAction, useConfirm } from '@hoverbook/ui';
import { useSaveAction } from '../../components/useSaveAction';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCollection, useRecord } from '../../storage/useDatabase';
import {
  type ChecklistTemplate,
  checklistTemplateCollection,
  MAX_NAME_LENGTH,
} from './checklist.schema';
import { checklistStrings } from './checklists.strings';
import { isDefaultTemplate } from './default-templates';

/** A default template can be restored once it is edited, and only a custom one can be deleted. */
export function useTemplateActions(template: ChecklistTemplate): SheetAction[] {
  const t = useStrings(checklistStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const templates = useCollection(checklistTemplateCollection);
  const isStored = useRecord(checklistTemplateCollection, template.id) !== undefined;
  const save = useSaveAction();
  const confirm = useConfirm();

  function duplicateTemplate(): void {
    const maxBaseLength = MAX_NAME_LENGTH - t('copyName', { name: '' }).length;
    const name = t('copyName', { name: [...template.name].slice(0, maxBaseLength).join('') });
    const { phase, items } = template;
    void save(() => templates.create({ name, phase, items }), { successMessage: t('duplicated') });
  }

  async function removeStoredTemplate(intent: 'restore' | 'delete'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${intent}Title`, { name: template.name }),
      message: t(`${intent}Message`),
      confirmLabel: intent === 'restore' ? t('restore') : tCommon('delete'),
      isDestructive: true,
    });
    const successMessage = intent === 'restore' ? t('restored') : t('deleted');
    if (isConfirmed) await save(() => templates.remove(template.id), { successMessage });
  }

  const actions: SheetAction[] = [
    {
      label: tCommon('edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ChecklistEditor', { templateId: template.id }),
    },
    { label: tCommon('duplicate'), icon: 'content-copy', onPress: duplicateTemplate },
  ];
  if (!isDefaultTemplate(template.id)) {
    actions.push({
      label: tCommon('delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => removeStoredTemplate('delete'),
    });
  } else if (isStored) {
    actions.push({
      label: t('restore'),
      icon: 'restore',
      onPress: () => removeStoredTemplate('restore'),
    });
  }
  return actions;
}

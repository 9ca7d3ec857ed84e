import { Button, EmptyState, Icon, ListCard, ListRow, showToast, Text } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useSaveAction } from '../../components/useSaveAction';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../platform/useDependencies';
import { useCollection } from '../../storage/useDatabase';
import { moveItem } from './checklist-template.rules';
import {
  type ChecklistTemplate,
  checklistTemplateCollection,
  MAX_ITEM_COUNT,
  MAX_NAME_LENGTH,
} from './checklist.schema';
import { useTemplate } from './checklists.store';
import { checklistStrings } from './checklists.strings';
import { EditableItemList } from './components/EditableItemList';
import { ItemSheet } from './components/ItemSheet';

export function ChecklistEditorScreen({ route }: ScreenProps<'ChecklistEditor'>): ReactNode {
  const t = useStrings(checklistStrings);
  const template = useTemplate(route.params.templateId);
  if (!template) return <MissingRecordScreen title={t('editChecklist')} />;
  return <TemplateEditor template={template} />;
}

/** Saves each change at once. */
function TemplateEditor({ template }: { template: ChecklistTemplate }): ReactNode {
  const t = useStrings(checklistStrings);
  const tCommon = useStrings(commonStrings);
  const { createId } = useDependencies();
  const templates = useCollection(checklistTemplateCollection);
  const save = useSaveAction();
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const { items } = template;

  function saveChanges(changes: Partial<ChecklistTemplate>): Promise<boolean> {
    return save(() => templates.save({ ...template, ...changes }));
  }

  function addItem(): void {
    if (items.length < MAX_ITEM_COUNT) setEditedItemId(createId());
    else showToast(t('itemLimit', { max: MAX_ITEM_COUNT }), 'error');
  }

  async function saveMove(fromIndex: number, toIndex: number): Promise<void> {
    if (await saveChanges({ items: moveItem(items, fromIndex, toIndex) })) {
      AccessibilityInfo.announceForAccessibility(
        t('position', { position: toIndex + 1, itemCount: items.length }),
      );
    }
  }

  const nameCard = (
    <ListCard>
      <ListRow
        aria-label={`${tCommon('rename')}, ${template.name}`}
        title={template.name}
        subtitle={`${t(template.phase)} · ${t('itemCount', { count: items.length })}`}
        trailing={<Icon name="pencil-outline" color="tertiary" />}
        onPress={() => setIsRenaming(true)}
      />
    </ListCard>
  );

  return (
    <>
      <Screen
        title={t('editChecklist')}
        body={items.length === 0 ? 'scroll' : 'fixed'}
        footer={<Button icon="plus" label={t('addItem')} onPress={addItem} />}
      >
        {items.length === 0 ? (
          <>
            {nameCard}
            <EmptyState
              icon="format-list-checks"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          </>
        ) : (
          <EditableItemList
            items={items}
            onEdit={setEditedItemId}
            onMove={saveMove}
            header={
              <>
                {nameCard}
                <Text variant="caption" color="tertiary">
                  {t('editorHint')}
                </Text>
              </>
            }
          />
        )}
      </Screen>
      {editedItemId !== null && (
        <ItemSheet
          items={items}
          itemId={editedItemId}
          onSave={(savedItems) => saveChanges({ items: savedItems })}
          onClose={() => setEditedItemId(null)}
        />
      )}
      <TextPromptSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={tCommon('rename')}
        label={t('name')}
        initialValue={template.name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={(name) => saveChanges({ name })}
      />
    </>
  );
}

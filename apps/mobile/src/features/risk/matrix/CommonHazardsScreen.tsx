import { Button, Callout, CheckboxRow, ListCard, Text } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { Screen } from '../../../components/Screen';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { useLanguage, useStrings } from '../../../i18n/useLocale';
import type { ScreenProps } from '../../../navigation/routes';
import { listCommonHazards } from './common-hazards';
import { MAX_HAZARD_COUNT } from './hazard.schema';
import { matrixStrings } from './matrix.strings';
import { useMatrixDraft } from './useMatrixDraft';

export function CommonHazardsScreen({ route }: ScreenProps<'CommonHazards'>): ReactNode {
  const t = useStrings(matrixStrings);
  const commonHazards = listCommonHazards(useLanguage());
  const { draft, updateDraft } = useMatrixDraft(route.params.assessmentId);
  // Captured once, so that a repeated press adds the selection to the same list.
  const [existingHazards] = useState(draft.hazards);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedCount = selectedIds.length;
  const isFull = existingHazards.length + selectedCount >= MAX_HAZARD_COUNT;
  const leaveScreen = useDiscardGuard(selectedCount > 0);

  function setSelection(hazardId: string, isSelected: boolean): void {
    setSelectedIds(
      isSelected ? [...selectedIds, hazardId] : selectedIds.filter((id) => id !== hazardId),
    );
  }

  async function addSelectedHazards(): Promise<void> {
    const selectedHazards = commonHazards.filter(({ id }) => selectedIds.includes(id));
    if (await updateDraft({ hazards: [...existingHazards, ...selectedHazards] })) leaveScreen();
  }

  return (
    <Screen
      title={t('commonHazards')}
      footer={
        <>
          {isFull && (
            <Callout tone="neutral" message={t('hazardLimit', { max: MAX_HAZARD_COUNT })} />
          )}
          <Button
            label={selectedCount > 0 ? t('addSelected', { count: selectedCount }) : t('addHazards')}
            isDisabled={selectedCount === 0}
            onPress={addSelectedHazards}
          />
        </>
      }
    >
      <Text color="secondary">{t('commonHazardsNote')}</Text>
      <ListCard>
        {commonHazards.map(({ id, text, mitigation }) => {
          const isAdded = existingHazards.some((hazard) => hazard.id === id);
          const isSelected = selectedIds.includes(id);
          return (
            <CheckboxRow
              key={id}
              label={text}
              description={isAdded ? t('alreadyAdded') : mitigation}
              value={isAdded || isSelected}
              isDisabled={isAdded || (isFull && !isSelected)}
              onChange={(value) => setSelection(id, value)}
            />
          );
        })}
      </ListCard>
    </Screen>
  );
}

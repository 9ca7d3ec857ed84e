import { type SheetAction, useConfirm } from '@hoverbook/ui';
import { useState } from 'react';
import { useSaveAction } from '../../components/useSaveAction';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDependencies } from '../../platform/useDependencies';
import { useCollection } from '../../storage/useDatabase';
import { type RiskAssessment, riskAssessmentCollection } from './risk-assessment.schema';
import {
  deleteOrArchiveAssessment,
  duplicateAssessment,
  renameAssessment,
} from './risk-assessment.service';
import { useAssessmentContext, useReferencingFlightCount } from './risk.store';
import { riskStrings } from './risk.strings';

interface AssessmentActions {
  menuActions: SheetAction[];
  isRenaming: boolean;
  submitName: (name: string) => Promise<boolean>;
  stopRenaming: () => void;
}

/** The actions of the detail screen. One that creates a copy moves the screen to that copy. */
export function useAssessmentActions(assessment: RiskAssessment): AssessmentActions {
  const t = useStrings(riskStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const { createId } = useDependencies();
  const context = useAssessmentContext();
  const assessments = useCollection(riskAssessmentCollection);
  const flightCount = useReferencingFlightCount(assessment.id);
  const confirm = useConfirm();
  const save = useSaveAction();
  // Reserved while the rename sheet is open, so that a retry after a failure reuses it.
  const [renameCopyId, setRenameCopyId] = useState<string | null>(null);
  const { id: assessmentId, name, archived } = assessment;
  const isUsed = flightCount > 0;

  function showAssessment({ id }: RiskAssessment): void {
    navigation.setParams({ assessmentId: id });
  }

  function submitName(newName: string): Promise<boolean> {
    const change = { name: newName, copyId: renameCopyId ?? createId() };
    return save(() => showAssessment(renameAssessment(context.database, assessment, change)));
  }

  function createDuplicate(): void {
    void save(() => showAssessment(duplicateAssessment(context, assessment, createId())), {
      successMessage: t('duplicated'),
    });
  }

  function restoreAssessment(): void {
    void save(() => assessments.update(assessmentId, { archived: false }), {
      successMessage: t('restored'),
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm(
      isUsed
        ? {
            title: t('archiveTitle'),
            message: t('archiveMessage', { name, count: flightCount }),
            confirmLabel: t('archive'),
          }
        : {
            title: t('deleteTitle'),
            message: t('deleteMessage', { name }),
            confirmLabel: tCommon('delete'),
            isDestructive: true,
          },
    );
    if (!isConfirmed) return;
    const isSaved = await save(() => deleteOrArchiveAssessment(context.database, assessmentId), {
      successMessage: t(isUsed ? 'archived' : 'deleted'),
    });
    if (isSaved) navigation.goBack();
  }

  const menuActions: SheetAction[] = archived
    ? [{ label: t('restore'), icon: 'archive-arrow-up-outline', onPress: restoreAssessment }]
    : [
        {
          label: t('attachToFlight'),
          icon: 'paperclip',
          onPress: () => navigation.navigate('AttachAssessment', { assessmentId }),
        },
        {
          label: tCommon('rename'),
          description: isUsed ? t('renameCreatesCopy') : undefined,
          icon: 'form-textbox',
          onPress: () => setRenameCopyId(createId()),
        },
      ];
  menuActions.push({ label: tCommon('duplicate'), icon: 'content-copy', onPress: createDuplicate });
  if (!archived || !isUsed) {
    menuActions.push({
      label: tCommon('delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    });
  }

  return {
    menuActions,
    submitName,
    isRenaming: renameCopyId !== null,
    stopRenaming: () => setRenameCopyId(null),
  };
}

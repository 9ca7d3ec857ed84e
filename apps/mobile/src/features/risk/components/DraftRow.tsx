import { IconButton, ListRow, Row, Stack, useConfirm } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useSaveAction } from '../../../components/useSaveAction';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDatabase } from '../../../storage/useDatabase';
import type { AssessmentDraft } from '../assessment-draft.schema';
import { discardDraft } from '../assessment-draft.service';
import { EDITOR_ROUTE_BY_KIND } from '../assessment-kinds';
import { matrixStrings } from '../matrix/matrix.strings';
import { riskStrings } from '../risk.strings';
import { SORA_STEPS } from '../sora/sora-steps.rules';
import { soraWizardStrings } from '../sora/sora-wizard.strings';

export function DraftRow({ draft }: { draft: AssessmentDraft }): ReactNode {
  const t = useStrings(riskStrings);
  const tCommon = useStrings(commonStrings);
  const tMatrix = useStrings(matrixStrings);
  const tWizard = useStrings(soraWizardStrings);
  const navigation = useAppNavigation();
  const database = useDatabase();
  const confirm = useConfirm();
  const save = useSaveAction();
  const { assessmentId } = draft;
  const name = draft.name.trim() || t('untitled');
  const progress =
    draft.kind === 'matrix'
      ? tMatrix('hazardCount', { count: draft.hazards.length })
      : tWizard('stepCounter', {
          step: SORA_STEPS.indexOf(draft.step) + 1,
          total: SORA_STEPS.length,
        });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discardDraftTitle'),
      message: t('discardDraftMessage', { name }),
      confirmLabel: tCommon('discard'),
      isDestructive: true,
    });
    if (isConfirmed) await save(() => discardDraft(database, assessmentId));
  }

  return (
    <Row gap="none">
      <Stack fill>
        <ListRow
          icon="pencil"
          title={name}
          subtitle={progress}
          hasChevron={false}
          onPress={() => navigation.navigate(EDITOR_ROUTE_BY_KIND[draft.kind], { assessmentId })}
        />
      </Stack>
      <IconButton
        icon="trash-can-outline"
        color="tertiary"
        label={t('discardDraft', { name })}
        onPress={confirmDiscard}
      />
    </Row>
  );
}

import {
  Button,
  Callout,
  ListCard,
  ListRow,
  SectionHeader,
  Stack,
  Text,
  TextField,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { Screen } from '../../../components/Screen';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { ScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/useDependencies';
import { findNameError } from '../assessment-name.rules';
import { createMatrixAnalysis } from '../risk-assessment.rules';
import { riskStrings } from '../risk.strings';
import { useDraftSubmission } from '../useDraftSubmission';
import { MAX_HAZARD_COUNT } from './hazard.schema';
import { matrixStrings } from './matrix.strings';
import { MatrixOverview } from './MatrixOverview';
import { useMatrixDraft } from './useMatrixDraft';

export function MatrixEditorScreen({ route, navigation }: ScreenProps<'MatrixEditor'>): ReactNode {
  const { assessmentId } = route.params;
  const t = useStrings(matrixStrings);
  const tRisk = useStrings(riskStrings);
  const { createId } = useDependencies();
  const { draft, updateDraft } = useMatrixDraft(assessmentId);
  const { isCopy, submitLabel, submitDraft } = useDraftSubmission(assessmentId);
  // Local state keeps the typed name if the draft cannot be stored.
  const [name, setName] = useState(draft.name);
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);
  const nameError = findNameError(name, useFormatter());
  const { hazards } = draft;
  const isEmpty = hazards.length === 0;

  function changeName(text: string): void {
    setName(text);
    void updateDraft({ name: text });
  }

  function submitAssessment(): void {
    if (nameError || isEmpty) setRejectedSubmitCount(rejectedSubmitCount + 1);
    else submitDraft({ ...draft, name }, createMatrixAnalysis(hazards));
  }

  return (
    <Screen
      title={tRisk('kind.matrix')}
      scrollKey={rejectedSubmitCount}
      footer={<Button label={submitLabel} onPress={submitAssessment} />}
    >
      {isCopy && <Callout tone="brand" message={tRisk('editCreatesCopy')} />}
      <TextField
        label={tRisk('name')}
        placeholder={tRisk('namePlaceholder')}
        value={name}
        onChangeText={changeName}
        error={rejectedSubmitCount > 0 ? nameError : undefined}
      />
      {/* The key clears the cell filter, which would hide a hazard that was just added. */}
      <MatrixOverview
        key={hazards.length}
        hazards={hazards}
        onPressHazard={({ id }) =>
          navigation.navigate('HazardForm', { assessmentId, hazardId: id })
        }
      />
      <Stack gap="xs">
        <SectionHeader title={t(isEmpty ? 'noHazardsTitle' : 'addHazards')} />
        {isEmpty && <Text color="secondary">{t('noHazardsMessage')}</Text>}
      </Stack>
      {isEmpty && rejectedSubmitCount > 0 && (
        <Callout tone="danger" message={t('hazardRequired')} />
      )}
      {hazards.length < MAX_HAZARD_COUNT ? (
        <ListCard>
          <ListRow
            icon="format-list-checks"
            tone="brand"
            title={t('commonHazards')}
            subtitle={t('commonHazardsHint')}
            onPress={() => navigation.navigate('CommonHazards', { assessmentId })}
          />
          <ListRow
            icon="plus"
            tone="brand"
            title={t('ownHazard')}
            subtitle={t('ownHazardHint')}
            onPress={() =>
              navigation.navigate('HazardForm', { assessmentId, hazardId: createId() })
            }
          />
        </ListCard>
      ) : (
        <Callout tone="neutral" message={t('hazardLimit', { max: MAX_HAZARD_COUNT })} />
      )}
    </Screen>
  );
}

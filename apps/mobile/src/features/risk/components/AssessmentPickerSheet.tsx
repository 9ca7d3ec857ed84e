import { Button, type Option, OptionsSheet, Row } from '@hoverbook/ui';
import { type ReactNode, useEffect, useRef } from 'react';
import { useLanguage, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDependencies } from '../../../platform/useDependencies';
import { useCollection } from '../../../storage/useDatabase';
import { ASSESSMENT_KINDS, EDITOR_ROUTE_BY_KIND, ICON_BY_KIND } from '../assessment-kinds';
import { summarizeAssessment } from '../assessment-summary';
import { type AssessmentKind, riskAssessmentCollection } from '../risk-assessment.schema';
import { useAssessments } from '../risk.store';
import { riskStrings } from '../risk.strings';

interface AssessmentPickerSheetProps {
  isOpen: boolean;
  selectedId: string | null;
  /** Also called with an assessment that was created from the sheet, when the pilot returns. */
  onSelect: (assessmentId: string | null) => void;
  onClose: () => void;
}

export function AssessmentPickerSheet({
  isOpen,
  selectedId,
  onSelect,
  onClose,
}: AssessmentPickerSheetProps): ReactNode {
  const t = useStrings(riskStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { createId } = useDependencies();
  const collection = useCollection(riskAssessmentCollection);
  const createdIdRef = useRef<string | null>(null);
  const assessments = useAssessments();

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const createdId = createdIdRef.current;
        createdIdRef.current = null;
        if (createdId && collection.get(createdId)) onSelect(createdId);
      }),
    [navigation, collection, onSelect],
  );

  function createAssessment(kind: AssessmentKind): void {
    const assessmentId = createId();
    createdIdRef.current = assessmentId;
    onClose();
    navigation.navigate(EDITOR_ROUTE_BY_KIND[kind], { assessmentId });
  }

  if (!isOpen) return null;
  const assessmentOptions = assessments
    .filter(({ id, archived }) => !archived || id === selectedId)
    .map((assessment): Option<string | null> => ({
      value: assessment.id,
      label: assessment.name,
      description: summarizeAssessment(assessment, language),
      icon: ICON_BY_KIND[assessment.kind],
    }));

  return (
    <OptionsSheet
      isOpen
      onClose={onClose}
      title={t('riskAssessment')}
      options={[
        { value: null, label: t('noAssessment'), icon: 'shield-off-outline' },
        ...assessmentOptions,
      ]}
      value={selectedId}
      onChange={onSelect}
      footer={
        <Row wrap justify="center">
          {ASSESSMENT_KINDS.map((kind) => (
            <Button
              key={kind}
              variant="tint"
              size="small"
              label={t(`create.${kind}`)}
              onPress={() => createAssessment(kind)}
            />
          ))}
        </Row>
      }
    />
  );
}

import { ListRow } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useLanguage, useStrings } from '../../i18n/useLocale';
import { useRecord } from '../../storage/useDatabase';
import { getAssessmentTone, summarizeAssessment } from './assessment-summary';
import { AssessmentPickerSheet } from './components/AssessmentPickerSheet';
import { riskAssessmentCollection } from './risk-assessment.schema';
import { riskStrings } from './risk.strings';

interface AssessmentPickerRowProps {
  /** The id of a deleted assessment is shown as no selection. */
  assessmentId: string | null;
  onChange: (assessmentId: string | null) => void;
}

export function AssessmentPickerRow({
  assessmentId,
  onChange,
}: AssessmentPickerRowProps): ReactNode {
  const t = useStrings(riskStrings);
  const language = useLanguage();
  const assessment = useRecord(riskAssessmentCollection, assessmentId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="shield-alert"
        tone={assessment ? getAssessmentTone(assessment) : 'neutral'}
        title={t('riskAssessment')}
        subtitle={
          assessment
            ? `${assessment.name} · ${summarizeAssessment(assessment, language)}`
            : t('noneAttached')
        }
        onPress={() => setIsOpen(true)}
      />
      <AssessmentPickerSheet
        isOpen={isOpen}
        selectedId={assessment?.id ?? null}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

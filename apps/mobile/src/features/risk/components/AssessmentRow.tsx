import { ListRow, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ICON_BY_KIND } from '../assessment-kinds';
import { formatAssessmentDate } from '../assessment-provenance';
import { getAssessmentTone, summarizeAssessment } from '../assessment-summary';
import type { RiskAssessment } from '../risk-assessment.schema';

/** A press opens the assessment. */
export function AssessmentRow({ assessment }: { assessment: RiskAssessment }): ReactNode {
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const tone = getAssessmentTone(assessment);
  const summary = summarizeAssessment(assessment, formatter.language);
  return (
    <ListRow
      icon={ICON_BY_KIND[assessment.kind]}
      tone={tone}
      title={assessment.name}
      aria-label={`${assessment.name}, ${summary}`}
      onPress={() => navigation.navigate('RiskAssessmentDetail', { assessmentId: assessment.id })}
    >
      <Text variant="caption" weight="medium" color={tone}>
        {summary}
      </Text>
      <Text variant="caption" color="tertiary">
        {formatAssessmentDate(assessment, formatter)}
      </Text>
    </ListRow>
  );
}

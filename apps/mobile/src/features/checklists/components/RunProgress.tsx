import { Badge, ProgressBar, Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import type { RunSummary } from '../checklist-run.rules';
import { checklistStrings } from '../checklists.strings';

interface RunProgressProps {
  summary: RunSummary;
  isReadOnly?: boolean;
}

export function RunProgress({ summary, isReadOnly = false }: RunProgressProps): ReactNode {
  const t = useStrings(checklistStrings);
  const { checkedCount, itemCount, uncheckedRequiredCount, isComplete } = summary;
  const progressText = t('progress', { checkedCount, itemCount });
  const remainingText =
    uncheckedRequiredCount > 0 && !isReadOnly
      ? t('requiredLeft', { count: uncheckedRequiredCount })
      : t('incomplete');
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between" aria-live="polite">
        <Text variant="rowTitle">{progressText}</Text>
        {isComplete ? (
          <Badge tone="success" icon="check-circle" label={t('complete')} />
        ) : (
          <Badge tone="warning" label={remainingText} />
        )}
      </Row>
      <ProgressBar
        label={progressText}
        fraction={checkedCount / itemCount}
        tone={isComplete ? 'success' : 'brand'}
      />
    </Stack>
  );
}

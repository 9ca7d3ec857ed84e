import { preventUnitLineBreaks } from '@hoverbook/core/unit-spacing';
import { Card, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../../i18n/useLocale';
import type { SoraEvaluation } from '../sora.rules';
import { describeResult, type ResultName } from '../sora-results.presenter';

interface ResultCardProps {
  name: ResultName;
  evaluation: SoraEvaluation;
  /** Replaces the reason, where `children` already states it. */
  caption?: string;
  /** Illustrates the derivation. */
  children?: ReactNode;
}

/** One derived class and its reason. Renders nothing until the answers determine the class. */
export function ResultCard({ name, evaluation, caption, children }: ResultCardProps): ReactNode {
  const result = describeResult(name, evaluation, useFormatter());
  if (!result) return null;
  return (
    <Card>
      <Stack accessible aria-live="polite" gap="none">
        <Text variant="caption" color="tertiary">
          {result.label}
        </Text>
        <Text variant="title" color={result.isOutOfScope ? 'danger' : 'brand'}>
          {result.value}
        </Text>
        <Text variant="callout" color="secondary">
          {preventUnitLineBreaks(caption ?? result.reason)}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

import { preventUnitLineBreaks } from '@hoverbook/core/unit-spacing';
import { ListCard, Row, spacing, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../../i18n/useLocale';
import type { SoraEvaluation } from '../sora.rules';
import { describeResults } from '../sora-results.presenter';

export function ResultList({ evaluation }: { evaluation: SoraEvaluation }): ReactNode {
  const results = describeResults(evaluation, useFormatter());
  return (
    <ListCard>
      {results.map(({ name, label, value, reason, isOutOfScope }) => (
        <Stack key={name} accessible gap="xxs" style={styles.row}>
          <Row justify="space-between" align="flex-start">
            <Text variant="rowTitle">{label}</Text>
            <Text variant="rowTitle" align="right" color={isOutOfScope ? 'danger' : 'brand'}>
              {value}
            </Text>
          </Row>
          <Text variant="caption" color="tertiary">
            {preventUnitLineBreaks(reason)}
          </Text>
        </Stack>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });

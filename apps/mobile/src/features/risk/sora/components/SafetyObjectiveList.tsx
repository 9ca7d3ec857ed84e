import { Badge, List, Row, spacing, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../../i18n/useLocale';
import { listSafetyObjectives, TONE_BY_ROBUSTNESS } from '../safety-objectives.rules';
import { safetyObjectiveStrings } from '../safety-objectives.strings';
import type { Sail } from '../sora.schema';
import { soraResultStrings } from '../sora-result.strings';

export function SafetyObjectiveList({ sail }: { sail: Sail }): ReactNode {
  const t = useStrings(safetyObjectiveStrings);
  const tResult = useStrings(soraResultStrings);
  return (
    <Stack gap="xs">
      <Text variant="caption" color="secondary">
        {t('robustnessNote')}
      </Text>
      <List>
        {listSafetyObjectives(sail).map(({ id, robustness }) => (
          <Row key={id} accessible gap="md" style={styles.row}>
            <Stack gap="none" fill>
              <Text variant="label" color="tertiary">{`OSO ${id}`}</Text>
              <Text weight="medium">{t(`oso.${id}`)}</Text>
            </Stack>
            <Badge tone={TONE_BY_ROBUSTNESS[robustness]} label={tResult(`level.${robustness}`)} />
          </Row>
        ))}
      </List>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });

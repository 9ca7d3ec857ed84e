import { Icon, Pressable, Row, spacing, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../../i18n/useLocale';
import type { Hazard } from '../hazard.schema';
import { describeHazard } from '../matrix.presenter';
import { getRating, isSameRating } from '../matrix.rules';
import { matrixStrings } from '../matrix.strings';
import { RatingBadge } from './RatingBadge';

interface HazardRowProps {
  hazard: Hazard;
  onPress?: () => void;
}

export function HazardRow({ hazard, onPress }: HazardRowProps): ReactNode {
  const t = useStrings(matrixStrings);
  const residualRating = getRating(hazard, 'residual');
  const label = describeHazard(hazard, t);
  const content = (
    <Stack gap="sm" style={styles.row}>
      <Row>
        <Stack gap="xxs" fill>
          <Text variant="rowTitle">{hazard.text}</Text>
          <Text variant="caption" color="tertiary">
            {hazard.mitigation || t('noMitigation')}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-right" color="tertiary" />}
      </Row>
      <Row gap="xs" wrap>
        <RatingBadge rating={hazard} />
        {!isSameRating(hazard, residualRating) && (
          <Row gap="xs">
            <Icon name="arrow-right" size={16} color="tertiary" />
            <RatingBadge rating={residualRating} />
          </Row>
        )}
      </Row>
    </Stack>
  );
  return onPress ? (
    <Pressable aria-label={label} onPress={onPress}>
      {content}
    </Pressable>
  ) : (
    <View accessible aria-label={label}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});

import {
  defineStyles,
  Icon,
  MIN_TOUCH_TARGET,
  playHaptic,
  Pressable,
  radius,
  Row,
  Stack,
  Text,
  useTheme,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../../i18n/useLocale';
import { RISK_LEVELS, type RiskRating } from '../hazard.schema';
import {
  calculateRiskScore,
  getRiskBand,
  isSameRating,
  LIKELIHOOD_ROWS,
  TONE_BY_BAND,
} from '../matrix.rules';
import { describeRating } from '../matrix.presenter';
import { matrixStrings } from '../matrix.strings';

const MAX_FONT_SCALE = 1.3;

interface RiskGridProps {
  label: string;
  selectedRating: RiskRating | null;
  onSelect: (rating: RiskRating) => void;
  /** Adds a badge to each cell that holds hazards. */
  countHazards?: (rating: RiskRating) => number;
}

interface RiskCellProps {
  rating: RiskRating;
  hazardCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function RiskCell({ rating, hazardCount, isSelected, onPress }: RiskCellProps): ReactNode {
  const t = useStrings(matrixStrings);
  const styles = useStyles();
  const tone = TONE_BY_BAND[getRiskBand(rating)];
  const toneColors = useTheme().colors[tone];
  const ratingLabel = describeRating(rating, t);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        hazardCount > 0
          ? `${ratingLabel}, ${t('hazardCount', { count: hazardCount })}`
          : ratingLabel
      }
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: isSelected ? toneColors.text : toneColors.tint },
        hazardCount > 0 && { borderColor: toneColors.solid },
      ]}
    >
      <Text
        variant="callout"
        weight={isSelected || hazardCount > 0 ? 'bold' : 'medium'}
        color={isSelected ? 'inverse' : tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isTabular
      >
        {calculateRiskScore(rating)}
      </Text>
      {hazardCount > 0 && (
        <View style={styles.countBadge}>
          <Text
            variant="label"
            weight="bold"
            color="inverse"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {hazardCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

export function RiskGrid({
  label,
  selectedRating,
  onSelect,
  countHazards,
}: RiskGridProps): ReactNode {
  const t = useStrings(matrixStrings);
  const styles = useStyles();

  function renderCell(rating: RiskRating): ReactNode {
    return (
      <RiskCell
        key={rating.severity}
        rating={rating}
        hazardCount={countHazards?.(rating) ?? 0}
        isSelected={selectedRating !== null && isSameRating(rating, selectedRating)}
        onPress={() => {
          playHaptic('selection');
          onSelect(rating);
        }}
      />
    );
  }

  return (
    <Stack role="radiogroup" aria-label={label} gap="xs">
      <Row aria-hidden gap="xxs">
        <Icon name="arrow-up" size={12} color="tertiary" />
        <Text variant="label" color="tertiary">
          {t('likelihoodAxis')}
        </Text>
      </Row>
      {LIKELIHOOD_ROWS.map((likelihood) => (
        <Row key={likelihood} gap="xs">
          <Text aria-hidden variant="label" color="tertiary" style={styles.rowTitle}>
            {likelihood}
          </Text>
          {RISK_LEVELS.map((severity) => renderCell({ likelihood, severity }))}
        </Row>
      ))}
      <Row aria-hidden gap="xs">
        <View style={styles.rowTitle} />
        {RISK_LEVELS.map((severity) => (
          <Text key={severity} variant="label" color="tertiary" align="center" fill>
            {severity}
          </Text>
        ))}
      </Row>
      <Row aria-hidden gap="xxs" justify="flex-end">
        <Text variant="label" color="tertiary">
          {t('severityAxis')}
        </Text>
        <Icon name="arrow-right" size={12} color="tertiary" />
      </Row>
    </Stack>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  rowTitle: { width: 12 },
  cell: {
    flex: 1,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  countBadge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceInverse,
  },
}));

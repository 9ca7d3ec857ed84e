import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useUiLabels } from '../labels';
import { Row, Stack } from '../primitives/Stack';
import { useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';
import { ListCard } from './ListCard';
import { rowStyles } from './row-styles';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height = 16,
  borderRadius = radius.badge,
}: SkeletonProps): ReactNode {
  const backgroundColor = useTheme().colors.divider;
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius, backgroundColor },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

/** Presents the skeletons inside it to a screen reader as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack accessible role="progressbar" aria-busy aria-label={useUiLabels().loading}>
      {children}
    </Stack>
  );
}

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Row key={rowIndex} gap="md" style={rowStyles.row}>
            <Skeleton width={40} height={40} borderRadius={radius.tile} />
            <Stack gap="sm" fill>
              <Skeleton width="60%" height={14} />
              <Skeleton width="40%" height={10} />
            </Stack>
          </Row>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

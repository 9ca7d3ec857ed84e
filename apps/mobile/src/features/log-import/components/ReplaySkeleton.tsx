import { defineStyles, radius, Skeleton, SkeletonGroup, spacing, Stack } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MapScreen } from '../../../components/MapScreen';

export function ReplaySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <MapScreen map={null}>
      <View style={styles.sheet}>
        <SkeletonGroup>
          <Stack gap="lg">
            <Stack gap="sm">
              <Skeleton width="55%" height={22} />
              <Skeleton width="70%" height={14} />
            </Stack>
            <Skeleton height={64} />
            <Skeleton height={64} />
            <Skeleton height={64} />
          </Stack>
        </SkeletonGroup>
      </View>
    </MapScreen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  sheet: {
    position: 'absolute',
    inset: 0,
    top: '48%',
    overflow: 'hidden',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surfaceElevated,
  },
}));

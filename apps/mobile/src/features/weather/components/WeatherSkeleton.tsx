import { Card, radius, Row, Skeleton, SkeletonGroup, Stack } from '@hoverbook/ui';
import type { ReactNode } from 'react';

const DAY_COUNT = 7;
const ROW_COUNT = 7;

export function WeatherSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Row>
        {Array.from({ length: DAY_COUNT }, (_, dayIndex) => (
          <Stack key={dayIndex} fill>
            <Skeleton height={60} borderRadius={radius.field} />
          </Stack>
        ))}
      </Row>
      <Card>
        <Skeleton width="40%" height={20} />
        <Skeleton height={136} />
      </Card>
      <Card gap="xl">
        {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
          <Row key={rowIndex} gap="lg">
            <Skeleton width={40} />
            <Stack fill>
              <Skeleton />
            </Stack>
            <Skeleton width={52} height={24} />
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

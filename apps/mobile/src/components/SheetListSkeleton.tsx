import { radius, Row, Skeleton, SkeletonGroup, Stack } from '@hoverbook/ui';
import type { ReactNode } from 'react';

/** The loading state of a list in a sheet, where rows have no card. */
export function SheetListSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap="md">
          <Skeleton width={40} height={40} borderRadius={radius.tile} />
          <Stack gap="sm" fill>
            <Skeleton width="70%" />
            <Skeleton width="45%" />
          </Stack>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

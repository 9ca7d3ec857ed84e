import { type IconName, IconTile, type Tone } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import type { OperationType } from './flight.schema';

const APPEARANCE_BY_OPERATION: Record<OperationType, { icon: IconName; tone: Tone }> = {
  open: { icon: 'quadcopter', tone: 'brand' },
  specific: { icon: 'shield-airplane', tone: 'brand' },
  agro: { icon: 'sprout', tone: 'success' },
  training: { icon: 'school', tone: 'brand' },
};

export function OperationTile({ operationType }: { operationType: OperationType }): ReactNode {
  return <IconTile {...APPEARANCE_BY_OPERATION[operationType]} />;
}

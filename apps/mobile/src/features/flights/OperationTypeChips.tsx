import { ChipGroup } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { OPERATION_TYPES, type OperationType } from './flight.schema';
import { flightStrings } from './flights.strings';

interface OperationTypeChipsProps {
  value: OperationType;
  onChange: (operationType: OperationType) => void;
}

export function OperationTypeChips(props: OperationTypeChipsProps): ReactNode {
  const t = useStrings(flightStrings);
  const options = OPERATION_TYPES.map((value) => ({ value, label: t(`operation.${value}`) }));
  return <ChipGroup label={t('operationType')} options={options} {...props} />;
}

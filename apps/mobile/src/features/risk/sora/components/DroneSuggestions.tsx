import { Chip, ChipRow, Field } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../../i18n/useLocale';
import { useDrones } from '../../../drones/drones.store';
import type { SoraFormValues } from '../sora.schema';
import { soraWizardStrings } from '../sora-wizard.strings';

interface DroneSuggestionsProps {
  onSelect: (values: Pick<SoraFormValues, 'aircraftName' | 'takeOffMassKg'>) => void;
}

/** A drone's profile has no characteristic dimension or maximum speed, so those stay manual. */
export function DroneSuggestions({ onSelect }: DroneSuggestionsProps): ReactNode {
  const t = useStrings(soraWizardStrings);
  const { formatNumberInput } = useFormatter();
  const drones = useDrones().filter((drone) => !drone.archived);
  if (drones.length === 0) return null;
  return (
    <Field label={t('useDrone')}>
      <ChipRow>
        {drones.map(({ id, name, model, weightG }) => (
          <Chip
            key={id}
            icon="quadcopter"
            label={name}
            onPress={() =>
              onSelect({
                aircraftName: model || name,
                takeOffMassKg: formatNumberInput(weightG / 1000),
              })
            }
          />
        ))}
      </ChipRow>
    </Field>
  );
}

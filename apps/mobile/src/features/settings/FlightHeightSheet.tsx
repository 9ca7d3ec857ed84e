import { Button, ChipGroup, Sheet, Stepper } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common.strings';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { MAX_FLIGHT_HEIGHT_M, MIN_FLIGHT_HEIGHT_M } from './settings.schema';
import { settingsStrings } from './settings.strings';

const COMMON_HEIGHTS_M = [10, 30, 60, 90, 120];
const HEIGHT_STEP_M = 5;

interface FlightHeightSheetProps {
  isOpen: boolean;
  heightM: number;
  onChange: (heightM: number) => void;
  onClose: () => void;
}

export function FlightHeightSheet({
  isOpen,
  heightM,
  onChange,
  onClose,
}: FlightHeightSheetProps): ReactNode {
  const t = useStrings(settingsStrings);
  const tCommon = useStrings(commonStrings);
  const { height } = useFormatter();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('flightHeight')}
      subtitle={t('flightHeightHint')}
      footer={<Button label={tCommon('done')} onPress={onClose} />}
    >
      <Stepper
        label={t('aboveGround')}
        value={heightM}
        onChange={onChange}
        min={MIN_FLIGHT_HEIGHT_M}
        max={MAX_FLIGHT_HEIGHT_M}
        step={HEIGHT_STEP_M}
        formatValue={height.format}
      />
      <ChipGroup
        label={t('commonHeights')}
        options={COMMON_HEIGHTS_M.map((value) => ({ value, label: height.format(value) }))}
        value={heightM}
        onChange={onChange}
      />
    </Sheet>
  );
}

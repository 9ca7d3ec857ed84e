import { Button, Chip, ChipRow, IconButton, OptionsSheet, SearchField, Sheet } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../../../i18n/common.strings';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useDrones } from '../../drones/drones.store';
import { describeDateRange } from '../../flights/date-range.rules';
import { dateRangeStrings } from '../../flights/date-range.strings';
import { DateRangeField } from '../../flights/DateRangeField';
import { OPERATION_TYPES } from '../../flights/flight.schema';
import { flightStrings } from '../../flights/flights.strings';
import type { LogbookFilter } from '../logbook.rules';
import { logbookStrings } from '../logbook.strings';

interface FilterBarProps {
  filter: LogbookFilter;
  isSearchOpen: boolean;
  onChange: (changes: Partial<LogbookFilter>) => void;
  onToggleSearch: () => void;
}

export function FilterBar({
  filter,
  isSearchOpen,
  onChange,
  onToggleSearch,
}: FilterBarProps): ReactNode {
  const t = useStrings(logbookStrings);
  const tCommon = useStrings(commonStrings);
  const tFlight = useStrings(flightStrings);
  const tDateRange = useStrings(dateRangeStrings);
  const formatter = useFormatter();
  const drones = useDrones();
  const [openSheet, setOpenSheet] = useState<'drone' | 'date' | 'operation' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { dateRange, droneId, operationType } = filter;

  return (
    <>
      <ChipRow>
        <IconButton
          icon={isSearchOpen ? 'magnify-close' : 'magnify'}
          variant={isSearchOpen ? 'tint' : 'surface'}
          label={t('searchFlights')}
          onPress={onToggleSearch}
        />
        <Chip
          label={drones.find((drone) => drone.id === droneId)?.name ?? t('allDrones')}
          hasMenu
          isSelected={droneId !== null}
          onPress={() => setOpenSheet('drone')}
        />
        <Chip
          label={describeDateRange(dateRange, formatter)}
          hasMenu
          isSelected={dateRange.fromDate !== null || dateRange.toDate !== null}
          onPress={() => setOpenSheet('date')}
        />
        <Chip
          label={operationType ? tFlight(`operation.${operationType}`) : t('allOperations')}
          hasMenu
          isSelected={operationType !== null}
          onPress={() => setOpenSheet('operation')}
        />
      </ChipRow>
      {isSearchOpen && (
        <SearchField
          label={t('searchPlaceholder')}
          value={filter.query}
          onChangeText={(query) => onChange({ query })}
          autoFocus
        />
      )}
      <OptionsSheet
        isOpen={openSheet === 'drone'}
        onClose={closeSheet}
        title={t('drone')}
        options={[
          { value: null, label: t('allDrones') },
          ...drones.map((drone) => ({ value: drone.id, label: drone.name })),
        ]}
        value={droneId}
        onChange={(value) => onChange({ droneId: value })}
      />
      <Sheet
        isOpen={openSheet === 'date'}
        onClose={closeSheet}
        title={tDateRange('dates')}
        footer={<Button label={tCommon('done')} onPress={closeSheet} />}
      >
        <DateRangeField value={dateRange} onChange={(value) => onChange({ dateRange: value })} />
      </Sheet>
      <OptionsSheet
        isOpen={openSheet === 'operation'}
        onClose={closeSheet}
        title={tFlight('operationType')}
        options={[
          { value: null, label: t('allOperations') },
          ...OPERATION_TYPES.map((value) => ({ value, label: tFlight(`operation.${value}`) })),
        ]}
        value={operationType}
        onChange={(value) => onChange({ operationType: value })}
      />
    </>
  );
}

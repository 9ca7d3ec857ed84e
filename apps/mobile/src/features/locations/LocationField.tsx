import { type FieldProps, SelectField } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { LocationSheet } from './components/LocationSheet';
import type { NamedLocation } from './location.schema';
import { locationStrings } from './locations.strings';

interface LocationFieldProps extends FieldProps {
  value: NamedLocation | null;
  onChange: (location: NamedLocation) => void;
}

/** Picks a location for a form, and leaves the current location of the tools unchanged. */
export function LocationField({ value, onChange, ...fieldProps }: LocationFieldProps): ReactNode {
  const t = useStrings(locationStrings);
  const [isOpen, setIsOpen] = useState(false);

  function selectLocation(location: NamedLocation): void {
    setIsOpen(false);
    onChange(location);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="map-marker"
        value={value?.name ?? null}
        placeholder={t('choosePlace')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LocationSheet
          title={fieldProps.label}
          value={value}
          onSelect={selectLocation}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

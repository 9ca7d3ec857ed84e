import { Callout } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useStrings } from '../../../i18n/useLocale';
import type { Flight } from '../../flights/flight.schema';
import type { NamedLocation } from '../../locations/location.schema';
import { LocationField } from '../../locations/LocationField';
import { closingStrings } from '../closing.strings';
import type { ClosingForm } from '../useClosingForm';

export function SiteCorrectionField({
  flight,
  form,
}: {
  flight: Flight;
  form: ClosingForm;
}): ReactNode {
  const t = useStrings(closingStrings);
  const { field } = useController({ control: form.control, name: 'correctedSite' });
  const { lat, lon, placeName } = flight;
  const recordedSite = lat === null || lon === null ? null : { lat, lon, name: placeName };

  function correctSite(site: NamedLocation): void {
    field.onChange(site);
    form.setValue('placeName', site.name, { shouldValidate: true });
  }

  return (
    <>
      {!field.value && <Callout icon="map-marker-question" message={t('locationUnconfirmed')} />}
      <LocationField
        label={t('location')}
        value={field.value ?? recordedSite}
        onChange={correctSite}
      />
    </>
  );
}
